import type { LocalTime } from './zones';

const TYPED_TIME = /^(\d{1,2}?)(?:h|[:h.]?(\d\d)(?::\d\d)?)?(?:([ap])\.?(?:m\.?)?)?$/;

/** Reads a time as people type it: `9`, `930`, `9h30`, `09:30`, `9:30 pm`. Null if it is none. */
export function parseTime(typed: string): LocalTime | null {
  const match = TYPED_TIME.exec(typed.toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, hours, minutes = '00', half] = match;
  let hour = Number(hours);
  if (half) {
    if (hour < 1 || hour > 12) return null;
    hour = (hour % 12) + (half === 'p' ? 12 : 0);
  }
  if (hour === 24 && minutes === '00') hour = 0;
  if (hour > 23 || Number(minutes) > 59) return null;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
