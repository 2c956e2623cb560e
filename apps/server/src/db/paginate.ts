import { ApiError } from '@timesheet/core/api/error';
import { DateField, Id, InstantField, text } from '@timesheet/core/api/fields';
import type { Page, PageRequest } from '@timesheet/core/api/paging';
import { sql, type SelectQueryBuilder } from 'kysely';
import * as v from 'valibot';

const KEY_SCHEMAS = {
  id: Id,
  date: DateField,
  instant: InstantField,
  number: v.pipe(v.number(), v.safeInteger()),
  text: text(2000),
};

/** A column to sort by, the field of the row that holds it, and its type. The last one is unique. */
export type SortKey<Row> = [column: string, field: keyof Row, type: keyof typeof KEY_SCHEMAS];

export function byName(table: string): SortKey<{ sortName: string; id: string }>[] {
  return [
    [`${table}.sortName`, 'sortName', 'text'],
    [`${table}.id`, 'id', 'id'],
  ];
}

function readCursor<Row>(cursor: string, keys: SortKey<Row>[]): unknown[] {
  const values = v.strictTuple(keys.map(([, , type]) => KEY_SCHEMAS[type]));
  const json = Buffer.from(cursor, 'base64url').toString();
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), values), json);
  if (!result.success) throw new ApiError('bad_cursor', { field: 'cursor' });
  return result.output;
}

/** Keyset paging: the last page costs the same as the first. */
export async function paginate<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  keys: SortKey<NoInfer<Row>>[],
  { cursor, limit, order = 'asc' }: PageRequest & { order?: 'asc' | 'desc' },
): Promise<Page<Row>> {
  const columns = keys.map(([column]) => sql.ref(column));
  let page = columns.reduce((sorted, column) => sorted.orderBy(column, order), query);
  if (cursor) {
    const beyond = sql.raw(order === 'asc' ? '>' : '<');
    const last = sql.join(readCursor(cursor, keys));
    page = page.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${last})`);
  }

  const rows: Row[] = await page.limit(limit + 1).execute();
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  const next = lastRow && JSON.stringify(keys.map(([, field]) => lastRow[field]));
  return {
    items: rows.slice(0, limit),
    nextCursor: next ? Buffer.from(next).toString('base64url') : null,
  };
}

/** For a list that is short by nature. */
export function onePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
