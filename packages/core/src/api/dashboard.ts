import * as v from 'valibot';
import { OFFICE } from '../roles';
import { daysBetween, type DateRange } from '../time/dates';
import { DateField, datesInOrder, placeFilter, QueryFlag, text } from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';

export const MAX_REPORT_DAYS = 3660;

export function overRange<Input, Query extends DateRange>(
  query: v.GenericSchema<Input, Query>,
): v.GenericSchema<Input, Query> {
  return v.pipe(
    datesInOrder(query),
    v.check(({ from, to }) => daysBetween(from, to) < MAX_REPORT_DAYS, 'range_too_long'),
  );
}

const ReportFilter = v.object({ from: DateField, to: DateField, ...placeFilter });
export type ReportFilter = v.InferOutput<typeof ReportFilter>;

/** Sums over submitted and validated entries. */
const Actuals = v.object({
  entryCount: v.number(),
  workedMin: v.number(),
  actualCost: v.string(),
  rebillAmount: v.string(),
  /** Entries of people with no hourly cost, which `actualCost` therefore lacks. */
  unpricedEntries: v.number(),
  /** Entries that had a shift to be on time for, and those of them that started late. */
  plannedEntries: v.number(),
  lateEntries: v.number(),
});
export type Actuals = v.InferOutput<typeof Actuals>;

/** Sums over published shifts. */
const Plan = v.object({
  plannedMin: v.number(),
  forecastCost: v.string(),
  /** Open shifts and those of people with no hourly cost, which `forecastCost` therefore lacks. */
  unpricedShifts: v.number(),
  /** The part still to be worked: shifts under way or ahead, with no submitted entry yet. */
  remainingMin: v.number(),
  remainingCost: v.string(),
});
export type Plan = v.InferOutput<typeof Plan>;

const amounts = { actualCost: v.string(), forecastCost: v.string(), remainingCost: v.string() };
/** Both are null for what has no person, client or segment. */
const subject = { id: v.nullable(v.string()), name: v.nullable(v.string()) };

const Dashboard = v.object({
  ...Actuals.entries,
  ...Plan.entries,
  /** `actualCost` plus `remainingCost`. */
  projectedCost: v.string(),
  /** The dates that have an entry or a shift, in order. */
  days: v.array(v.object({ date: v.string(), ...amounts })),
  /** The costliest first. */
  segments: v.array(v.object({ ...subject, workedMin: v.number(), ...amounts })),
});
export type Dashboard = v.InferOutput<typeof Dashboard>;

/** Premiums are worked out entry by entry, so one request takes no more than this. */
export const MAX_PREMIUM_ENTRIES = 400_000;

const Premiums = v.object({ premiumCost: v.string(), overtimeMin: v.number() });
export type Premiums = v.InferOutput<typeof Premiums>;

export const DIMENSIONS = ['person', 'site', 'client', 'segment'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export const STATISTICS_ORDERS = ['name', 'hours', 'late'] as const;

const StatisticsFilter = v.object({
  ...ReportFilter.entries,
  by: v.picklist(DIMENSIONS),
  search: v.optional(text(200)),
});
export type StatisticsFilter = v.InferOutput<typeof StatisticsFilter>;

const StatisticsQuery = v.object({
  ...StatisticsFilter.entries,
  ...pageQuery,
  order: v.optional(v.picklist(STATISTICS_ORDERS), 'name'),
  /** False leaves the shifts out, and with them half the work. */
  plan: v.optional(QueryFlag, true),
});
export type StatisticsQuery = v.InferOutput<typeof StatisticsQuery>;

const StatisticsRow = v.object({ ...subject, ...Actuals.entries, ...v.partial(Plan).entries });
export type StatisticsRow = v.InferOutput<typeof StatisticsRow>;

const Presence = v.object({
  /** The open entry's, or for `awaited` and `missed` the shift's. */
  id: v.string(),
  /** No punch has been received for an `awaited` shift, which is under way, or a `missed` one. */
  state: v.picklist(['awaited', 'missed', 'in']),
  userId: v.string(),
  userName: v.string(),
  /** The clock-in, or the shift's start. */
  since: v.string(),
});
export type Presence = v.InferOutput<typeof Presence>;

const headcount = { clockedIn: v.number(), awaited: v.number(), missed: v.number() };

const RightNow = v.object({
  ...headcount,
  /** A large company's lists are cut short, never its counts. People with no punch come first. */
  sites: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      clientName: v.nullable(v.string()),
      timeZone: v.string(),
      ...headcount,
      people: v.array(Presence),
    }),
  ),
});
export type RightNow = v.InferOutput<typeof RightNow>;

const Backlog = v.object({
  kind: v.picklist([
    'conflicts',
    'forgotten',
    'submitted',
    'rejected',
    'absences',
    'handovers',
    'openShifts',
    'drafts',
    'periods',
    'missingCosts',
  ]),
  count: v.number(),
  /** The first and last dates concerned. */
  from: v.string(),
  to: v.string(),
});
export type Backlog = v.InferOutput<typeof Backlog>;

const report = {
  method: 'GET',
  roles: OFFICE,
  topics: ['entries', 'shifts', 'rates', 'sites', 'clients', 'segments', 'people'],
} as const;

export const dashboardRoutes = {
  totals: defineRoute({
    ...report,
    path: '/dashboard',
    summary: 'Add up planned and actual hours and cost, in all, by date and by segment',
    query: overRange(ReportFilter),
    response: Dashboard,
  }),
  premiums: defineRoute({
    ...report,
    path: '/dashboard/premiums',
    summary: 'Add up overtime and other premiums, which come on top of the actual cost',
    topics: ['entries', 'rates', 'people', 'absences', 'company'],
    query: overRange(ReportFilter),
    response: Premiums,
  }),
  statistics: defineRoute({
    ...report,
    path: '/statistics',
    summary: 'List hours, cost and punctuality by person, site, client or segment',
    query: overRange(StatisticsQuery),
    response: pageOf(StatisticsRow),
  }),
  statisticsFile: defineRoute({
    ...report,
    path: '/statistics.csv',
    summary: 'Download the statistics, in the caller’s language',
    query: overRange(StatisticsFilter),
    response: 'file',
  }),
  rightNow: defineRoute({
    ...report,
    path: '/dashboard/now',
    summary: 'List who is clocked in, and today’s started shifts with no punch received',
    roles: [...OFFICE, 'client'],
    query: v.object(placeFilter),
    response: RightNow,
  }),
  backlog: defineRoute({
    ...report,
    path: '/dashboard/backlog',
    summary: 'Count what awaits the caller',
    topics: ['entries', 'shifts', 'absences', 'payPeriods', 'rates', 'people'],
    response: pageOf(Backlog),
  }),
};
