import { ApiError } from '../api/error';
import { columnQuestionId } from '../api/imports';
import { unique } from '../lists';
import type { LocalDate } from '../time/dates';
import { IMPORTED_FIELDS, type Field, type ImportKind } from './fields';
import { matchHeadings, missingFields } from './headings';
import { readDate, readWeekday, splitDateTime } from './read-date';
import type { Reading } from './reading';

export interface Sheet {
  name: string;
  /** Blank rows included, so that positions are the spreadsheet's row numbers. */
  rows: string[][];
}

/** Where a sheet's data starts, and what its columns hold. */
export interface Table extends Sheet {
  /** -1 when the data has no headings. */
  headingIndex: number;
  headings: string[];
  fields: (Field | null)[];
  /** The days of a people-by-days grid; none in a list. */
  dayColumns: number[];
}

export const MAX_TITLE_ROWS = 30;

/** A, B, ... Z, AA. */
export function columnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}

/** A row of a list holds a date or two at most; the headings of a grid hold more, or name a column. */
export function findDayColumns(cells: string[], today: LocalDate): number[] {
  const isDay = (text: string): boolean =>
    Boolean(
      readWeekday(text) ?? Object.values(readDate(splitDateTime(text).date, today)).find(Boolean),
    );
  const days = cells.flatMap((text, index) => (text && isDay(text) ? index : []));
  if (days.length === 0) return days;
  const enough = matchHeadings('shifts', cells).includes('name') ? 1 : 3;
  return unique(days.map((index) => cells[index])).length >= enough ? days : [];
}

const filled = (cells: unknown[]): number => cells.filter(Boolean).length;

function bestOf<Item>(items: Item[], score: (item: Item) => number): Item[] {
  const best = Math.max(...items.map(score));
  return items.filter((item) => score(item) === best);
}

const understood = ({ fields, dayColumns }: Table): number => filled(fields) + dayColumns.length;

function findTable(kind: ImportKind, sheet: Sheet, today: LocalDate): Table | undefined {
  const candidates = sheet.rows.slice(0, MAX_TITLE_ROWS).map((headings, headingIndex) => ({
    ...sheet,
    headingIndex,
    headings,
    fields: matchHeadings(kind, headings),
    dayColumns: kind === 'shifts' ? findDayColumns(headings, today) : [],
  }));
  // A title such as "Staff" is also a heading, but the real headings are more.
  const [list] = bestOf(
    bestOf(candidates, ({ fields }) => filled(fields)),
    ({ headings }) => filled(headings),
  );
  const grid = candidates.find(({ dayColumns }) => dayColumns.length > 0);
  if (!list || filled(list.headings) === 0) return undefined;
  if (grid && !list.fields.includes('date')) return withPeopleColumn(grid);
  if (filled(list.fields) > 0) return list;

  // Nothing is recognised: the widest row is headings in another language, unless it looks like data.
  if (!list.headings.some((text) => /@|\d\d/.test(text))) return list;
  return { ...list, headingIndex: -1, headings: list.headings.map(() => '') };
}

/** A grid's corner is often blank or a title, and "Staff" may stand a row below the days. */
function withPeopleColumn(grid: Table): Table {
  const below = grid.rows[grid.headingIndex + 1] ?? [];
  const belowFields = matchHeadings('shifts', below.slice(0, grid.dayColumns[0]));
  const headings = grid.headings.map((text, index) => (belowFields[index] && below[index]) || text);
  const fields = matchHeadings('shifts', headings);
  if (missingFields('shifts', fields, true).length > 0) {
    const used = fields.findIndex((_, index) =>
      grid.rows.slice(grid.headingIndex).some((row) => row[index]),
    );
    if (!grid.dayColumns.includes(used)) fields[used] ??= 'name';
  }
  return { ...grid, headings, fields };
}

/** The sheet to read, with the columns as matched or as the user has changed them. */
export function chooseTable(
  kind: ImportKind,
  sheets: Sheet[],
  reading: Reading,
  today: LocalDate,
): Table {
  const tables = sheets.flatMap((sheet) => findTable(kind, sheet, today) ?? []);
  const usable = (each: Table): boolean =>
    missingFields(kind, each.fields, each.dayColumns.length > 0).length === 0;
  const [likeliest, rival] = bestOf(tables, (each) => (usable(each) ? understood(each) : 0));
  if (!likeliest) throw new ApiError('import_empty');

  const name =
    tables.length > 1 &&
    reading.ask(
      { row: 1, column: '', text: tables.map((each) => each.name).join(', ') },
      {
        kind: 'sheet',
        options: tables.map((each) => ({ value: each.name.trim(), label: each.name })),
        assumed: rival ? undefined : likeliest.name.trim(),
      },
    );
  const table = tables.find((each) => each.name.trim() === name) ?? likeliest;

  const chosen = table.fields.map((_, index) => reading.answers[columnQuestionId(index)]);
  const fields = table.fields.map((matched, index) => {
    if (chosen[index])
      return IMPORTED_FIELDS[kind].find((field) => field === chosen[index]) ?? null;
    return matched && !chosen.includes(matched) ? matched : null;
  });
  return { ...table, fields };
}
