import { groupBy, unique } from '@timesheet/core/lists';
import { PLANNERS } from '@timesheet/core/roles';
import { asPublished, type Transition } from '@timesheet/core/shifts/edits';
import { countEffects, rangeOf, type ShiftEffect } from '@timesheet/core/shifts/effects';
import { widen } from '@timesheet/core/time/dates';
import { recordEvents, type NewEvent } from '../../db/events';
import { inBatches, isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';

function announceToPlanners({ announce }: Context, transitions: Transition[]): void {
  const siteIds = new Set<string>();
  for (const { before, after } of transitions) {
    if (before) siteIds.add(before.siteId);
    if (after) siteIds.add(after.siteId);
  }
  announce('shifts', { roles: PLANNERS, siteIds: [...siteIds] });
}

/** An offer applies to the shift as it was published, so any visible change ends it. */
async function deleteOffers({ db, announce }: Context, shiftIds: string[]): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('shiftOffers')
    .where(isAnyOf('shiftId', shiftIds))
    .executeTakeFirst();
  if (numDeletedRows > 0) announce('vacancies');
}

/** Records one event for each user, site and mission. */
async function recordPlanEvents(ctx: Context, effects: ShiftEffect[]): Promise<void> {
  const groups = groupBy(
    effects,
    ({ shift }) => `${shift.userId} ${shift.siteId} ${shift.missionId}`,
  );
  const toEvent = (group: ShiftEffect[]): NewEvent => {
    const { userId, siteId, missionId } = group[0]?.shift ?? {};
    return { change: { type: 'plan.changed', ...countEffects(group) }, userId, siteId, missionId };
  };
  for (const batch of inBatches([...groups.values()])) await recordEvents(ctx, batch.map(toEvent));
}

/** Reaches the users affected, and the colleagues whose team schedule shows the same sites. */
async function announceToStaff(
  { db, announce }: Context,
  effects: ShiftEffect[],
  formerSiteIds: string[],
): Promise<void> {
  const shifts = effects.map(({ shift }) => shift);
  const siteIds = unique([...formerSiteIds, ...shifts.map(({ siteId }) => siteId)]);
  const sameWeek = widen(rangeOf(shifts), 6);
  const colleagues = await db
    .selectFrom('shifts')
    .select('userId')
    .distinct()
    .where(({ between }) => between('workDate', sameWeek.from, sameWeek.to))
    .where(isAnyOf('siteId', siteIds))
    .where('status', '=', 'published')
    .execute();
  const userIds = unique([...shifts, ...colleagues].map(({ userId }) => userId));
  announce('shifts', { siteIds, userIds: userIds.filter((id) => id !== null) });
  if (shifts.some(({ userId }) => !userId)) announce('vacancies', { siteIds });
}

/** After a save: refreshes open screens, and ends offers and records events for the `effects`. */
export async function propagateChanges(
  ctx: Context,
  transitions: Transition[],
  effects: ShiftEffect[],
): Promise<void> {
  announceToPlanners(ctx, transitions);
  if (effects.length === 0) return;

  const affectedIds = new Set(effects.map(({ id }) => id));
  await deleteOffers(ctx, [...affectedIds]);
  await recordPlanEvents(ctx, effects);
  const formerSiteIds = transitions
    .filter(({ id }) => affectedIds.has(id))
    .flatMap(({ before }) => asPublished(before)?.siteId ?? []);
  await announceToStaff(ctx, effects, formerSiteIds);
}
