import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { importRoutes } from '@timesheet/core/api/imports';
import type { ImportKind } from '@timesheet/core/imports/fields';
import writeExcelFile from 'write-excel-file/node';
import type { Member } from './firm';

export const samplePath = (name: string) =>
  fileURLToPath(
    new URL(`../../apps/server/src/features/imports/fixtures/${name}`, import.meta.url),
  );

export const sample = (name: string) => readFileSync(samplePath(name));

export function workbook(sheets: Record<string, unknown[][]>): Promise<Buffer> {
  return writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();
}

/** The two ways in: a script's one request, and the screen's review. */
export function importer({ api }: Pick<Member, 'api'>, kind: ImportKind) {
  const upload = (file: string | Uint8Array, query = {}) =>
    api(importRoutes[kind], { query, body: Buffer.from(file) });
  const review = (file: string | Uint8Array, answers = {}, confirm = false) =>
    api(importRoutes.review, {
      body: { kind, source: { base64: Buffer.from(file).toString('base64') }, answers, confirm },
    });
  return {
    upload,
    review,
    save: (file: string | Uint8Array, answers = {}) => review(file, answers, true),
    errors: async (file: string | Uint8Array, answers = {}) =>
      (await review(file, answers, true)).errors.map(({ row, column, problem }) => [
        row,
        column,
        problem,
      ]),
  };
}
