import type { Shift } from '@timesheet/core/api/shifts';
import type { Vacancy } from '@timesheet/core/api/staffing';
import { groupBy } from '@timesheet/core/lists';
import { mayClaim } from '@timesheet/core/shifts/concerns';
import { rangeOf } from '@timesheet/core/shifts/effects';
import { addDays } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { sql, type Expression, type SqlBool } from 'kysely';
import { equalsIfGiven } from '../../db/expressions';
import type { Context } from '../../http/context';
import { selectShifts } from '../shifts/read-shifts';
import { siteScope } from '../sites/scope';
import { readJobs, readMembers, withWork } from './roster';

const HORIZON_DAYS = 12 * 7;
/** Each one listed runs the working-time rules on the actor's whole plan. */
const MAX_VACANCIES = 500;

/** Coming shifts that are open, or offered and not yet asked for by someone else. */
export function readVacant(
  { db, actor, now }: Context,
  which: Expression<SqlBool>,
): Promise<Vacancy[]> {
  return selectShifts(db)
    .leftJoin('shiftOffers', 'shiftId', 'shifts.id')
    .select([
      sql<boolean>`shift_id IS NOT NULL`.as('offered'),
      sql<boolean>`taker_id IS NOT NULL`.as('requested'),
    ])
    .where(which)
    .where('shifts.status', '=', 'published')
    .where('shifts.pending', 'is', null)
    .where('shifts.startAt', '>', now)
    .where(siteScope(actor, 'shifts.siteId'))
    .where(
      sql<boolean>`(shifts.user_id IS NULL OR (shifts.user_id <> ${actor.id} AND shifts.id = ANY (ARRAY(
        SELECT shift_id FROM shift_offers WHERE coalesce(taker_id = ${actor.id}, true)))))`,
    )
    .orderBy('shifts.startAt')
    .orderBy('shifts.id')
    .execute();
}

/** The first `MAX_VACANCIES` of `shifts` that the actor may take. */
export async function filterClaimable(ctx: Context, shifts: Vacancy[]): Promise<Vacancy[]> {
  if (shifts.length === 0) return [];
  const range = rangeOf(shifts);
  const self = await readMembers(ctx, range, equalsIfGiven('id', ctx.actor.id));
  const [profile] = (await withWork(ctx, range, self)).members;
  if (!profile) return [];

  const claimableIds = new Set<string>();
  for (const job of await readJobs(ctx, shifts)) {
    if (mayClaim(profile, job)) claimableIds.add(job.id);
    if (claimableIds.size === MAX_VACANCIES) break;
  }
  return shifts.filter(({ id }) => claimableIds.has(id));
}

/** Open shifts with the same key are interchangeable, so they are listed and claimed as one. */
export function getEquivalenceKey({
  siteId,
  missionId,
  start,
  end,
  breakMin,
}: Pick<Shift, 'siteId' | 'missionId' | 'start' | 'end' | 'breakMin'>): string {
  return [siteId, missionId, start, end, breakMin].join();
}

export async function listVacancies(ctx: Context): Promise<Vacancy[]> {
  const today = dateIn(ctx.now, ctx.company.timeZone);
  const vacant = await readVacant(
    ctx,
    sql`shifts.work_date BETWEEN ${addDays(today, -1)} AND ${addDays(today, HORIZON_DAYS)}`,
  );
  const untaken = groupBy(
    vacant.filter(({ requested }) => !requested),
    (shift) => (shift.offered ? shift.id : getEquivalenceKey(shift)),
  );
  const distinct = [...untaken.values()].flatMap((group) => group.slice(0, 1));
  return [
    ...vacant.filter(({ requested }) => requested),
    ...(await filterClaimable(ctx, distinct)),
  ];
}
