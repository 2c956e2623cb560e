import { parseTime } from '../time/parse-time';
import type { LocalTime } from '../time/zones';
import { readSmallNumber } from './read-number';
import { fold, wordsOf } from './text';

export interface TimeRange {
  start: LocalTime;
  end: LocalTime;
}

const DAY_MIN = 24 * 60;
const HALF_DAY_MIN = 12 * 60;
const MAX_LENGTH = 100;

const minutesOf = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** `HH:mm`, for a time of day or a duration. */
export function clockText(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((n) => String(n).padStart(2, '0')).join(':');
}

/** Excel keeps 09:00 as 0.375 of a day, and shows that once the cell has lost its format. */
function readDayFraction(text: string): LocalTime | undefined {
  if (!/^0[.,]\d*[1-9]$/.test(text)) return undefined;
  const minutes = Math.round(Number(text.replace(',', '.')) * DAY_MIN);
  // "0.45" is a quarter to one.
  return text.length > 4 || minutes % 60 === 0 ? clockText(minutes % DAY_MIN) : undefined;
}

export function readTime(text: string): LocalTime | undefined {
  const plain = fold(text)
    .trim()
    .replace(/^(?:12 ?)?(?:noon|midday|midi)$/, '12:00')
    .replace(/^(?:12 ?)?(?:midnight|minuit)$/, '00:00')
    .replace(/(?<=:\d\d:\d\d)\.\d+|(?<=\d[:.]?\d\d) ?(?:h|hrs)$/, '');
  return readDayFraction(plain) ?? parseTime(plain) ?? undefined;
}

const halfDayLater = (time: LocalTime): LocalTime =>
  clockText((minutesOf(time) + HALF_DAY_MIN) % DAY_MIN);

/** "5" or "5:30", but not "05:30", "5h" or "5 pm". */
export const isBareHour = (text: string): boolean => /^(?:[1-9]|1[0-2])(?:[:.]\d\d)?$/.test(text);
const hasHalf = (text: string): boolean => /\d[ap]/.test(text);

function readRange(text: string): TimeRange | undefined {
  const [from = '', to = '', ...rest] = text.split('-');
  const [start, end] = [readTime(from), readTime(to)];
  if (!start || !end || rest.length > 0) return undefined;
  const tooLong = (minutesOf(end) - minutesOf(start) + DAY_MIN - 1) % DAY_MIN >= HALF_DAY_MIN;
  // In "1-5pm" and "9am-5", one end tells the other's half of the day.
  if (tooLong && isBareHour(from) && hasHalf(to)) return { start: halfDayLater(start), end };
  if (tooLong && hasHalf(from) && isBareHour(to)) return { start, end: halfDayLater(end) };
  return { start, end };
}

function splitRanges(text: string): string[] {
  return fold(text.slice(0, MAX_LENGTH + 1))
    .replace(/\b(?:from|de) /g, '')
    .replace(/\s?[-‐‑–—−→]\s?| (?:to|until|a) (?=\w)/g, '-')
    .replace(/(?<=\d) ?h (?=\d\d(?![\dh:]| h))/g, 'h')
    .replace(/(?<=\d) (?=h|[ap]\.?m?\b)/g, '')
    .replace(/^([\d:h]+[:h]\d*) ?\/ ?([\d:h]+)$/, '$1-$2')
    .split(/ (?:and|et) |[\s/,;&+]+/);
}

/** The shifts of one cell, such as "9h-12h / 14h-18h". Undefined unless all of it is understood. */
export function readTimeRanges(text: string): TimeRange[] | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  const ranges = splitRanges(text).map(readRange);
  return ranges.every((range) => range !== undefined) ? ranges : undefined;
}

/** Whether a cell proves that its writer counts hours up to 24. */
export function showsFullDayClock(text: string): boolean {
  return /(?<![\d:.])(?:1[3-9]|2[0-3]|0\d)[:.h-]|-\s?(?:1[3-9]|2[0-3])\b/.test(text);
}

const EARLIEST_USUAL_START = '06:00';

/** For a cell such as "9-5", which could be a day or a night: its likelier meaning. */
export function guessTwelveHourRange(text: string): TimeRange | undefined {
  const [first = '', ...others] = splitRanges(text);
  const range = readRange(first);
  if (!range || ![first, ...others].every((each) => each.split('-').every(isBareHour)))
    return undefined;
  const start = range.start < EARLIEST_USUAL_START ? halfDayLater(range.start) : range.start;
  const later = halfDayLater(range.end);
  return {
    start,
    end: range.end <= start && (later > start || later < range.end) ? later : range.end,
  };
}

type Unit = 'minutes' | 'hours';

/** The unit that a heading such as "Break (min)" gives to its column. */
export function unitOf(heading: string): Unit | undefined {
  const words = wordsOf(heading);
  if (words.some((word) => /^(?:mn|mins?|minutes?)$/.test(word))) return 'minutes';
  return words.some((word) => /^(?:h|hrs?|hours?|heures?)$/.test(word)) ? 'hours' : undefined;
}

/** No break is this short in minutes or this long in hours. */
const SHORTEST_BREAK_MIN = 5;

/** Minutes, from "30", "0:30", "30 min", "1h30" or "0,5 h". `bareUnit` is that of a bare figure. */
export function readDuration(text: string, bareUnit?: Unit): number | undefined {
  const plain = fold(text)
    .replace(/\s/g, '')
    .replace(/hours?|heures?|hrs?/, 'h')
    .replace(/minutes?|mins?|mn|['’]/, 'm');
  const [, hours, minutes] = /^(\d{1,3})[:h]([0-5]\d|\d(?=m))(?::00|m)?$/.exec(plain) ?? [];
  if (hours) return Number(hours) * 60 + Number(minutes);

  const [, digits = '', suffix] = /^([\d.,]+)([hm])?$/.exec(plain) ?? [];
  const figure = readSmallNumber(digits);
  if (figure === undefined) return undefined;
  const unit = bareUnit ?? (figure < SHORTEST_BREAK_MIN ? 'hours' : 'minutes');
  if (suffix ? suffix === 'h' : unit === 'hours') return Math.round(figure * 60);
  return Number.isInteger(figure) ? figure : undefined;
}
