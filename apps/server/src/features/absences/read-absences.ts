import type { Absence, absenceRoutes } from '@timesheet/core/api/absences';
import { notFound } from '@timesheet/core/api/error';
import type { Page } from '@timesheet/core/api/paging';
import type { ParsedInput } from '@timesheet/core/api/route';
import { sql, type SelectQueryBuilder } from 'kysely';
import { equalsIfGiven } from '../../db/expressions';
import { paginate } from '../../db/paginate';
import type { DB } from '../../db/schema.generated';
import type { Context } from '../../http/context';
import { siteScope } from '../sites/scope';
import { staffScope } from './scope';

function selectAbsences({
  db,
  actor,
}: Context): SelectQueryBuilder<DB, 'absences' | 'users', Absence> {
  const shiftCount = sql<number>`(
    SELECT count(*) FROM shifts
    WHERE shifts.user_id = absences.user_id AND shifts.status = 'published'
      AND shifts.work_date BETWEEN from_date AND to_date AND ${siteScope(actor, 'shifts.siteId')})`;
  return db
    .selectFrom('absences')
    .innerJoin('users', 'users.id', 'absences.userId')
    .select([
      'absences.id',
      'userId',
      'users.name as userName',
      'kind',
      'fromDate as from',
      'toDate as to',
    ])
    .select([
      'weekdays',
      'dailyMin',
      'absences.status',
      'note',
      'declineReason',
      shiftCount.as('shiftCount'),
    ])
    .where(staffScope(actor, 'absences.userId'));
}

export function listAbsences(
  ctx: Context,
  query: ParsedInput<typeof absenceRoutes.list>['query'],
): Promise<Page<Absence>> {
  const { userId, status, from } = query;
  const absences = selectAbsences(ctx)
    .where(equalsIfGiven('userId', userId))
    .where(equalsIfGiven('absences.status', status));
  return paginate(
    from ? absences.where('toDate', '>=', from) : absences,
    [
      ['fromDate', 'from', 'date'],
      ['absences.id', 'id', 'id'],
    ],
    { ...query, order: from || status === 'requested' ? 'asc' : 'desc' },
  );
}

export async function getAbsence(ctx: Context, id: string): Promise<Absence> {
  return (await selectAbsences(ctx).where('absences.id', '=', id).executeTakeFirst()) ?? notFound();
}
