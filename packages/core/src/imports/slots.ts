import { ANSWERS } from '../api/imports';
import type { LocalDate } from '../time/dates';
import { dateReader } from './conventions';
import { splitDateTime } from './read-date';
import {
  guessTwelveHourRange,
  isBareHour,
  readDuration,
  readTime,
  readTimeRanges,
  showsFullDayClock,
  unitOf,
  type TimeRange,
} from './read-time';
import { cellOf, type Cell, type Reading, type Row } from './reading';
import { fold } from './text';
import { readRotaWord } from './words';

interface Hours extends TimeRange {
  breakMin?: number;
}

/** A shift as a list or a grid gives it: in wall-clock time, with names still to be looked up. */
export interface Slot extends Hours {
  row: Row;
  date: LocalDate;
  endDate?: LocalDate;
  /** Given when the file's times are not the site's own. */
  offsets?: { start: string; end: string };
  /** What is written above the shift's table, which may name its site. */
  title: string;
}

/** Times as a cell or an answer gives them, perhaps with a break: "9:00-17:00 (30 min)". */
export function readHours(text: string): Hours[] | undefined {
  const [, times = text, pause] =
    /^([^(]*)\((?:pause |break )?([^()]*(?:min|mn|m))(?: break| de pause)?\)$/i.exec(text) ?? [];
  const breakMin = pause === undefined ? undefined : readDuration(pause);
  const ranges = readTimeRanges(times.trim());
  if (pause && (breakMin === undefined || ranges?.length !== 1)) return undefined;
  return ranges?.map((range) => ({ ...range, breakMin }));
}

/** Reads cells that hold times, a day off, or a code of the company's own, which it asks about. */
export function hoursReader(
  reading: Reading,
  rangeTexts: (string | undefined)[],
): (cell: Cell) => Hours[] {
  const countsTo24 = rangeTexts.some((text) => text && showsFullDayClock(text));
  return (cell) => {
    if (!cell.text || readRotaWord(cell.text) === 'dayOff') return [];
    const guess = countsTo24 ? undefined : guessTwelveHourRange(cell.text.replace(/ ?\(.*/, ''));
    const hours = readHours(cell.text);
    if (hours && !guess) return hours;
    const answer = reading.ask(cell, {
      kind: 'code',
      subject: fold(cell.text),
      suggestion:
        guess && hours?.length === 1 && !hours[0]?.breakMin
          ? `${guess.start}-${guess.end}`
          : undefined,
      accepts: (given) => given === ANSWERS.none || readHours(given) !== undefined,
    });
    return readHours(answer ?? '') ?? [];
  };
}

export function readBreak(reading: Reading, { breakMin: cell }: Row): number | undefined {
  return reading.read(
    cell,
    (text) => readDuration(text, unitOf(cell?.column ?? '')),
    'import_bad_break',
  );
}

/** A cell such as "11/01/2027 09:00". */
const ifDated = (cell: Cell | undefined): Cell | undefined =>
  cell && splitDateTime(cell.text).time ? cell : undefined;

/** Joins a start and an end such as "10" and "2", which could be a day shift or a night shift. */
function joinIfAmbiguous({ start, end }: Row): Cell | undefined {
  if (!start?.text || !end?.text || !isBareHour(start.text) || !isBareHour(end.text))
    return undefined;
  const text = `${start.text}-${end.text}`;
  const range = readTimeRanges(text)?.[0];
  return range && range.end < range.start ? { ...start, text } : undefined;
}

/** Returns a function that reads the shifts in one of `rows`. */
export function createListReader(
  rows: Row[],
  title: string,
  reading: Reading,
  near: LocalDate,
): (row: Row) => Slot[] {
  const dateCells = (row: Row): (Cell | undefined)[] => [
    ifDated(row.start) ?? row.date,
    ifDated(row.end) ?? row.endDate,
  ];
  const readDay = dateReader(reading, rows.flatMap(dateCells), near);
  const readTimes = hoursReader(
    reading,
    rows.flatMap(({ times, start, end }) => [
      times?.text,
      start && end && `${start.text}-${end.text}`,
    ]),
  );
  const readClock = (cell: Cell): string | undefined =>
    cell.text
      ? reading.read(cell, (text) => readTime(splitDateTime(text).time ?? text), 'bad_time')
      : reading.refuse(cell, 'required');
  const hoursOf = (row: Row): Hours[] => {
    if (row.times && !row.start?.text && !row.end?.text) return readTimes(row.times);
    if (readRotaWord(row.start?.text ?? '') === 'dayOff' && !readTime(row.end?.text ?? ''))
      return [];
    const ambiguousRange = joinIfAmbiguous(row);
    if (ambiguousRange) return readTimes(ambiguousRange);
    const [start, end] = [readClock(cellOf(row, 'start')), readClock(cellOf(row, 'end'))];
    return start && end ? [{ start, end }] : [];
  };

  return (row) => {
    const [dateCell, endDateCell] = dateCells(row);
    const hours = hoursOf(row);
    if (hours.length > 0 && !dateCell?.text)
      reading.refuse(dateCell ?? cellOf(row, 'start'), 'import_no_date');
    const [date, endDate, breakMin] = [
      readDay(dateCell),
      readDay(endDateCell),
      readBreak(reading, row),
    ];
    const [start, end = start] = [row.start, row.end].map(
      (cell) => splitDateTime(cell?.text ?? '').offset,
    );
    const offsets = start && end ? { start, end } : undefined;
    if (!date) return [];
    return hours.map((each) => ({
      start: each.start,
      end: each.end,
      breakMin: breakMin ?? each.breakMin,
      row,
      date,
      endDate,
      offsets,
      title,
    }));
  };
}
