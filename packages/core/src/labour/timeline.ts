/**
 * Lays work out on a line of whole minutes. Punches have seconds, but worked minutes are rounded
 * once, so the line is built from those: whatever is cut from it adds up to them exactly.
 */
import { breakSpans } from '../entries/worked-time';
import { minutesBetween } from '../time/instants';
import {
  calendarFor,
  DAY_MIN,
  isNight,
  minuteOf,
  weekOfDay,
  workdayAt,
  type Calendar,
  type Day,
} from './calendar';
import type { Terms, Work } from './work';

interface Pause {
  /** Minutes worked before it. */
  after: number;
  minutes: number;
  /** Only its length is known. */
  untimed?: boolean;
}

/** Paid time without a break. */
export interface Stretch {
  start: number;
  end: number;
  followsUntimedBreak: boolean;
}

/** Minutes that are all paid alike, overtime aside. */
export interface Slice {
  minutes: number;
  day: Day;
  workday: number;
  week: number;
  night: boolean;
}

export interface Timeline {
  work: Work;
  calendar: Calendar;
  start: number;
  stretches: Stretch[];
  slices: Slice[];
  paidBreakMin: number;
}

function punchedPauses(work: Work): Pause[] {
  if (!work.breaks?.length) return [];
  let paused = 0;
  return breakSpans(work.breaks, work).map(({ start, end }) => {
    const before = paused;
    paused += minutesBetween(start, end);
    return {
      after: Math.min(work.workedMin, Math.round(minutesBetween(work.start, start) - before)),
      minutes: Math.round(paused) - Math.round(before),
    };
  });
}

function pausesOf(work: Work): Pause[] {
  if (work.breakMin === 0 || work.workedMin === 0) return [];
  const punched = punchedPauses(work);
  const unpunchedMin = punched.reduce((rest, { minutes }) => rest - minutes, work.breakMin);
  if (unpunchedMin === 0) return punched;

  const midway = Math.floor(work.workedMin / 2);
  // A break corrected to less than was punched says that the punches were wrong.
  if (unpunchedMin < 0) return [{ after: midway, minutes: work.breakMin, untimed: true }];
  const unpunched = { after: midway, minutes: unpunchedMin, untimed: true };
  return [...punched, unpunched].sort((a, b) => a.after - b.after);
}

/**
 * A device whose clock was reset can punch an entry of decades, and cutting that day by day would
 * hold up the server. Past this length, the rest of a stretch stays in one piece.
 */
const MAX_SLICED_MIN = 31 * DAY_MIN;

function slice(stretches: Stretch[], calendar: Calendar, weekStartsOn: number): Slice[] {
  const slices: Slice[] = [];
  for (const { start, end } of stretches) {
    for (let from = start; from < end;) {
      const day = calendar.dayAt(from);
      let to = end;
      if (from - start < MAX_SLICED_MIN) {
        for (const mark of [day.workdayStart, day.nightFrom, day.nightTo, day.end]) {
          if (mark > from && mark < to) to = mark;
        }
      }
      const workday = workdayAt(from, day);
      const week = weekOfDay(workday, weekStartsOn);
      slices.push({ minutes: to - from, day, workday, week, night: isNight(from, day) });
      from = to;
    }
  }
  return slices;
}

function timelineOf(work: Work, { rules, weekStartsOn }: Terms): Timeline {
  const start = minuteOf(work.start);
  const end = work.workedMin === 0 ? start : start + work.workedMin + work.breakMin;
  let current: Stretch = { start, end, followsUntimedBreak: false };
  const all = [current];
  let paused = 0;
  let paidBreakMin = 0;
  for (const { after, minutes, untimed = false } of pausesOf(work)) {
    if (minutes <= (rules.paidBreakMaxMin ?? 0)) {
      paidBreakMin += minutes;
    } else {
      current.end = start + after + paused;
      current = { start: current.end + minutes, end, followsUntimedBreak: untimed };
      all.push(current);
    }
    paused += minutes;
  }

  const stretches = all.filter((stretch) => stretch.end > stretch.start);
  const calendar = calendarFor(work.timeZone, rules);
  return {
    work,
    calendar,
    start,
    stretches,
    slices: slice(stretches, calendar, weekStartsOn),
    paidBreakMin,
  };
}

/** In time order, whatever the order given. */
export function layOut(work: readonly Work[], terms: Terms): Timeline[] {
  return work
    .map((item) => timelineOf(item, terms))
    .sort((a, b) => a.start - b.start || (a.work.id < b.work.id ? -1 : 1));
}
