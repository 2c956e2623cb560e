import type { BoardPerson } from '../api/board';
import type { Money } from '../money/amounts';
import type { LocalDate } from '../time/dates';

/** Null when the rate is missing or hidden. */
export function hourlyCostOf(
  person: Pick<BoardPerson, 'rates'> | undefined,
  date: LocalDate,
): Money | null {
  return person?.rates?.find(({ from }) => from === null || from <= date)?.amount ?? null;
}
