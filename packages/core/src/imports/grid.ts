/** A rota with a row per person and a column per day. Several weeks may stand one below the other. */
import { addDays, isLocalDate, weekdayOf, type LocalDate } from '../time/dates';
import { dateReader } from './conventions';
import { fieldOf } from './headings';
import { readDate, readWeekday } from './read-date';
import { readTime } from './read-time';
import type { Cell, Reading, Row } from './reading';
import { cellAt } from './rows';
import { hoursReader, readBreak, type Slot } from './slots';
import { findDayColumns, type Table } from './table';

interface Block {
  title: string;
  /** The heading of each day, by column. */
  days: Map<number, Cell>;
  rows: Row[];
}

const DATE_IN_TITLE =
  /\d{1,4}[/.-]\d\d?[/.-]\d{1,4}|\d\d?\w{0,2} \p{L}+\.? \d{4}|\p{L}+\.? \d\d?,? \d{4}/u;
const MAX_TITLE_LENGTH = 500;

export function titleOf({ rows, headingIndex, name }: Table): string {
  const above = rows.slice(0, Math.max(headingIndex, 0)).flat();
  return [...above.filter(Boolean), name].join(' ').slice(0, MAX_TITLE_LENGTH);
}

/** A date near which those written without a year fall. */
export function dateInTitle(title: string, otherwise: LocalDate): LocalDate {
  const { day, month } = readDate(DATE_IN_TITLE.exec(title)?.[0] ?? '', otherwise);
  const year = /\b20\d\d\b/.exec(title)?.[0];
  return day ?? month ?? (year && !otherwise.startsWith(year) ? `${year}-07-01` : otherwise);
}

/** A cell that stands alone just above a row, or a blank row further up. */
function titleAbove({ rows }: Table, { number }: Row): string | undefined {
  const [title, ...others] =
    [rows[number - 2], rows[number - 3]].find((cells) => cells?.some(Boolean))?.filter(Boolean) ??
    [];
  return others.length === 0 ? title?.slice(0, MAX_TITLE_LENGTH) : undefined;
}

function toBlocks(table: Table, rows: Row[], near: LocalDate): Block[] {
  const headingsOf = (row: number, columns: number[]): Map<number, Cell> =>
    new Map(columns.map((index) => [index, cellAt(table, row, index)]));
  let block: Block = {
    title: titleOf(table),
    days: headingsOf(table.headingIndex + 1, table.dayColumns),
    rows: [],
  };
  const blocks = [block];

  for (const row of rows) {
    const cells = table.rows[row.number - 1] ?? [];
    const dayColumns = findDayColumns(cells, near);
    const inDays = [...block.days.keys()].map((index) => cells[index] ?? '').filter(Boolean);
    if (dayColumns.length > 0) {
      const days = headingsOf(row.number, dayColumns);
      // Dates with their weekdays underneath are one heading.
      const onlyWeekdays = [...days.values()].every(({ text }) => readWeekday(text));
      if (onlyWeekdays && block.rows.length === 0) continue;
      blocks.push((block = { title: titleAbove(table, row) ?? block.title, days, rows: [] }));
    } else if (
      inDays.some((text) => block.rows.length > 0 || fieldOf('shifts', text) !== 'start')
    ) {
      block.rows.push(row);
    }
  }
  return blocks.filter((each) => each.rows.length > 0);
}

/** Columns headed "Mon", "Tue"... follow on from a first day, which only the user knows for sure. */
function datesOfWeekdays(
  days: Cell[],
  reading: Reading,
  near: LocalDate,
): (LocalDate | undefined)[] {
  const onOrAfter = (date: LocalDate, { text }: Cell): LocalDate =>
    addDays(date, ((readWeekday(text)?.weekday ?? 0) - weekdayOf(date) + 7) % 7);
  const [first] = days;
  let next =
    first &&
    reading.ask(first, {
      kind: 'week',
      subject: String(first.row),
      suggestion: onOrAfter(near, first),
      accepts: isLocalDate,
    });
  return days.map((day, index) => {
    if (!next) return undefined;
    const date = onOrAfter(next, day);
    const { dayOfMonth = Number(date.slice(8)) } = readWeekday(day.text) ?? {};
    if ((index === 0 && date !== next) || dayOfMonth !== Number(date.slice(8))) {
      return (next = reading.refuse(day, 'import_wrong_day', { date: index === 0 ? next : date }));
    }
    next = addDays(date, 1);
    return date;
  });
}

/** A day may span two columns, one for the start and one for the end. */
function dayCell(table: Table, { days }: Block, row: Row, index: number): Cell {
  const [text = '', next = ''] = table.rows[row.number - 1]?.slice(index, index + 2) ?? [];
  const spansTwo =
    !days.has(index + 1) && !table.headings[index + 1] && readTime(text) && readTime(next);
  return {
    row: row.number,
    column: days.get(index)?.text ?? '',
    text: spansTwo ? `${text}-${next}` : text,
  };
}

export function readGrid(table: Table, rows: Row[], reading: Reading, today: LocalDate): Slot[] {
  const near = dateInTitle(titleOf(table), today);
  const blocks = toBlocks(table, rows, near);
  const readDay = dateReader(
    reading,
    blocks.flatMap(({ days }) => [...days.values()]),
    near,
  );

  const entries = blocks.flatMap((block) => {
    const days = [...block.days.values()];
    const dates = days.every(({ text }) => readWeekday(text))
      ? datesOfWeekdays(days, reading, dateInTitle(block.title, near))
      : days.map(readDay);
    return block.rows.flatMap((row) =>
      [...block.days.keys()].flatMap((index, day) => {
        const times = dayCell(table, block, row, index);
        return times.text ? { row: { ...row, times }, date: dates[day], title: block.title } : [];
      }),
    );
  });

  const readTimes = hoursReader(
    reading,
    entries.map(({ row }) => row.times.text),
  );
  return entries.flatMap(({ row, date, title }) =>
    readTimes(row.times).flatMap((hours) =>
      date
        ? { ...hours, breakMin: hours.breakMin ?? readBreak(reading, row), row, date, title }
        : [],
    ),
  );
}
