import { minutesBetween, type Span } from '@timesheet/core/time/instants';
import { wallClock } from '@timesheet/core/time/zones';
import type { CSSProperties } from 'react';
import type { Tile } from '../tiles';

/** The hours that the day view spans. They go past 24 for night shifts. */
export interface HourSpan {
  first: number;
  last: number;
}

/** Shifts slide along it by this much at a time. */
export const SNAP_MIN = 15;

const USUAL: HourSpan = { first: 6, last: 20 };

export function hoursOf(span: Span, zone: string): HourSpan {
  const [hour = 0, minute = 0] = wallClock(span.start, zone).time.split(':').map(Number);
  const first = hour + minute / 60;
  return { first, last: first + minutesBetween(span.start, span.end) / 60 };
}

export function timelineOf(tiles: Tile[]): HourSpan {
  return tiles.reduce((whole, { shift, site }) => {
    const { first, last } = hoursOf(shift, site.timeZone);
    return {
      first: Math.min(whole.first, Math.floor(first)),
      last: Math.max(whole.last, Math.ceil(last)),
    };
  }, USUAL);
}

export function positionOn(timeline: HourSpan, { first, last }: HourSpan): CSSProperties {
  const percent = (hours: number): string =>
    `${(100 * Math.max(0, hours)) / (timeline.last - timeline.first)}%`;
  return { left: percent(first - timeline.first), right: percent(timeline.last - last) };
}
