import { categoriesIn, isOvertime, overtimePercent } from '../labour/categories';
import { countPay } from '../labour/count-pay';
import type { NightWindow, RuleSet } from '../labour/rule-set';
import { STATUTORY_RULES, USUAL_NIGHT } from '../labour/statutory-rules';
import type { Terms, Work } from '../labour/work';
import { getOrAdd } from '../lists';

export const CHARGE_KINDS = ['hours', 'overtime', 'night', 'sunday', 'holiday'] as const;
export type ChargeKind = (typeof CHARGE_KINDS)[number];

/** What a client pays on top of its hourly rate. They add up: a Sunday night earns both. */
export interface Surcharges extends Pick<
  RuleSet,
  'weeklyOvertime' | 'dailyOvertime' | 'nightPercent' | 'sundayPercent' | 'holidayPercent'
> {
  night: NightWindow;
}

export const NO_SURCHARGES: Surcharges = {
  weeklyOvertime: [],
  dailyOvertime: [],
  night: USUAL_NIGHT,
  nightPercent: 0,
  sundayPercent: 0,
  holidayPercent: 0,
};

export type Calendar = Pick<Terms, 'weekStartsOn' | 'currency' | 'isHoliday'>;

/** Minutes billed at a percentage of the hourly rate. */
export interface Share {
  kind: ChargeKind;
  percent: number;
  minutes: number;
}

export function hasOvertime({ weeklyOvertime, dailyOvertime }: Surcharges): boolean {
  return weeklyOvertime.length + dailyOvertime.length > 0;
}

export function hasSurcharges(surcharges: Surcharges): boolean {
  const { nightPercent, sundayPercent, holidayPercent } = surcharges;
  return hasOvertime(surcharges) || nightPercent + sundayPercent + holidayPercent > 0;
}

// The rules engine keeps a calendar for each rule set, which everyone at a client can share.
const ruleSets = new WeakMap<Surcharges, RuleSet>();

/** The surcharges on one person's work for one client, by entry. Give it from the week's start. */
export function surchargesOn(
  work: readonly Work[],
  surcharges: Surcharges,
  calendar: Calendar,
): Map<string, Share[]> {
  if (!hasSurcharges(surcharges)) return new Map();

  const { nightPercent: night, sundayPercent: sunday, holidayPercent: holiday } = surcharges;
  const percents = { night, sunday, holiday };
  const rules = getOrAdd(ruleSets, surcharges, () => ({ ...STATUTORY_RULES.none, ...surcharges }));
  const counted = countPay(work, { ...calendar, rules });
  return new Map(
    [...counted].map(([id, { minutes }]) => {
      const overtime = categoriesIn(minutes)
        .filter(isOvertime)
        .map((tier): Share => ({
          kind: 'overtime',
          percent: overtimePercent(tier),
          minutes: minutes[tier] ?? 0,
        }));
      const unsocial = (['night', 'sunday', 'holiday'] as const).map((kind) => ({
        kind,
        percent: percents[kind],
        minutes: minutes[kind] ?? 0,
      }));
      return [
        id,
        [...overtime, ...unsocial].filter((share) => share.percent > 0 && share.minutes > 0),
      ];
    }),
  );
}
