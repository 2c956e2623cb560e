import { sql } from 'kysely';
import type { Db } from '../../db/transaction';

export interface CompanyTable {
  name: string;
  /** Without `company_id`, files, and the columns computed from others. */
  columns: string[];
  /** The columns that hold numbers. */
  figures: string[];
  /** The tables that its foreign keys point to. */
  parents: string[];
}

/** Every table of company data, as the database has them. Each comes before those that it points to. */
export async function companyTables(db: Db): Promise<CompanyTable[]> {
  const { rows } = await sql<CompanyTable>`
    SELECT relname::text AS name,
      ARRAY(
        SELECT attname::text FROM pg_attribute
        WHERE attrelid = own.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
          AND attname <> 'company_id' AND atttypid <> 'bytea'::regtype
        ORDER BY attnum) AS columns,
      ARRAY(
        SELECT attname::text FROM pg_attribute JOIN pg_type ON pg_type.oid = atttypid
        WHERE attrelid = own.oid AND typcategory = 'N') AS figures,
      ARRAY(
        SELECT confrelid::regclass::text FROM pg_constraint
        WHERE conrelid = own.oid AND contype = 'f') AS parents
    FROM pg_class AS own
    WHERE relnamespace = current_schema()::regnamespace
      AND EXISTS (SELECT FROM pg_policy WHERE polrelid = own.oid AND polname = 'company')
    ORDER BY relname`.execute(db);

  const ordered: CompanyTable[] = [];
  const visited = new Set<CompanyTable>();
  const visit = (table: CompanyTable): void => {
    if (visited.has(table)) return;
    visited.add(table);
    for (const child of rows) if (child.parents.includes(table.name)) visit(child);
    ordered.push(table);
  };
  for (const table of rows) visit(table);
  return ordered;
}
