import { notFound } from '@timesheet/core/api/error';
import type { Page, PageRequest } from '@timesheet/core/api/paging';
import type { FullStatement, Statement, StatementLine } from '@timesheet/core/api/statements';
import { OFFICE } from '@timesheet/core/roles';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { equalsIfGiven } from '../../db/expressions';
import { paginate } from '../../db/paginate';
import type { Db } from '../../db/transaction';
import type { Actor, Context } from '../../http/context';

/** A statement is one document, so whoever is limited to some sites must have all of its sites. */
function statementScope({ clientId, siteIds }: Actor): RawBuilder<boolean> {
  const withinSites = siteIds ? sql`site_ids <@ ${siteIds}::uuid[]` : sql`true`;
  return sql`${equalsIfGiven('clientId', clientId ?? undefined)} AND ${withinSites}`;
}

export function announceStatement({ announce }: Context, siteIds: string[]): void {
  announce('statements', { roles: [...OFFICE, 'client'], siteIds });
}

export function listStatements(
  { db, actor }: Context,
  which: Expression<boolean>,
  page: PageRequest,
): Promise<Page<Statement>> {
  const statements = db
    .selectFrom('statements')
    .selectAll()
    .select(['fromDate as from', 'toDate as to'])
    .where(statementScope(actor))
    .where(which);
  return paginate(statements, [['number', 'number', 'number']], { ...page, order: 'desc' });
}

export function readLines(db: Db, statementId: string): Promise<StatementLine[]> {
  return db
    .selectFrom('statementLines')
    .selectAll()
    .where('statementId', '=', statementId)
    .orderBy('position')
    .execute();
}

export async function getStatement(ctx: Context, id: string): Promise<FullStatement> {
  const [statement = notFound()] = (await listStatements(ctx, sql`id = ${id}`, { limit: 1 })).items;
  return { ...statement, lines: await readLines(ctx.db, id) };
}
