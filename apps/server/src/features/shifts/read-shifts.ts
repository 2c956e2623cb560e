import { notFound } from '@timesheet/core/api/error';
import type { Page } from '@timesheet/core/api/paging';
import type { ParsedInput } from '@timesheet/core/api/route';
import type { Shift, shiftRoutes } from '@timesheet/core/api/shifts';
import { hasRole, OFFICE } from '@timesheet/core/roles';
import { sql, type SelectQueryBuilder } from 'kysely';
import { equalsIfGiven } from '../../db/expressions';
import { paginate } from '../../db/paginate';
import type { DB } from '../../db/schema.generated';
import type { Db } from '../../db/transaction';
import type { Actor, Context } from '../../http/context';
import { siteScope } from '../sites/scope';
import { shiftScope } from './scope';

/** Shifts as staff see them, with their names. The caller adds the scope. */
export function selectShifts(db: Db): SelectQueryBuilder<DB, 'shifts' | 'sites', Shift> {
  return db
    .selectFrom('shifts')
    .innerJoin('sites', 'sites.id', 'shifts.siteId')
    .select(({ selectFrom }) => [
      'shifts.id',
      'shifts.userId',
      'shifts.siteId',
      'shifts.missionId',
      'shifts.startAt as start',
      'shifts.endAt as end',
      'shifts.breakMin',
      'shifts.plannedMin',
      'shifts.workDate',
      'shifts.note',
      'shifts.status',
      'shifts.version',
      'sites.name as siteName',
      'sites.address as siteAddress',
      'sites.timeZone',
      selectFrom('users').select('name').whereRef('id', '=', 'shifts.userId').as('userName'),
      selectFrom('missions')
        .select('title')
        .whereRef('id', '=', 'shifts.missionId')
        .as('missionTitle'),
    ]);
}

function withoutOthersNote(actor: Actor, { note, ...shift }: Shift): Shift {
  return hasRole(actor, OFFICE) || shift.userId === actor.id ? { ...shift, note } : shift;
}

export async function listShifts(
  { db, actor }: Context,
  query: ParsedInput<typeof shiftRoutes.list>['query'],
): Promise<Page<Shift>> {
  const shifts = selectShifts(db)
    .where(shiftScope(actor, query))
    .where('shifts.status', query.status ? '=' : '<>', query.status ?? 'cancelled')
    .where(equalsIfGiven('shifts.userId', query.userId))
    .where(equalsIfGiven('shifts.siteId', query.siteId))
    .where(equalsIfGiven('shifts.missionId', query.missionId));
  const page = await paginate(
    shifts,
    [
      ['shifts.workDate', 'workDate', 'date'],
      ['shifts.startAt', 'start', 'instant'],
      ['shifts.id', 'id', 'id'],
    ],
    query,
  );
  return { ...page, items: page.items.map((shift) => withoutOthersNote(actor, shift)) };
}

export async function getShift(
  { db, actor }: Context,
  id: string,
): Promise<Shift & { hasChange: boolean }> {
  const shift = await selectShifts(db)
    .select(sql<boolean>`pending IS NOT NULL`.as('hasChange'))
    .where('shifts.id', '=', id)
    .where(siteScope(actor, 'shifts.siteId'))
    .executeTakeFirst();
  return shift ?? notFound();
}

/** For answering a write, which has checked the scope. */
export function readSavedShift(db: Db, id: string): Promise<Shift> {
  return selectShifts(db).where('shifts.id', '=', id).executeTakeFirstOrThrow();
}
