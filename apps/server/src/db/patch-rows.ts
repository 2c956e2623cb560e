import { unique } from '@timesheet/core/lists';
import { sql, type Updateable } from 'kysely';
import { jsonb } from './expressions';
import type { DB } from './schema.generated';
import type { Db } from './transaction';

const columnOf = (field: string): string => field.replace(/[A-Z]/g, '_$&').toLowerCase();

/** Changes many rows in one statement, each in the fields that its patch gives. Returns how many exist. */
export async function patchRows<Table extends keyof DB>(
  db: Db,
  table: Table,
  patches: (Updateable<DB[Table]> & { id: string })[],
): Promise<number> {
  const rows = patches.map((patch) =>
    Object.fromEntries(Object.entries(patch).map(([field, value]) => [columnOf(field), value])),
  );
  const columns = sql.join(
    unique(['id', ...rows.flatMap((row) => Object.keys(row))]).map((column) => sql.ref(column)),
  );
  const { numAffectedRows } = await sql`
    UPDATE ${sql.table(table)} AS target
    SET (${columns}) = (SELECT ${columns} FROM jsonb_populate_record(target, patch))
    FROM jsonb_to_recordset(${jsonb(rows.map((patch) => ({ id: patch.id, patch })))}) AS given (id uuid, patch jsonb)
    WHERE target.id = given.id`.execute(db);
  return Number(numAffectedRows);
}
