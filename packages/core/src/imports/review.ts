import type { Counts, PreviewRow, Review } from '../api/imports';
import { groupBy, unique } from '../lists';
import type { Cells } from './cells';
import type { Reading } from './reading';
import { actionOf, type Step } from './steps';
import { columnLetter, type Table } from './table';

const MAX_LISTED = 200;
const SAMPLE_COUNT = 3;
const SAMPLE_LENGTH = 60;

/** The columns that hold anything, with their first few values. */
export function describeColumns(
  { headings, fields, dayColumns, rows }: Table,
  rowNumbers: number[],
): Review['columns'] {
  return headings.flatMap((heading, index) => {
    const samples = new Set<string>();
    for (const number of rowNumbers) {
      const text = rows[number - 1]?.[index];
      if (text && samples.add(text.slice(0, SAMPLE_LENGTH)).size === SAMPLE_COUNT) break;
    }
    if (!heading && samples.size === 0) return [];
    return {
      index,
      heading: heading || columnLetter(index),
      samples: unique(samples),
      field: fields[index] ?? null,
      isDay: dayColumns.includes(index),
    };
  });
}

export function describeDoubts({
  questions,
  errors,
}: Reading): Pick<Review, 'questions' | 'openQuestionCount' | 'errors' | 'errorCount'> {
  const open = questions.filter(({ answer }) => !answer);
  const shown = new Set(unique([...open, ...questions]).slice(0, MAX_LISTED));
  return {
    questions: questions.filter((question) => shown.has(question)),
    openQuestionCount: open.length,
    errors: errors.slice(0, MAX_LISTED),
    errorCount: errors.length,
  };
}

/** Updates come first, since they are what overwrites something. */
export function describeSteps<Values extends object>(
  steps: Step<Values>[],
  cellsOf: (values: Partial<Values>) => Cells,
): Counts & { preview: PreviewRow[] } {
  const byAction = groupBy(steps, actionOf);
  const [updated = [], created = [], unchanged = []] = (
    ['updated', 'created', 'unchanged'] as const
  ).map((action) => byAction.get(action));

  const preview = [updated, created, unchanged]
    .flatMap((some) => some.slice(0, MAX_LISTED))
    .map((step) => {
      const cells = cellsOf({ ...step.before, ...step.values });
      const old: Record<string, string | undefined> = step.before
        ? cellsOf(step.before as object)
        : cells;
      const changed = Object.entries(cells).filter(([field, text]) => text !== old[field]);
      const was = Object.fromEntries(changed.map(([field]) => [field, old[field] ?? '']));
      return { row: step.row.number, action: actionOf(step), cells, was };
    });
  return { created: created.length, updated: updated.length, unchanged: unchanged.length, preview };
}
