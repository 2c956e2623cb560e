/**
 * The engine counts in whole numbers: minutes and days since 1970. This file ties them to a zone's
 * wall clock, looking each day up once.
 */
import { getOrAdd } from '../lists';
import { addDays, weekdayOf, type LocalDate } from '../time/dates';
import { MINUTE_MS, type Instant } from '../time/instants';
import { instantAt, type LocalTime } from '../time/zones';
import type { RuleSet } from './rule-set';

export const DAY_MIN = 1440;
const EPOCH = '1970-01-01';
const EPOCH_WEEKDAY = 4;
const SUNDAY = 7;

export const minuteOf = (instant: Instant): number => Math.floor(Date.parse(instant) / MINUTE_MS);
export const dayOf = (date: LocalDate): number => Date.parse(date) / (DAY_MIN * MINUTE_MS);
export const dateOf = (day: number): LocalDate => addDays(EPOCH, day);

/** A week is known by its first day. */
export function weekOfDay(day: number, weekStartsOn: number): number {
  const shift = EPOCH_WEEKDAY - weekStartsOn;
  return Math.floor((day + shift) / 7) * 7 - shift;
}

/** One local date, and the minutes within it at which pay can change. */
export interface Day {
  number: number;
  date: LocalDate;
  sunday: boolean;
  start: number;
  end: number;
  workdayStart: number;
  nightFrom: number;
  nightTo: number;
}

export interface Calendar {
  day: (number: number) => Day;
  dayAt: (minute: number) => Day;
}

function describeDay(number: number, zone: string, { dayStartsAt, night }: RuleSet): Day {
  const date = dateOf(number);
  const at = (time: LocalTime = '00:00'): number => minuteOf(instantAt(date, time, zone));
  return {
    number,
    date,
    sunday: weekdayOf(date) === SUNDAY,
    start: at(),
    end: minuteOf(instantAt(addDays(date, 1), '00:00', zone)),
    workdayStart: at(dayStartsAt),
    nightFrom: at(night?.from),
    nightTo: at(night?.to),
  };
}

function createCalendar(zone: string, rules: RuleSet): Calendar {
  const days = new Map<number, Day>();
  const day = (number: number): Day =>
    getOrAdd(days, number, () => describeDay(number, zone, rules));
  return {
    day,
    dayAt(minute) {
      let found = day(Math.floor(minute / DAY_MIN) - 1);
      while (minute >= found.end) found = day(found.number + 1);
      return found;
    },
  };
}

const calendars = new WeakMap<RuleSet, Map<string, Calendar>>();

export function calendarFor(zone: string, rules: RuleSet): Calendar {
  const byZone = getOrAdd(calendars, rules, () => new Map<string, Calendar>());
  return getOrAdd(byZone, zone, () => createCalendar(zone, rules));
}

export function isNight(minute: number, { nightFrom, nightTo }: Day): boolean {
  return nightFrom <= nightTo
    ? minute >= nightFrom && minute < nightTo
    : minute >= nightFrom || minute < nightTo;
}

export function workdayAt(minute: number, day: Day): number {
  return minute < day.workdayStart ? day.number - 1 : day.number;
}
