import { ApiError } from '@timesheet/core/api/error';
import { clockText } from '@timesheet/core/imports/read-time';
import type { Sheet } from '@timesheet/core/imports/table';
import { cleanCell } from '@timesheet/core/imports/text';
import { MINUTE_MS, toInstant } from '@timesheet/core/time/instants';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_CELLS = 5_000_000;
/** Deflate expands a thousandfold at most, so one step cannot pass the limit by much. */
const STEP_BYTES = 8192;

/** Counts the bytes that really come out, since the sizes that an archive declares can be false. */
function unpackXml(bytes: Uint8Array): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let unpackedBytes = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(?:xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isLast) parts.set(file.name, Buffer.concat(chunks));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    unzip.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES) throw new ApiError('import_unpacks_too_large');
  }
  return parts;
}

/** The reader fills a sheet out to its last row and column, so one far cell costs as much as millions. */
function cellCount(xml: string): number {
  let [rows, columns] = [0, 1];
  for (const [, address = '', rest = ''] of xml.matchAll(
    /\sr\s*=\s*["']([^"'<]*)["'](?=([^<>]{0,80}))/g,
  )) {
    const [, letters = '', row] = /^([A-Z]*)(\d+)$/.exec(address) ?? [];
    if (!row) return Infinity;
    rows = Math.max(rows, Number(row));
    // A cell that only has a style takes no room.
    if (rest.endsWith('/')) continue;
    const column = Array.from(letters).reduce(
      (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
      0,
    );
    columns = Math.max(columns, column);
  }
  return rows * columns;
}

function assertModest(parts: Buffer[]): void {
  const sheets = parts.filter((part) => part.includes('sheetData'));
  const cells = sheets.reduce((sum, sheet) => sum + cellCount(sheet.toString()), 0);
  // A workbook can list one large sheet any number of times.
  const listed = parts.flatMap(
    (part) => (part.includes('sheets') && part.toString().match(/[<:]sheet\s/g)) || [],
  );
  const largest = sheets.reduce((most, { length }) => Math.max(most, length), 0);
  const repeats = Math.max(1, listed.length - sheets.length + 1);
  if (cells * repeats > MAX_CELLS || listed.length * largest > 4 * MAX_UNPACKED_BYTES) {
    throw new ApiError('import_unpacks_too_large');
  }
}

/** A time or a duration is kept as a moment just after day zero, which older Macs put in 1904. */
const DAY_ZERO_MS = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];
const LONGEST_DURATION_MIN = 30 * 24 * 60;

function dateText(date: Date): string {
  const epochMs = Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS;
  if (isNaN(epochMs)) return '#####';
  const duration = DAY_ZERO_MS.map((zero) => (epochMs - zero) / MINUTE_MS).find(
    (minutes) => minutes >= 0 && minutes < LONGEST_DURATION_MIN,
  );
  if (duration !== undefined) return clockText(duration);
  return toInstant(epochMs).slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

function cellText(value: unknown): string {
  if (value instanceof Date) return dateText(value);
  // Excel shows 15 digits, which hides the binary noise in 0.1 + 0.2.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (typeof value === 'boolean') return String(value);
  return typeof value === 'string' ? cleanCell(value) : '';
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpackXml(bytes);
    assertModest([...parts.values()]);
    // Packed again, so that the library reads exactly what was measured.
    const sheets = await readExcelFile(zipSync(Object.fromEntries(parts), { level: 0 }));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(cellText)),
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('import_unreadable');
  }
}
