// A locked period is read from its frozen sheets; an open one is worked out as it is read.
import { notFound } from '@timesheet/core/api/error';
import type { Page, PageRequest } from '@timesheet/core/api/paging';
import type { PayPeriod, PeriodTotals } from '@timesheet/core/api/pay-periods';
import {
  sumFigures,
  type PayFigures,
  type PaySheet,
  type PaySummary,
} from '@timesheet/core/payroll/pay-sheet';
import { datesOf } from '@timesheet/core/payroll/periods';
import { inBatches, matches } from '../../db/expressions';
import { byName, paginate, type SortKey } from '../../db/paginate';
import { peoplePerBatch } from '../labour/read-work';
import type { Books } from '../labour/rulebook';
import { draftSheets, selectPayees, startDraft, type Draft } from './draft-sheets';
import { selectSheets, selectSummaries } from './frozen-sheets';

const BY_FROZEN_NAME: SortKey<{ sortName: string; userId: string }>[] = [
  ['sortName', 'sortName', 'text'],
  ['userId', 'userId', 'id'],
];

export const hasLines = ({ lines }: PaySheet): boolean => lines.length > 0;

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

/** Everyone's sheet, by name, a batch at a time. */
export async function* allSheets(
  ctx: Books,
  period: PayPeriod,
  pays: Draft['pays'],
): AsyncGenerator<PaySheet[]> {
  if (period.locked) {
    let cursor: string | undefined;
    do {
      const page = await paginate(selectSheets(ctx.db, period.id), BY_FROZEN_NAME, {
        cursor,
        limit: peoplePerBatch(datesOf(period)),
      });
      yield page.items;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return;
  }
  const draft = await startDraft(ctx, period, pays);
  const people = await selectPayees(ctx.db, period).orderBy('sortName').orderBy('id').execute();
  for (const batch of inBatches(people, peoplePerBatch(datesOf(period)))) {
    yield (await draftSheets(draft, batch)).filter(hasLines);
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
  for await (const sheets of allSheets(ctx, period, pays))
    figures.push(...sheets.map((sheet) => sheet.figures));
  return totalsOf(figures, ctx.company.currency);
}
