import { sql, type RawBuilder } from 'kysely';

/** One parameter however many ids there are, and false for none. */
export function isAnyOf(column: string, ids: readonly string[]): RawBuilder<boolean> {
  return ids.length > 0 ? sql`${sql.ref(column)} = ANY(${ids}::uuid[])` : sql`false`;
}

/** Whether a folded column holds the typed text. With nothing typed, every row matches. */
export function matches(foldedColumn: string, search: string | undefined): RawBuilder<boolean> {
  return search ? sql`strpos(${sql.ref(foldedColumn)}, fold(${search})) > 0` : sql`true`;
}

/** An optional filter: with no value, every row matches. */
export function equalsIfGiven(
  column: string,
  value: string | boolean | undefined,
): RawBuilder<boolean> {
  return value === undefined ? sql`true` : sql`${sql.ref(column)} = ${value}`;
}

/** For writing to a jsonb column: the driver would send a list as a PostgreSQL array. */
export function jsonb<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

const ROWS_PER_STATEMENT = 1000;

/** Splits a bulk write, since a statement takes at most 65,535 parameters. */
export function* inBatches<Row>(rows: readonly Row[], size = ROWS_PER_STATEMENT): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}
