import { groupBy, unique } from '@timesheet/core/lists';
import { PLANNERS } from '@timesheet/core/roles';
import type { Transition } from '@timesheet/core/shifts/edits';
import { effectsOf, rangeOf, tally, type ShiftEffect } from '@timesheet/core/shifts/effects';
import { widen } from '@timesheet/core/time/dates';
import { recordEvents, type NewEvent } from '../../db/events';
import { isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';
import { queueMail } from '../../jobs/mail';
import { notify } from '../notices/notify';
import { lineOf, type References } from './references';
import { scheduleMail } from './schedule-mail';

const SHIFTS_PER_NOTICE = 7;
const FEW_SHIFTS = 2;

/** A notice counts a batch of new shifts, and keeps its lines for what changed or was cancelled. */
function worthNaming<Line extends Pick<ShiftEffect, 'effect'>>(lines: Line[]): Line[] {
  return lines
    .filter(({ effect }) => effect !== 'added' || lines.length <= FEW_SHIFTS)
    .slice(0, SHIFTS_PER_NOTICE);
}

function toEvents(effects: ShiftEffect[]): NewEvent[] {
  const groups = groupBy(
    effects,
    ({ userId, siteId, missionId }) => `${userId} ${siteId} ${missionId}`,
  );
  return [...groups.values()].map((group) => {
    const { userId, siteId, missionId } = group[0] ?? {};
    return { change: { type: 'plan.changed', ...tally(group) }, userId, siteId, missionId };
  });
}

async function announceToStaff(
  { db, announce }: Context,
  effects: ShiftEffect[],
  siteIds: string[],
): Promise<void> {
  const sameWeek = widen(rangeOf(effects), 6);
  const colleagues = await db
    .selectFrom('shifts')
    .select('userId')
    .distinct()
    .where(({ between }) => between('workDate', sameWeek.from, sameWeek.to))
    .where(isAnyOf('siteId', siteIds))
    .where('status', '=', 'published')
    .execute();
  const userIds = unique([...effects, ...colleagues].flatMap(({ userId }) => userId ?? []));
  announce('shifts', { siteIds, userIds });
  if (effects.some(({ userId }) => !userId)) announce('vacancies', { siteIds });
}

/** One notice and one e-mail each, about the shifts that are not over yet. */
async function tellPeople(
  ctx: Context,
  effects: ShiftEffect[],
  references: References,
): Promise<void> {
  const coming = effects
    .filter(({ end }) => end > ctx.now)
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  const letters = [...groupBy(coming, ({ userId }) => userId)].flatMap(([userId, own]) => {
    const person = userId ? references.people.get(userId) : undefined;
    if (!userId || !person?.active || userId === ctx.actor.id) return [];
    const shifts = own.map((shift) => ({ ...lineOf(shift, references), effect: shift.effect }));
    return { userId, person, shifts, counts: tally(own) };
  });
  await notify(
    ctx,
    letters.map(({ userId, shifts, counts }) => ({
      userId,
      content: { kind: 'schedule_changed', ...counts, shifts: worthNaming(shifts) },
    })),
  );
  await queueMail(
    ctx,
    letters.flatMap(({ person: { email, ...person }, shifts, counts }) =>
      email ? scheduleMail(ctx, { ...person, email }, shifts, counts.from) : [],
    ),
  );
}

/** What follows a save: screens refresh, and what staff can see is recorded and told to them. */
export async function spreadChanges(
  ctx: Context,
  transitions: Transition[],
  references: References,
): Promise<void> {
  const touched = transitions.flatMap(({ before, after }) =>
    [before?.siteId ?? [], after?.siteId ?? []].flat(),
  );
  ctx.announce('shifts', { roles: PLANNERS, siteIds: unique(touched) });

  const effects = transitions.flatMap(effectsOf);
  if (effects.length === 0) return;
  const visibleIds = new Set(effects.map(({ id }) => id));
  const leftSites = transitions.flatMap(({ id, before }) =>
    before && before.state !== 'draft' && visibleIds.has(id) ? (before.was ?? before).siteId : [],
  );
  // An offer was for the shift as it stood.
  const lapsed = await ctx.db
    .deleteFrom('shiftOffers')
    .where(isAnyOf('shiftId', [...visibleIds]))
    .executeTakeFirst();
  if (lapsed.numDeletedRows > 0) ctx.announce('vacancies');
  await recordEvents(ctx, toEvents(effects));
  await announceToStaff(
    ctx,
    effects,
    unique([...leftSites, ...effects.map(({ siteId }) => siteId)]),
  );
  await tellPeople(ctx, effects, references);
}
