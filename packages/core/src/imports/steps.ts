import type { Row } from './reading';

/** What one row does: it creates a record, or changes one, perhaps in nothing. */
export type Step<Values> =
  | { row: Row; before?: undefined; values: Values }
  | { row: Row; before: { id: string }; values: Partial<Values> };

/** The values that are given and differ. So an empty cell erases nothing. */
export function changesTo<Values extends object>(before: object, values: Values): Partial<Values> {
  const changed = Object.entries(values).filter(
    ([field, value]) => value !== undefined && String(value) !== String(Reflect.get(before, field)),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

export function actionOf({ before, values }: Step<object>): 'created' | 'updated' | 'unchanged' {
  if (!before) return 'created';
  return Object.keys(values).length > 0 ? 'updated' : 'unchanged';
}

export function creations<Values extends object>(
  steps: Step<Values>[],
): { row: Row; values: Values }[] {
  return steps.flatMap((step) => (step.before ? [] : step));
}

export function updates<Values extends object>(
  steps: Step<Values>[],
): { row: Row; values: Partial<Values> & { id: string } }[] {
  return steps.flatMap((step) =>
    step.before && actionOf(step) === 'updated'
      ? { row: step.row, values: { ...step.values, id: step.before.id } }
      : [],
  );
}
