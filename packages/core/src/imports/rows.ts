import type { ImportKind } from './fields';
import { missingFields } from './headings';
import type { Cell, Reading, Row } from './reading';
import { columnLetter, type Table } from './table';
import { fold } from './text';

const TOTAL =
  /^(?:(?:grand|sub|sous|daily|weekly)[ -]?)?(?:totals?|totaux|sum|somme|average|moyenne|headcount|effectif)(?: (?:general|hours|heures|des heures|staff|cost|jour|semaine))?\s?(?:[:(].*)?$/;
const FIGURE = /^\D{0,4}\d[\d\s.,:h]*[^\s@]{0,12}$/;
const NOTE =
  /^(?:[#*]|\/\/|(?:exported|generated|printed|updated|last updated|end of|exporte|genere|edite|imprime|mis a jour) |page \d|\d+ (?:rows?|records?|people|employees?|lignes?|personnes?|salaries?)\b|\(\d+ )|\p{L} ?:|^[^\p{L}\p{N}]+$/u;
const FORMULA_ERROR = /^#(?:[A-Z/0]+[!?]|#{2,})$/;

/** A total, a note, or the headings again. A client or a site may well be called "Total". */
function isAside(cells: string[], { headings, dayColumns }: Table, maySum: boolean): boolean {
  const [first = '', ...others] = cells.filter(Boolean);
  // In a grid, the same headings start another week or another site.
  if (cells.every((text, index) => text === (headings[index] ?? '')))
    return dayColumns.length === 0;
  if (others.length === 0 && headings.length > 1 && NOTE.test(fold(first))) return true;
  return maySum && TOTAL.test(fold(first)) && others.every((text) => FIGURE.test(text));
}

export function cellAt({ rows, headings }: Table, row: number, index: number): Cell {
  return {
    row,
    column: headings[index] || columnLetter(index),
    text: rows[row - 1]?.[index] ?? '',
  };
}

/** The rows of data under the headings, and the numbers of the rows that are not data. */
export function readRows(
  kind: ImportKind,
  table: Table,
  reading: Reading,
): { rows: Row[]; skippedRows: number[] } {
  const { headings, fields, headingIndex, dayColumns } = table;
  const lines = table.rows
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(({ cells }, index) => index > headingIndex && cells.some(Boolean));
  const someFit = lines.some(({ cells }) => cells.length === headings.length);
  const totalsAnywhere = kind === 'people' || kind === 'shifts';
  const isMatchedList = dayColumns.length === 0 && missingFields(kind, fields, false).length === 0;

  const rows: Row[] = [];
  const skippedRows: number[] = [];
  for (const line of lines) {
    const { number, cells } = line;
    // Such as a row number, or a formula filled down past the last record.
    const hasOnlyUnusedCells = isMatchedList && !cells.some((text, index) => text && fields[index]);
    if (hasOnlyUnusedCells || isAside(cells, table, totalsAnywhere || line === lines.at(-1))) {
      skippedRows.push(number);
      continue;
    }
    // An unquoted "18,50" between commas would otherwise pass as 18.
    const spill = cells.slice(headings.length);
    if (spill.some(Boolean) || (spill.length > 0 && someFit)) {
      reading.refuse(cellAt(table, number, headings.length), 'import_too_many_cells');
    }
    const row: Row = { number };
    for (const [index, field] of fields.entries()) {
      if (!field) continue;
      const cell = cellAt(table, number, index);
      if (FORMULA_ERROR.test(cell.text)) reading.refuse(cell, 'import_formula_error');
      row[field] = cell;
    }
    rows.push(row);
  }
  return { rows, skippedRows };
}
