import { getOrAdd, unique } from '../lists';
import { normaliseRate, type Money } from '../money/amounts';
import type { Problem } from '../problems/catalogue';
import type { LocalDate } from '../time/dates';
import { readDate, splitDateTime } from './read-date';
import { readNumber } from './read-number';
import type { Cell, Reading } from './reading';

type MaybeCell = Cell | undefined;

interface Convention {
  kind: 'dateOrder' | 'decimalMark';
  problem: Problem;
  read: (text: string) => Record<string, string | undefined>;
}

/**
 * Reads cells whose meaning depends on the writer's habit. Those that read only one way show the
 * habit: "13/01" settles "01/02". If none does, or they disagree, the reader asks.
 */
function byHabit(
  reading: Reading,
  cells: MaybeCell[],
  { kind, problem, read }: Convention,
): (cell: MaybeCell) => string | undefined {
  const known = new Map<string, { value: string; label: string }[]>();
  const optionsOf = (text: string): { value: string; label: string }[] =>
    getOrAdd(known, text, () =>
      Object.entries(read(text)).flatMap(([habit, meaning]) =>
        meaning ? { value: habit, label: meaning } : [],
      ),
    );
  for (const cell of cells) if (cell?.text) optionsOf(cell.text);
  const shown = unique(
    [...known.values()].flatMap((options) => (options.length === 1 ? options[0]?.value : [])),
  );

  return (cell) => {
    if (!cell?.text) return undefined;
    const options = optionsOf(cell.text);
    const [first] = options;
    if (!first) return reading.refuse(cell, problem);
    if (options.every(({ label }) => label === first.label)) return first.label;
    const habit = shown.length === 1 ? shown[0] : reading.ask(cell, { kind, options });
    return options.find(({ value }) => value === habit)?.label;
  };
}

export function dateReader(
  reading: Reading,
  cells: MaybeCell[],
  near: LocalDate,
): (cell: MaybeCell) => LocalDate | undefined {
  return byHabit(reading, cells, {
    kind: 'dateOrder',
    problem: 'import_bad_date',
    read: (text) => readDate(splitDateTime(text).date, near),
  });
}

export function rateReader(
  reading: Reading,
  cells: MaybeCell[],
): (cell: MaybeCell) => Money | undefined {
  const read = byHabit(reading, cells, {
    kind: 'decimalMark',
    problem: 'bad_amount',
    read: readNumber,
  });
  return (cell) => {
    const amount = read(cell);
    return amount && normaliseRate(amount);
  };
}
