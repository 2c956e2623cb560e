import { isDeepStrictEqual } from 'node:util';
import { unique } from '@timesheet/core/lists';
import { priceMinutes, type Money } from '@timesheet/core/money/amounts';
import { OFFICE } from '@timesheet/core/roles';
import { sql, type Expression } from 'kysely';
import { readInBatches } from '../../db/cursor';
import { inBatches, jsonb } from '../../db/expressions';
import type { CompanyContext } from '../../http/context';
import { entryIsLocked } from '../entries/entry-rows';
import { billRateOn, hourlyCostOn } from './rate-on';

interface Rates {
  hourlyCost: Money | null;
  billRate: Money | null;
}

/** A missing rate gives a missing amount, never zero. */
export function priceEntry(
  workedMin: number,
  { hourlyCost, billRate }: Rates,
  currency: string,
): Rates & { cost: Money | null; rebillAmount: Money | null } {
  return {
    hourlyCost,
    billRate,
    cost: hourlyCost && priceMinutes(workedMin, hourlyCost, currency),
    rebillAmount: billRate && priceMinutes(workedMin, billRate, currency),
  };
}

const workDate = sql.ref('timeEntries.workDate');
const userId = sql.ref('timeEntries.userId');
const billedBy = {
  clientId: sql.ref('sites.clientId'),
  missionId: sql.ref('timeEntries.missionId'),
  userId,
};

const billRateUnlessBilled = sql<Money | null>`CASE
  WHEN EXISTS (SELECT FROM billed_entries WHERE entry_id = time_entries.id AND client_id = sites.client_id)
  THEN time_entries.bill_rate ELSE ${billRateOn(workDate, billedBy)} END`;

/**
 * Brings entries in line with the rates and the currency; the caller holds `lockPrices`. A locked
 * entry keeps its prices, except that a missing bill rate is filled in, so that it can be billed.
 */
export async function repriceEntries(
  { db, company, announce }: CompanyContext,
  which: Expression<boolean>,
): Promise<void> {
  const entries = db
    .selectFrom('timeEntries')
    .innerJoin('sites', 'sites.id', 'timeEntries.siteId')
    .select([
      'timeEntries.id',
      'siteId',
      'kind',
      'workedMin',
      'hourlyCost',
      'cost',
      'billRate',
      'rebillAmount',
    ])
    .select([
      entryIsLocked.as('locked'),
      hourlyCostOn(workDate, userId).as('dueCost'),
      billRateUnlessBilled.as('dueBillRate'),
    ])
    .where(which)
    .where(sql<boolean>`(time_entries.bill_rate IS NULL OR NOT ${entryIsLocked})`);

  const repriced = [];
  for await (const batch of readInBatches(db, entries)) {
    for (const { locked, dueCost, dueBillRate, ...entry } of batch) {
      const rates = { hourlyCost: dueCost, billRate: entry.kind === 'work' ? dueBillRate : null };
      const next = { ...entry, ...priceEntry(entry.workedMin, rates, company.currency) };
      if (locked) Object.assign(next, { hourlyCost: entry.hourlyCost, cost: entry.cost });
      if (!isDeepStrictEqual(next, entry)) repriced.push(next);
    }
  }

  for (const batch of inBatches(repriced)) {
    await sql`
      UPDATE time_entries SET (hourly_cost, cost, bill_rate, rebill_amount) =
        (due."hourlyCost", due.cost, due."billRate", due."rebillAmount")
      FROM jsonb_to_recordset(${jsonb(batch)})
        AS due (id uuid, "hourlyCost" numeric, cost numeric, "billRate" numeric, "rebillAmount" numeric)
      WHERE time_entries.id = due.id`.execute(db);
  }
  announce('entries', { roles: OFFICE, siteIds: unique(repriced.map(({ siteId }) => siteId)) });
}
