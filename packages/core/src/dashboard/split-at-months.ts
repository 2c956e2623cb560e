import { addDays, monthOf, type DateRange } from '../time/dates';

/** A range as its run of whole months and the odd days before and after it. */
export function splitAtMonths({ from, to }: DateRange): (DateRange & { isWholeMonths: boolean })[] {
  const first = addDays(monthOf(addDays(from, -1)).to, 1);
  const last = addDays(monthOf(addDays(to, 1)).from, -1);
  if (first > last) return [{ from, to, isWholeMonths: false }];
  return [
    { from, to: addDays(first, -1), isWholeMonths: false },
    { from: first, to: last, isWholeMonths: true },
    { from: addDays(last, 1), to, isWholeMonths: false },
  ].filter((part) => part.from <= part.to);
}
