import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { ApiError } from '@timesheet/core/api/error';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  tooLargeToImport,
  type ImportKind,
} from '@timesheet/core/imports/fields';
import { fieldOf } from '@timesheet/core/imports/headings';
import { MAX_TITLE_ROWS, type Sheet } from '@timesheet/core/imports/table';
import { cleanCell } from '@timesheet/core/imports/text';
import { CsvError, parse } from 'csv-parse/sync';
import { mapInBatches } from '../../event-loop';
import { readWorkbook } from './read-workbook';

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20_000;
/** Room for a blank row after each row. */
const MAX_LINES = 2 * MAX_IMPORT_ROWS + MAX_TITLE_ROWS;

/**
 * The separator that makes sense of most headings; else the one on most lines. Counting characters,
 * as the library would, is misled by decimal commas and addresses.
 */
function separatorOf(kind: ImportKind, text: string): string {
  const lines = text.slice(0, SAMPLE_LENGTH).split(/[\r\n]+/, MAX_TITLE_ROWS);
  const scores = SEPARATORS.map((separator) => {
    const split = lines.map((line) => line.split(separator)).filter((cells) => cells.length > 1);
    const headings = split.map((cells) => cells.filter((cell) => fieldOf(kind, cell)).length);
    return Math.max(1, ...headings) * MAX_TITLE_ROWS + split.length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** CSV, tab-separated text, or cells pasted from a spreadsheet. */
export async function readText(kind: ImportKind, text: string): Promise<Sheet[]> {
  if (text.length > MAX_IMPORT_BYTES) throw tooLargeToImport();
  if (text.includes('\0') || /^\s*(?:%PDF|<[?!a-z])/i.test(text))
    throw new ApiError('import_unreadable');
  let rows: string[][];
  try {
    rows = parse(text, {
      delimiter: separatorOf(kind, text),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      to: MAX_LINES + 1,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError('import_open_quote', { values: { row: Number(error.records) + 1 } });
  }
  if (rows.length > MAX_LINES || rows.some((cells) => cells.length > MAX_IMPORT_COLUMNS))
    throw tooLargeToImport();
  return [{ name: '', rows: await mapInBatches(rows, (cells) => cells.map(cleanCell)) }];
}

export async function readFile(kind: ImportKind, bytes: Uint8Array): Promise<Sheet[]> {
  if (bytes.length > MAX_IMPORT_BYTES) throw tooLargeToImport();
  const isZip = Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
  if (isZip) return readWorkbook(bytes);
  return readText(kind, legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252'));
}
