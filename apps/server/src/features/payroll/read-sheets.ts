// A locked period is read from its frozen sheets; an open one is worked out as it is read.
import { notFound } from '@timesheet/core/api/error';
import type { Page, PageRequest } from '@timesheet/core/api/paging';
import type { PayPeriod, PeriodTotals } from '@timesheet/core/api/pay-periods';
import {
  isAdjustment,
  sumFigures,
  type PayFigures,
  type PayLine,
  type PaySheet,
  type PaySummary,
} from '@timesheet/core/payroll/pay-sheet';
import { sql } from 'kysely';
import { readInBatches } from '../../db/cursor';
import { matches } from '../../db/expressions';
import { byName, paginate, type SortKey } from '../../db/paginate';
import type { Books } from '../labour/rulebook';
import {
  draftSheets,
  prepareSheetBatches,
  selectPayees,
  startDraft,
  type Draft,
} from './draft-sheets';
import { selectSheets, selectSummaries } from './frozen-sheets';

const BY_FROZEN_NAME: SortKey<{ sortName: string; userId: string }>[] = [
  ['sortName', 'sortName', 'text'],
  ['userId', 'userId', 'id'],
];

const FROZEN_SHEETS_PER_BATCH = 25;

export async function listSummaries(
  ctx: Books,
  period: PayPeriod,
  query: PageRequest & { search?: string },
): Promise<Page<PaySummary>> {
  const searched = matches('sortName', query.search);
  if (period.locked)
    return paginate(selectSummaries(ctx.db, period.id).where(searched), BY_FROZEN_NAME, query);
  const { items, nextCursor } = await paginate(
    selectPayees(ctx.db, period).where(searched),
    byName('users'),
    query,
  );
  return {
    items: await draftSheets(await startDraft(ctx, period, 'submitted'), items),
    nextCursor,
  };
}

export async function getSheet(ctx: Books, period: PayPeriod, userId: string): Promise<PaySheet> {
  if (period.locked) {
    return (
      (await selectSheets(ctx.db, period.id).where('userId', '=', userId).executeTakeFirst()) ??
      notFound()
    );
  }
  const people = await selectPayees(ctx.db, period).where('users.id', '=', userId).execute();
  const [sheet = notFound()] = await draftSheets(
    await startDraft(ctx, period, 'submitted'),
    people,
  );
  return sheet;
}

async function* readDraftSheets(
  ctx: Books,
  period: PayPeriod,
  pays: Draft['pays'],
): AsyncGenerator<PaySheet[]> {
  const draft = await startDraft(ctx, period, pays);
  const people = await selectPayees(ctx.db, period).orderBy('sortName').orderBy('id').execute();
  for await (const countSheets of prepareSheetBatches(draft, people)) yield countSheets();
}

/** Everyone's sheet of validated hours, by name, a batch at a time. */
export function readAllSheets(ctx: Books, period: PayPeriod): AsyncGenerator<PaySheet[]> {
  if (!period.locked) return readDraftSheets(ctx, period, 'validated');
  const sheets = selectSheets(ctx.db, period.id).orderBy('sortName').orderBy('userId');
  return readInBatches(ctx.db, sheets, FROZEN_SHEETS_PER_BATCH);
}

/** As `readAllSheets`, without the entry and absence lines that make up most of a sheet's size. */
export async function* readAllSummaries(
  ctx: Books,
  period: PayPeriod,
): AsyncGenerator<(PaySummary & { adjustmentLines: PayLine[] })[]> {
  const frozenSheets = selectSummaries(ctx.db, period.id)
    .select(sql<PayLine[]>`CASE WHEN adjustments > 0 THEN lines ELSE '[]' END`.as('lines'))
    .orderBy('sortName')
    .orderBy('userId');
  const batches = period.locked
    ? readInBatches(ctx.db, frozenSheets)
    : readDraftSheets(ctx, period, 'validated');
  for await (const sheets of batches) {
    yield sheets.map(({ lines, ...summary }) => ({
      adjustmentLines: lines.filter(isAdjustment),
      ...summary,
    }));
  }
}

export function totalsOf(figures: PayFigures[], currency: string): PeriodTotals {
  return { ...sumFigures(figures, currency), people: figures.length };
}

export async function readTotals(
  ctx: Books,
  period: PayPeriod,
  pays: Draft['pays'],
): Promise<PeriodTotals> {
  if (period.totals) return period.totals;
  const figures: PayFigures[] = [];
  for await (const sheets of readDraftSheets(ctx, period, pays))
    figures.push(...sheets.map((sheet) => sheet.figures));
  return totalsOf(figures, ctx.company.currency);
}
