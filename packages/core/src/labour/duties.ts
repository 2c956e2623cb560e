import type { LocalDate } from '../time/dates';
import { workdayAt } from './calendar';
import type { Stretch, Timeline } from './timeline';

/** A gap this short is a break even across midnight. */
const LONGEST_NIGHT_BREAK_MIN = 2 * 60;
/** A gap this long is a rest even within one date. */
const FULL_REST_MIN = 11 * 60;

/** One day's work, in one entry or several: what breaks, meals and daily limits are judged on. */
export interface Duty {
  date: LocalDate;
  workday: number;
  start: number;
  end: number;
  minutes: number;
  stretches: Stretch[];
  first: Timeline;
  last: Timeline;
}

function continues(duty: Duty, start: number, date: LocalDate): boolean {
  const gap = start - duty.end;
  return gap <= LONGEST_NIGHT_BREAK_MIN || (date === duty.date && gap < FULL_REST_MIN);
}

export function dutiesOf(timelines: readonly Timeline[]): Duty[] {
  const duties: Duty[] = [];
  for (const timeline of timelines) {
    if (timeline.stretches.length === 0) continue;
    const { start } = timeline;
    const day = timeline.calendar.dayAt(start);
    let duty = duties.at(-1);
    if (!duty || !continues(duty, start, day.date)) {
      const workday = workdayAt(start, day);
      duty = {
        date: day.date,
        workday,
        start,
        end: start,
        minutes: 0,
        stretches: [],
        first: timeline,
        last: timeline,
      };
      duties.push(duty);
    }
    duty.last = timeline;
    for (const stretch of timeline.stretches) {
      duty.stretches.push(stretch);
      duty.minutes += stretch.end - stretch.start;
      duty.end = Math.max(duty.end, stretch.end);
    }
  }
  return duties;
}

interface Gap {
  minutes: number;
  workedBefore: number;
  untimed: boolean;
}

/** The breaks within a duty's entries and the gaps between them. */
export function gapsOf(duty: Duty): Gap[] {
  const gaps: Gap[] = [];
  let reached = duty.start;
  let workedBefore = 0;
  for (const { start, end, followsUntimedBreak } of duty.stretches) {
    if (start > reached)
      gaps.push({ minutes: start - reached, workedBefore, untimed: followsUntimedBreak });
    workedBefore += end - start;
    reached = Math.max(reached, end);
  }
  return gaps;
}
