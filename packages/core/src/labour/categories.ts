import type { RuleSet } from './rule-set';

/** Named after its rate: `ot125` is paid at 125%. */
export type OvertimeCategory = `ot${number}`;

/** These describe minutes that the regular and overtime categories already count. */
export const OVERLAPPING_CATEGORIES = [
  'night',
  'sunday',
  'holiday',
  'travel',
  'paidBreak',
] as const;

const PAID_ABSENCES = ['paidLeave', 'holidayLeave'] as const;
export const ABSENCE_CATEGORIES = [...PAID_ABSENCES, 'sickLeave', 'unpaidLeave'] as const;
export type AbsenceCategory = (typeof ABSENCE_CATEGORIES)[number];

export const NAMED_CATEGORIES = [
  'regular',
  ...OVERLAPPING_CATEGORIES,
  'mealPremium',
  ...ABSENCE_CATEGORIES,
] as const;
export type NamedCategory = (typeof NAMED_CATEGORIES)[number];

export type PayCategory = NamedCategory | OvertimeCategory;

/** A category with no minutes is left out. */
export type PayMinutes = Partial<Record<PayCategory, number>>;

export const overtimeCategory = (percent: number): OvertimeCategory => `ot${100 + percent}`;
export const overtimePercent = (category: OvertimeCategory): number =>
  Number(category.slice(2)) - 100;

export function isOvertime(category: string): category is OvertimeCategory {
  return /^ot[1-9]\d\d$/.test(category);
}

export function isPayCategory(name: unknown): name is PayCategory {
  return (
    NAMED_CATEGORIES.some((named) => named === name) ||
    (typeof name === 'string' && isOvertime(name))
  );
}

export function overtimeCategoriesOf(rules: RuleSet): PayCategory[] {
  const tiers = [...rules.weeklyOvertime, ...rules.dailyOvertime, ...rules.seventhDayOvertime];
  return inPayOrder(tiers.map(({ percent }) => overtimeCategory(percent)));
}

/** Each once: regular, overtime by rising rate, then the others. */
export function inPayOrder(categories: Iterable<PayCategory>): PayCategory[] {
  const rank = (category: PayCategory): number =>
    isOvertime(category) ? overtimePercent(category) : NAMED_CATEGORIES.indexOf(category) * 1000;
  return [...new Set(categories)].sort((a, b) => rank(a) - rank(b));
}

export function categoriesIn(minutes: PayMinutes): PayCategory[] {
  return Object.keys(minutes) as PayCategory[];
}

export function addToCategory(total: PayMinutes, category: PayCategory, minutes: number): void {
  if (minutes === 0) return;
  const sum = (total[category] ?? 0) + minutes;
  if (sum === 0) delete total[category];
  else total[category] = sum;
}

export function sumMinutes(parts: Iterable<PayMinutes>): PayMinutes {
  const total: PayMinutes = {};
  for (const part of parts) {
    for (const category of categoriesIn(part)) addToCategory(total, category, part[category] ?? 0);
  }
  return total;
}

export function subtractMinutes(minutes: PayMinutes, less: PayMinutes): PayMinutes {
  const rest = { ...minutes };
  for (const category of categoriesIn(less)) addToCategory(rest, category, -(less[category] ?? 0));
  return rest;
}

export function minutesIn(minutes: PayMinutes, categories: readonly PayCategory[]): number {
  return categories.reduce((sum, category) => sum + (minutes[category] ?? 0), 0);
}

export function overtimeMinutes(minutes: PayMinutes): number {
  return minutesIn(minutes, categoriesIn(minutes).filter(isOvertime));
}

export function paidAbsenceMinutes(minutes: PayMinutes): number {
  return minutesIn(minutes, PAID_ABSENCES);
}

export function isPaidAbsence(category: PayCategory): boolean {
  return PAID_ABSENCES.some((paid) => paid === category);
}

/** Every minute that is paid, once: regular, overtime and paid absences. */
export function paidMinutes(minutes: PayMinutes): number {
  return minutesIn(minutes, ['regular', ...PAID_ABSENCES]) + overtimeMinutes(minutes);
}
