import { MAX_REPORT_DAYS, type ReportFilter } from '@timesheet/core/api/dashboard';
import type { PlaceFilter } from '@timesheet/core/api/fields';
import {
  daysBetween,
  isLocalDate,
  monthOf,
  weekOf,
  type DateRange,
} from '@timesheet/core/time/dates';
import { useGo, useParams, useSetParams, type Params } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';

export type PeriodUnit = 'week' | 'month' | 'custom';
type Name = keyof ReportFilter | 'unit' | 'by';

export interface ReportParams {
  filter: ReportFilter;
  place: PlaceFilter;
  unit: PeriodUnit;
  by: string | undefined;
  set: (changes: Params<Name>) => void;
}

function isReportable({ from, to }: DateRange): boolean {
  return (
    isLocalDate(from) && isLocalDate(to) && from <= to && daysBetween(from, to) < MAX_REPORT_DAYS
  );
}

/** The dashboard's period and filters live in its URL. With none, it shows this month. */
export function useReportParams(): ReportParams {
  const { from = '', to = '', unit, by, siteId, clientId, segmentId } = useParams<Name>();
  const { weekStartsOn } = useSession().company;
  const thisMonth = monthOf(useToday());
  const range = isReportable({ from, to }) ? { from, to } : thisMonth;
  const is = (other: DateRange): boolean =>
    unit !== 'custom' && other.from === range.from && other.to === range.to;
  const place = { siteId, clientId, segmentId };
  return {
    filter: { ...range, ...place },
    place,
    unit: is(monthOf(range.from))
      ? 'month'
      : is(weekOf(range.from, weekStartsOn))
        ? 'week'
        : 'custom',
    by,
    set: useSetParams<Name>(),
  };
}

/** Opens the entries that a figure adds up. */
export function useOpenEntries(filter: ReportFilter): (narrower?: Params) => void {
  const go = useGo();
  return (narrower) => go('attendance', { status: 'counted', ...filter, ...narrower });
}
