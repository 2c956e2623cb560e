/** The bulk actions that add drafts. Each skips people on leave and what is already planned. */
import { randomUUID } from 'node:crypto';
import { ApiError } from '@timesheet/core/api/error';
import {
  MAX_SHIFTS_AT_ONCE,
  type CopyWeek,
  type Outcome,
  type PlanShift,
  type Repeat,
  type ShiftEdit,
} from '@timesheet/core/api/plan';
import { groupBy } from '@timesheet/core/lists';
import { moveShift, repeatDates } from '@timesheet/core/shifts/placing';
import { checkShiftTimes } from '@timesheet/core/shifts/rules';
import { covers, daysBetween, weekOf, type DateRange } from '@timesheet/core/time/dates';
import { spanAt } from '@timesheet/core/time/zones';
import { equalsIfGiven } from '../../db/expressions';
import { mapInBatches } from '../../event-loop';
import type { Context } from '../../http/context';
import { readAbsencesOn } from '../absences/absence-days';
import { getSite } from '../sites/read-sites';
import { toError } from './check-edit';
import { readOwnPlan, readPlannedShifts } from './read-plan';
import { readReferences } from './references';
import { saveMany } from './save-many';
import { lockPlan } from './save-shifts';

const MAX_REPEAT_DAYS = 366;

interface Drafting {
  range: DateRange;
  preview: boolean;
  /** Each of these stands for one new shift of the same key, which is then not added. */
  existing: PlanShift[];
  keyOf: (shift: PlanShift) => string;
}

async function addDrafts(
  ctx: Context,
  edits: ShiftEdit[],
  { range, preview, existing, keyOf }: Drafting,
): Promise<Outcome> {
  const duplicates = groupBy(existing, keyOf);
  const absences = groupBy(await readAbsencesOn(ctx.db, range), ({ userId }) => userId);
  const isAway = ({ userId, workDate }: PlanShift): boolean | undefined =>
    absences
      .get(userId ?? '')
      ?.some((absence) => absence.status === 'approved' && covers(absence, workDate));
  return saveMany(ctx, edits, {
    publish: false,
    skipRefused: true,
    preview,
    veto(shift) {
      if (duplicates.get(keyOf(shift))?.pop()) return 'shift_already_planned';
      return isAway(shift) ? 'shift_on_leave' : null;
    },
  });
}

export async function repeatShift(ctx: Context, repeat: Repeat): Promise<Outcome> {
  const { userIds, from, until, startTime, endTime, siteId, missionId, breakMin, note, preview } =
    repeat;
  if (until < from) throw new ApiError('end_before_start', { field: 'until' });
  if (daysBetween(from, until) > MAX_REPEAT_DAYS)
    throw new ApiError('range_too_long', { field: 'until' });
  const broken = checkShiftTimes({ ...spanAt(from, startTime, endTime, 'UTC'), breakMin });
  if (broken) throw toError(broken);
  const dates = repeatDates(repeat);
  if (dates.length * userIds.length > MAX_SHIFTS_AT_ONCE) throw new ApiError('too_many_shifts');

  if (!preview) await lockPlan(ctx.db);
  const { zoneOf } = await readReferences(ctx, [{ siteId, missionId, userId: null }]);
  const seriesId = repeat.seriesId ?? randomUUID();
  const edits = dates.flatMap((date) => {
    const values = {
      ...spanAt(date, startTime, endTime, zoneOf(siteId)),
      siteId,
      missionId,
      breakMin,
      note,
    };
    return userIds.map((userId) => ({ id: randomUUID(), seriesId, values: { ...values, userId } }));
  });
  return addDrafts(ctx, edits, {
    range: { from, to: until },
    preview,
    existing: await readOwnPlan(ctx, equalsIfGiven('seriesId', seriesId)),
    keyOf: ({ userId, workDate }) => `${userId} ${workDate}`,
  });
}

export async function copyWeek(
  ctx: Context,
  { from, to, siteId, preview }: CopyWeek,
): Promise<Outcome> {
  if (siteId) await getSite(ctx, siteId);
  if (!preview) await lockPlan(ctx.db);
  const sourceWeek = weekOf(from, ctx.company.weekStartsOn);
  const targetWeek = weekOf(to, ctx.company.weekStartsOn);
  const days = daysBetween(sourceWeek.from, targetWeek.from);
  const source = await readPlannedShifts(ctx, sourceWeek, siteId);
  const { zoneOf } = await readReferences(ctx, source);
  const edits = await mapInBatches(source, (shift) => ({
    id: randomUUID(),
    values: moveShift(shift, { days }, zoneOf),
  }));
  return addDrafts(ctx, edits, {
    range: targetWeek,
    preview,
    existing: await readPlannedShifts(ctx, targetWeek, siteId),
    keyOf: (shift) => [shift.userId, shift.siteId, shift.missionId, shift.start, shift.end].join(),
  });
}
