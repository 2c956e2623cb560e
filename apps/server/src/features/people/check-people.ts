import { ApiError } from '@timesheet/core/api/error';
import { unique } from '@timesheet/core/lists';
import type { Problem } from '@timesheet/core/problems/catalogue';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import type { PersonRow } from './person-rows';

export interface PersonEdit {
  /** Missing for a new person. */
  before?: PersonRow & { joined: boolean };
  after: PersonRow;
}

function refuse(problem: Problem, field: keyof PersonRow, index: number): never {
  throw new ApiError(problem, { field, index });
}

/** Someone who has not joined can still be planned, clocked by a leader, and added to a thread. */
async function hasStaffRecords(db: Db, userId: string): Promise<boolean> {
  const { rows } = await sql`
    SELECT FROM time_entries WHERE user_id = ${userId}
    UNION ALL SELECT FROM shifts WHERE user_id = ${userId}
    UNION ALL SELECT FROM thread_members WHERE user_id = ${userId}
    LIMIT 1`.execute(db);
  return rows.length > 0;
}

async function checkClientRoles({ db, company }: Context, edits: PersonEdit[]): Promise<void> {
  for (const [index, { before, after }] of edits.entries()) {
    if (after.role !== 'client') continue;
    if (!after.clientId) refuse('client_required', 'clientId', index);
    if (before?.role === 'client') continue;
    if (company.mode !== 'agency') refuse('agency_mode_required', 'role', index);
    // They would take their threads and their hours with them.
    if (before && (before.joined || (await hasStaffRecords(db, before.id)))) {
      refuse('staff_cannot_become_client', 'role', index);
    }
  }
}

async function checkClientsAndSites(db: Db, rows: PersonRow[]): Promise<void> {
  const clientIds = unique(rows.flatMap((row) => row.clientId ?? []));
  const siteIds = unique(rows.flatMap((row) => row.siteIds ?? []));
  if (clientIds.length + siteIds.length === 0) return;
  const clients = await db
    .selectFrom('clients')
    .select('id')
    .where(isAnyOf('id', clientIds))
    .execute();
  const sites = await db.selectFrom('sites').select('id').where(isAnyOf('id', siteIds)).execute();
  const knownClients = new Set(clients.map(({ id }) => id));
  const knownSites = new Set(sites.map(({ id }) => id));

  for (const [index, row] of rows.entries()) {
    if (row.clientId && !knownClients.has(row.clientId)) refuse('not_found', 'clientId', index);
    if (row.siteIds?.some((id) => !knownSites.has(id))) refuse('not_found', 'siteIds', index);
  }
}

/** The database has the same rule, but could not say which of 20,000 rows broke it. */
async function checkUnique(
  db: Db,
  rows: PersonRow[],
  field: 'email' | 'payrollNumber',
  problem: Problem,
): Promise<void> {
  const holders = await db
    .selectFrom('users')
    .select(['id', field])
    .where(
      sql<boolean>`${sql.ref(field)} = ANY(${rows.flatMap((row) => row[field] ?? [])}::text[])`,
    )
    .execute();
  const edited = new Set(rows.map(({ id }) => id));
  const taken = new Set(holders.filter(({ id }) => !edited.has(id)).map((holder) => holder[field]));
  for (const [index, { [field]: value }] of rows.entries()) {
    if (value !== null && taken.has(value)) refuse(problem, field, index);
    taken.add(value);
  }
}

/** A refusal's `index` is the position of the edit at fault. */
export async function checkPeople(ctx: Context, edits: PersonEdit[]): Promise<void> {
  const rows = edits.map(({ after }) => after);
  await checkClientsAndSites(ctx.db, rows);
  await checkClientRoles(ctx, edits);
  await checkUnique(ctx.db, rows, 'email', 'email_taken');
  await checkUnique(ctx.db, rows, 'payrollNumber', 'payroll_number_taken');
}
