import type { Language } from '@timesheet/core/languages';
import { stringify } from 'csv-stringify/sync';

export const CSV_TYPE = 'text/csv; charset=utf-8';

/** A `figure` is a number or a decimal string. Everything else is `text`, and never runs as a formula. */
export type CsvColumn<Row> =
  | { title: string; text: (row: Row) => string | null | undefined }
  | { title: string; figure: (row: Row) => string | number | null | undefined };

/** What Excel expects in each language. */
const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  fr: { delimiter: ';', decimalMark: ',' },
};

// The library's own escaping would also mangle a negative amount.
const asText = (text: string): string => (/^[=+\-@\t\r＝＋－＠]/.test(text) ? `'${text}` : text);

export function csvLines(rows: string[][], delimiter = ','): string {
  return stringify(rows, { delimiter, record_delimiter: 'windows', quoted_match: /[\r\n]/ });
}

export function csvHeader<Row>(
  columns: readonly CsvColumn<Row>[],
  dialect: Language = 'en',
): string {
  return csvLines([columns.map(({ title }) => asText(title))], DIALECTS[dialect].delimiter);
}

export function csvRows<Row>(
  columns: readonly CsvColumn<Row>[],
  rows: readonly Row[],
  dialect: Language = 'en',
): string {
  const { delimiter, decimalMark } = DIALECTS[dialect];
  const cell = (column: CsvColumn<Row>, row: Row): string =>
    'text' in column
      ? asText(column.text(row) ?? '')
      : String(column.figure(row) ?? '').replace('.', decimalMark);
  return csvLines(
    rows.map((row) => columns.map((column) => cell(column, row))),
    delimiter,
  );
}

/** A file for Excel, a batch of rows at a time. Its byte order mark tells Excel that it is UTF-8. */
export async function* csvFile<Row>(
  columns: readonly CsvColumn<Row>[],
  batches: AsyncIterable<readonly Row[]> | Iterable<readonly Row[]>,
  dialect: Language = 'en',
): AsyncGenerator<string> {
  yield `\uFEFF${csvHeader(columns, dialect)}`;
  for await (const rows of batches) yield csvRows(columns, rows, dialect);
}
