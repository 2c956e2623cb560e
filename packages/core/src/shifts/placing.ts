import type { ShiftValues } from '../api/plan';
import { addDays, datesIn, daysBetween, weekdayOf, type LocalDate } from '../time/dates';
import { addMinutes, type Span } from '../time/instants';
import { spanAt, wallClock, type LocalTime } from '../time/zones';
import { valuesOf } from './edits';

export type ZoneOf = (siteId: string) => string;

interface WallTimes {
  date: LocalDate;
  startTime: LocalTime;
  endTime: LocalTime;
}

export function wallTimes({ start, end }: Span, zone: string): WallTimes {
  const { date, time } = wallClock(start, zone);
  return { date, startTime: time, endTime: wallClock(end, zone).time };
}

export interface Move extends Partial<Pick<ShiftValues, 'userId' | 'siteId'>> {
  days: number;
}

/** Keeps the wall-clock times across clock changes and zones. A mission stays with its own site. */
export function moveShift(shift: ShiftValues, move: Move, zoneOf: ZoneOf): ShiftValues {
  const { days, userId = shift.userId, siteId = shift.siteId } = move;
  const { date, startTime, endTime } = wallTimes(shift, zoneOf(shift.siteId));
  const { start, end } = spanAt(addDays(date, days), startTime, endTime, zoneOf(siteId));
  const missionId = siteId === shift.siteId ? shift.missionId : null;
  return { userId, siteId, missionId, start, end, breakMin: shift.breakMin, note: shift.note };
}

export function repeatDates(repeat: {
  from: LocalDate;
  until: LocalDate;
  weekdays: number[];
}): LocalDate[] {
  return datesIn({ from: repeat.from, to: repeat.until }).filter((date) =>
    repeat.weekdays.includes(weekdayOf(date)),
  );
}

/** Gives a later shift of a series what was changed in an earlier one, and leaves the rest its own. */
export function followChange(
  later: ShiftValues,
  before: ShiftValues,
  after: ShiftValues,
  zoneOf: ZoneOf,
): ShiftValues {
  const addWallTimes = (shift: ShiftValues): ShiftValues & WallTimes => ({
    ...shift,
    ...wallTimes(shift, zoneOf(shift.siteId)),
  });
  const [own, old, next] = [addWallTimes(later), addWallTimes(before), addWallTimes(after)];
  const follow = <Field extends keyof typeof own>(field: Field): (typeof own)[Field] =>
    old[field] === next[field] ? own[field] : next[field];

  const keepsPlace = old.siteId === next.siteId && old.missionId === next.missionId;
  const { siteId, missionId } = keepsPlace ? own : next;
  const date = addDays(own.date, daysBetween(old.date, next.date));
  return {
    ...spanAt(date, follow('startTime'), follow('endTime'), zoneOf(siteId)),
    siteId,
    missionId,
    userId: follow('userId'),
    breakMin: follow('breakMin'),
    note: follow('note'),
  };
}

/** The same shift, this many minutes later. */
export function slideShift(shift: ShiftValues, minutes: number): ShiftValues {
  return {
    ...valuesOf(shift),
    start: addMinutes(shift.start, minutes),
    end: addMinutes(shift.end, minutes),
  };
}
