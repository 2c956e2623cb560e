import type { Language } from '@timesheet/core/languages';
import type { Role } from '@timesheet/core/roles';
import type { Instant } from '@timesheet/core/time/instants';
import { sql, type RawBuilder } from 'kysely';
import { jsonb } from '../../db/expressions';

/** What adding or changing a person can write. */
export interface PersonRow {
  id: string;
  name: string;
  role: Role;
  email: string | null;
  signInName: string | null;
  phone: string | null;
  language: Language;
  clientId: string | null;
  siteIds: string[] | null;
  payrollNumber: string | null;
  contractMin: number | null;
  deactivatedAt: Instant | null;
}

const SQL_TYPES: Record<keyof PersonRow, string> = {
  id: 'uuid',
  name: 'text',
  role: 'text',
  email: 'text',
  signInName: 'text',
  phone: 'text',
  language: 'text',
  clientId: 'uuid',
  siteIds: 'uuid[]',
  payrollNumber: 'text',
  contractMin: 'integer',
  deactivatedAt: 'timestamptz',
};

export const PERSON_FIELDS = Object.keys(SQL_TYPES) as (keyof PersonRow)[];

/** The columns of `users`, in the order of `asTable`. */
export const personColumns = sql.join(PERSON_FIELDS.map((field) => sql.ref(field)));

/** Any number of rows as one parameter, under the name `given`. */
export function asTable(rows: PersonRow[]): RawBuilder<unknown> {
  const fields = PERSON_FIELDS.map((field) => `"${field}" ${SQL_TYPES[field]}`).join();
  return sql`jsonb_to_recordset(${jsonb(rows)}) AS given (${sql.raw(fields)})`;
}

/** Applies the fields that are given, then drops what the resulting role has no use for. */
export function withChanges(row: PersonRow, changes: Partial<PersonRow>): PersonRow {
  const next = { ...row };
  for (const field of PERSON_FIELDS) {
    if (changes[field] !== undefined) Object.assign(next, { [field]: changes[field] });
  }
  if (next.role !== 'client') next.clientId = null;
  if (next.role !== 'client' && next.role !== 'manager') next.siteIds = null;
  return next;
}
