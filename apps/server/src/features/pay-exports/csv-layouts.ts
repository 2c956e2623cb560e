import { paidAbsenceMinutes, type PayCategory } from '@timesheet/core/labour/categories';
import { categoryLabel, RULE_SET_LABELS } from '@timesheet/core/labour/words';
import type { Language } from '@timesheet/core/languages';
import { decimalHours, toMoney } from '@timesheet/core/money/amounts';
import type { PayLine, PaySheet, PaySummary } from '@timesheet/core/payroll/pay-sheet';
import { LINE_KIND_LABELS } from '@timesheet/core/payroll/words';
import type { CsvColumn } from '../../files/csv';
import { figureColumns } from './figure-columns';
import { WORDS } from './words';

export interface LineRow {
  sheet: PaySheet;
  line: PayLine;
}

const validator = ({ sheet, line }: LineRow): string | undefined =>
  sheet.validators[line.entry?.validatorId ?? ''];

/** Scripts depend on these titles, which are never translated. */
export const ENTRY_COLUMNS: CsvColumn<LineRow>[] = [
  { title: 'employee', text: ({ sheet }) => sheet.name },
  { title: 'work_date', text: ({ line }) => line.date },
  { title: 'clock_in', text: ({ line }) => line.entry?.clockIn },
  { title: 'clock_out', text: ({ line }) => line.entry?.clockOut },
  { title: 'break_min', figure: ({ line }) => line.entry?.breakMin },
  { title: 'worked_min', figure: ({ line }) => line.workedMin },
  { title: 'hours', figure: ({ line }) => decimalHours(line.workedMin) },
  { title: 'site', text: ({ line }) => line.entry?.site },
  { title: 'segment', text: ({ line }) => line.entry?.segment ?? WORDS.en.unassigned },
  { title: 'client', text: ({ line }) => line.entry?.client },
  { title: 'cost', figure: ({ line }) => line.cost },
  { title: 'rebill_amount', figure: ({ line }) => line.entry?.rebillAmount },
  { title: 'paid_break_min', figure: ({ line }) => line.minutes.paidBreak ?? 0 },
  { title: 'carried', text: ({ line }) => (line.kind === 'carried' ? 'yes' : 'no') },
  { title: 'payroll_number', text: ({ sheet }) => sheet.payrollNumber },
  { title: 'entry_id', text: ({ line }) => line.entry?.id },
];

/** In whole minutes, which add up exactly where rounded hours would not. */
export function detailColumns(
  categories: PayCategory[],
  language: Language,
  currency: string,
): CsvColumn<LineRow>[] {
  const words = WORDS[language];
  const zero = toMoney(0, currency);
  return [
    { title: words.employee, text: ({ sheet }) => sheet.name },
    { title: words.payrollNumber, text: ({ sheet }) => sheet.payrollNumber },
    { title: words.kind, text: ({ line }) => LINE_KIND_LABELS[line.kind][language] },
    { title: words.date, text: ({ line }) => line.date },
    { title: words.clockIn, text: ({ line }) => line.entry?.clockIn },
    { title: words.clockOut, text: ({ line }) => line.entry?.clockOut },
    { title: `${words.break} (min)`, figure: ({ line }) => line.entry?.breakMin },
    { title: `${words.worked} (min)`, figure: ({ line }) => line.workedMin },
    { title: `${words.worked} (h)`, figure: ({ line }) => decimalHours(line.workedMin) },
    ...categories.map((category) => ({
      title: `${categoryLabel(category, language)} (min)`,
      figure: ({ line }: LineRow) => line.minutes[category] ?? 0,
    })),
    { title: words.site, text: ({ line }) => line.entry?.site },
    { title: words.mission, text: ({ line }) => line.entry?.mission },
    { title: words.segment, text: ({ line }) => line.entry?.segment ?? words.unassigned },
    { title: words.client, text: ({ line }) => line.entry?.client },
    { title: words.hourlyCost, figure: ({ line }) => line.hourlyCost },
    {
      title: words.cost,
      figure: ({ line }) => (paidAbsenceMinutes(line.minutes) ? zero : line.cost),
    },
    {
      title: words.leaveCost,
      figure: ({ line }) => (paidAbsenceMinutes(line.minutes) ? line.cost : zero),
    },
    { title: words.premiumCost, figure: ({ line }) => line.premiumCost },
    { title: words.rebilled, figure: ({ line }) => line.entry?.rebillAmount },
    { title: words.validator, text: validator },
    { title: words.reason, text: ({ line }) => line.correction?.reason },
  ];
}

export function summaryColumns(
  categories: PayCategory[],
  language: Language,
  currency: string,
): CsvColumn<PaySummary>[] {
  const words = WORDS[language];
  return [
    { title: words.employee, text: ({ name }) => name },
    { title: words.payrollNumber, text: ({ payrollNumber }) => payrollNumber },
    { title: words.rules, text: ({ rules }) => RULE_SET_LABELS[rules][language] },
    ...figureColumns(categories, language, currency).map((column) => ({
      title: column.title,
      figure({ figures }: PaySummary) {
        if ('minutes' in column) return decimalHours(column.minutes(figures));
        return figures.missingRate ? null : column.amount(figures);
      },
    })),
    { title: words.adjustments, figure: ({ adjustments }) => adjustments },
  ];
}
