import type { CsvOptions } from '@timesheet/core/api/pay-exports';
import {
  categoriesIn,
  inPayOrder,
  NAMED_CATEGORIES,
  overtimeCategoriesOf,
} from '@timesheet/core/labour/categories';
import { paysEntry, type PayLine, type PaySheet } from '@timesheet/core/payroll/pay-sheet';
import { CSV_TYPE, csvFile } from '../../files/csv';
import type { Context } from '../../http/context';
import { streamed, type Download } from '../../http/download';
import type { Books } from '../labour/rulebook';
import { getPeriod, rulebookOf } from '../payroll/periods';
import { readAllSheets, readAllSummaries, readTotals } from '../payroll/read-sheets';
import { detailColumns, ENTRY_COLUMNS, summaryColumns, type LineRow } from './csv-layouts';
import { fileName, startExport } from './start-export';

async function* filterLines(
  batches: AsyncIterable<PaySheet[]>,
  predicate: (line: PayLine) => boolean,
): AsyncGenerator<LineRow[]> {
  for await (const sheets of batches) {
    yield sheets.flatMap((sheet) => sheet.lines.filter(predicate).map((line) => ({ sheet, line })));
  }
}

async function* writeCsv(
  books: Books,
  periodId: string,
  { layout, language }: CsvOptions,
): AsyncGenerator<string> {
  const period = await getPeriod(books.db, periodId);
  if (layout === 'entries') {
    yield* csvFile(ENTRY_COLUMNS, filterLines(readAllSheets(books, period), paysEntry), language);
    return;
  }

  // Every category has its column, used or not, so that a spreadsheet built on one file fits the next.
  const { sets, companyRules, currency } = await rulebookOf(books, period);
  const { minutes } = await readTotals(books, period, 'validated');
  const categories = inPayOrder([
    ...NAMED_CATEGORIES,
    ...overtimeCategoriesOf(sets[companyRules]),
    ...categoriesIn(minutes),
  ]);
  yield* layout === 'detail'
    ? csvFile(
        detailColumns(categories, language, currency),
        filterLines(readAllSheets(books, period), () => true),
        language,
      )
    : csvFile(
        summaryColumns(categories, language, currency),
        readAllSummaries(books, period),
        language,
      );
}

export async function exportCsv(
  ctx: Context,
  periodId: string,
  options: CsvOptions,
): Promise<Download> {
  return {
    name: fileName(await startExport(ctx, periodId), `payroll-${options.layout}`, 'csv'),
    type: CSV_TYPE,
    body: streamed(ctx, (db) => writeCsv({ ...ctx, db }, periodId, options)),
  };
}
