import { ApiError } from '@timesheet/core/api/error';
import { DateField, Id, Minutes, TimeField, Weekday } from '@timesheet/core/api/fields';
import {
  planRoutes,
  type PlanShift,
  type Repeat,
  type ShiftValues,
} from '@timesheet/core/api/plan';
import type { RouteInput } from '@timesheet/core/api/route';
import { shiftFields } from '@timesheet/core/api/shifts';
import { valuesOf } from '@timesheet/core/shifts/edits';
import { wallTimes, type ZoneOf } from '@timesheet/core/shifts/placing';
import { checkShiftTimes } from '@timesheet/core/shifts/rules';
import { addDays } from '@timesheet/core/time/dates';
import { spanAt } from '@timesheet/core/time/zones';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import type { SchemaForm } from '../../../ui/form/use-schema-form';
import { WORKING_WEEK } from '../../schedule/weekdays';
import type { Tile } from '../tiles';
import type { NewShiftPlace } from '../use-board-actions';
import type { BoardModel } from '../use-board-model';

const Times = v.object({
  date: DateField,
  startTime: TimeField,
  endTime: TimeField,
  breakMin: v.nullable(Minutes, 0),
});

/** The form serves one shift, or with `many` a pattern of people and weekdays. */
export const ShiftFormSchema = v.object({
  ...Times.entries,
  userId: v.nullable(Id),
  siteId: Id,
  missionId: v.nullable(Id),
  note: shiftFields.note,
  many: v.boolean(),
  userIds: v.array(Id),
  openPlaces: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(500)), 0),
  until: DateField,
  weekdays: v.array(Weekday),
  /** How much of its series a change reaches. */
  reach: v.picklist(['one', 'following', 'everyone']),
});
type TypedShift = v.InferInput<typeof ShiftFormSchema>;
export type ShiftEntry = v.InferOutput<typeof ShiftFormSchema>;
export type ShiftForm = SchemaForm<TypedShift, ShiftEntry>;

export interface ShiftSource {
  /** Where a new shift starts from: a cell of the board, or another shift. */
  place?: NewShiftPlace;
  like?: Tile;
  many?: boolean;
  edited?: Tile;
}

export function startingValues(
  { place, like, many = false, edited }: ShiftSource,
  { view, board }: BoardModel,
): TypedShift {
  const tile = edited ?? like;
  // A person usually works their next shift where and when they worked the last.
  const usual = board.shifts.findLast(
    ({ userId, siteId }) => userId === place?.userId && siteId === (view.siteId ?? siteId),
  );
  const model = tile?.shift ?? usual;
  const onlySite = board.sites.length === 1 ? board.sites[0] : undefined;
  const siteId = place?.siteId ?? model?.siteId ?? view.siteId ?? onlySite?.id ?? '';
  const zone = board.sites.find(({ id }) => id === siteId)?.timeZone;
  const date = place?.date ?? model?.workDate ?? view.date;
  const userId = place?.userId ?? model?.userId ?? null;
  return {
    ...(model && zone ? wallTimes(model, zone) : { startTime: '09:00', endTime: '17:00' }),
    date,
    userId,
    siteId,
    missionId: model?.missionId ?? null,
    breakMin: model?.breakMin ?? 60,
    note: tile?.shift.note ?? '',
    many,
    userIds: userId ? [userId] : [],
    openPlaces: like && !userId ? 1 : null,
    until: addDays(date, 6),
    weekdays: WORKING_WEEK,
    reach: 'one',
  };
}

export function toShiftValues(entry: ShiftEntry, zoneOf: ZoneOf): ShiftValues {
  return valuesOf({
    ...entry,
    ...spanAt(entry.date, entry.startTime, entry.endTime, zoneOf(entry.siteId)),
  });
}

/** Throws a broken rule as the server would, but naming the form's own field. */
export function checkedValues(entry: ShiftEntry, zoneOf: ZoneOf): ShiftValues {
  const values = toShiftValues(entry, zoneOf);
  const broken = checkShiftTimes(values);
  if (broken)
    throw new ApiError(broken.problem, {
      field: broken.field === 'end' ? 'endTime' : broken.field,
    });
  return values;
}

export function toRepeat(entry: ShiftEntry, seriesId?: string | null): Omit<Repeat, 'preview'> {
  const { date, until, weekdays, startTime, endTime, breakMin, siteId, missionId, note } = entry;
  const userIds = [...entry.userIds, ...Array.from({ length: entry.openPlaces }, () => null)];
  return {
    userIds,
    from: date,
    until,
    weekdays,
    startTime,
    endTime,
    breakMin,
    siteId,
    missionId,
    note,
    seriesId,
  };
}

export function toSeriesEdit(
  { id, version }: PlanShift,
  values: ShiftValues | null,
  reach: ShiftEntry['reach'],
  preview = false,
): RouteInput<typeof planRoutes.editFollowing> {
  return { params: { id }, body: { version, values, everyone: reach === 'everyone', preview } };
}

export interface ShiftPartProps {
  form: ShiftForm;
  source: ShiftSource;
  model: BoardModel;
}

/** What the form holds now, or null while it is incomplete. */
export function useShiftEntry(form: ShiftForm): ShiftEntry | null {
  const parsed = v.safeParse(ShiftFormSchema, useWatch({ control: form.control }));
  return parsed.success ? parsed.output : null;
}
