import { addDays, daysBetween, isLocalDate, weekdayOf, type LocalDate } from '../time/dates';
import { fold } from './text';

export const DATE_ORDERS = ['day', 'month'] as const;
type DateOrder = (typeof DATE_ORDERS)[number];
type DateReadings = Partial<Record<DateOrder, LocalDate>>;

// prettier-ignore
const MONTHS = [
  ['january', 'janvier'], ['february', 'fevrier'], ['march', 'mars'], ['april', 'avril'],
  ['may', 'mai'], ['june', 'juin'], ['july', 'juillet'], ['august', 'aout'],
  ['september', 'septembre'], ['october', 'octobre'], ['november', 'novembre'],
  ['december', 'decembre'],
];
// prettier-ignore
const WEEKDAYS = [
  ['monday', 'lundi'], ['tuesday', 'mardi'], ['wednesday', 'mercredi', 'weds'],
  ['thursday', 'jeudi'], ['friday', 'vendredi'], ['saturday', 'samedi'], ['sunday', 'dimanche'],
];

const EXCEL_DAY_ZERO = '1899-12-30';
/** Excel's day numbers from 2009 to 2064, which is how a date looks once it has lost its format. */
const EXCEL_DAY = /^[45]\d{4}$/;
const MAX_LENGTH = 60;

/** From 1; 0 for a word that starts none of the names, or several ("jui"). */
function numberOf(word: string, names: string[][]): number {
  if (word.length < 3) return 0;
  const found = names.filter((spellings) => spellings.some((name) => name.startsWith(word)));
  return found.length === 1 ? names.findIndex((spellings) => spellings === found[0]) + 1 : 0;
}

/** "Mon", "lundi" or "Tue 26", which say nothing of the month. Monday is 1. */
export function readWeekday(text: string): { weekday: number; dayOfMonth?: number } | undefined {
  const [, word = '', day] =
    /^([a-z]+)\.?\s?(?:(\d\d?)(?:st|nd|rd|th|er)?)?$/.exec(fold(text)) ?? [];
  const weekday = numberOf(word, WEEKDAYS);
  return weekday ? { weekday, dayOfMonth: day ? Number(day) : undefined } : undefined;
}

const TIME_AFTER_DATE =
  /^(.*\d.*?)(?:,? (?:at |à )?|T)(\d\d?(?:[:h]\d\d(?::\d\d)?|h|(?= ?[ap]))(?:\.\d+)?(?: ?[ap]\.?m\.?)?) ?(Z|UTC|[+-]\d\d:?\d\d)?$/i;

/** Parts a cell such as "11/01/2027 09:00". One that is not both comes back whole, as `date`. */
export function splitDateTime(text: string): { date: string; time?: string; offset?: string } {
  if (text.length > MAX_LENGTH) return { date: text };
  const [day = '', fraction] = text.split(/[.,]/);
  if (EXCEL_DAY.test(day) && fraction) return { date: day, time: `0.${fraction}` };
  const [, date = text, time, offset] = TIME_AFTER_DATE.exec(text) ?? [];
  return { date, time, offset: offset?.replace(/utc|z/i, 'Z') };
}

function toDate(
  [day, month, year]: (string | undefined)[],
  weekday: number,
  near: LocalDate,
): LocalDate | undefined {
  const nearYear = Number(near.slice(0, 4));
  const years = year
    ? [year.length === 2 ? `20${year}` : year]
    : [nearYear - 1, nearYear, nearYear + 1];
  const distance = (date: LocalDate): number => Math.abs(daysBetween(near, date));
  return years
    .map((each) => `${each}-${day && month?.padStart(2, '0')}-${day?.padStart(2, '0')}`)
    .filter((date) => isLocalDate(date) && (!weekday || weekdayOf(date) === weekday))
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** The parts as day, month and year, for each order of writing them. */
function arrange(parts: string[]): Partial<Record<DateOrder, (string | undefined)[]>> {
  const numbers = parts.filter((part) => /^\d/.test(part));
  const [first, second, third] = numbers;
  const [monthName, ...otherWords] = parts.filter((part) => !numbers.includes(part));
  const yearFirst = first?.length === 4;
  if (parts.length < 2 || parts.length > 3 || otherWords.length > 0) return {};
  if (!monthName && !yearFirst) return { day: numbers, month: [second, first, third] };

  const month = monthName && String(numberOf(monthName, MONTHS));
  let sure = [third, second, first];
  if (month) sure = yearFirst ? [second, month, first] : [first, month, second];
  return { day: sure, month: sure };
}

/**
 * The date that a text means with the day first and with the month first: "01/02/2027" has two
 * readings. A weekday must agree with the date. A missing year is the one closest to `near`.
 */
export function readDate(text: string, near: LocalDate): DateReadings {
  if (EXCEL_DAY.test(text)) {
    const date = addDays(EXCEL_DAY_ZERO, Number(text));
    return { day: date, month: date };
  }
  // "9-17" and "9.30" are times.
  if (text.length > MAX_LENGTH || /^\d+ ?[^\d/] ?\d+$|:/.test(text)) return {};
  const parts: string[] =
    fold(text)
      .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1 $2 $3')
      .replace(/(?<=\d)(?:st|nd|rd|th|er)\b|\b(?:of|the|le)\b/g, '')
      .match(/\d+|\p{L}+/gu) ?? [];

  const words = parts.filter((part) => /^\D/.test(part));
  // "Mar" is March in "Mar 2", and Tuesday in "mar. 2 févr." and "mar. 02/02".
  const monthIsElsewhere = words.length > 1 || /\d[/.]\d/.test(text);
  const dayName = words.find(
    (word) => numberOf(word, WEEKDAYS) && (word !== 'mar' || monthIsElsewhere),
  );
  if (dayName) parts.splice(parts.indexOf(dayName), 1);

  const weekday = numberOf(dayName ?? '', WEEKDAYS);
  const { day, month } = arrange(parts);
  return { day: day && toDate(day, weekday, near), month: month && toDate(month, weekday, near) };
}
