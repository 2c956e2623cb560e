import {
  MAX_PREMIUM_ENTRIES,
  type Premiums,
  type ReportFilter,
} from '@timesheet/core/api/dashboard';
import { ApiError } from '@timesheet/core/api/error';
import { overtimeMinutes } from '@timesheet/core/labour/categories';
import { sumMoney } from '@timesheet/core/money/amounts';
import { payCounter } from '@timesheet/core/payroll/pay-lines';
import { covers } from '@timesheet/core/time/dates';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';
import { entryFilter } from '../entries/scope';
import { readPeopleInBatches } from '../labour/people-batches';
import { isCounted, WORKER_COLUMNS, workReader } from '../labour/read-work';
import { siteScope } from '../sites/scope';

const placeOf = ({ siteId, missionId }: { siteId: string; missionId: string | null }): string =>
  siteId + (missionId ?? '');

/** What the filtered entries earn on top of their base cost, counted among all of each person's hours. */
export async function readPremiums(ctx: Context, filter: ReportFilter): Promise<Premiums> {
  const { db, actor, company } = ctx;
  const groups = await db
    .selectFrom('timeEntries')
    .select(['userId', 'siteId', 'missionId', sql<number>`count(*)`.as('count')])
    .where(siteScope(actor, 'siteId'))
    .where(entryFilter({ ...filter, status: 'counted' }))
    .groupBy(['userId', 'siteId', 'missionId'])
    .execute();
  if (groups.reduce((sum, { count }) => sum + count, 0) > MAX_PREMIUM_ENTRIES)
    throw new ApiError('range_too_long');

  const places = new Set(groups.map(placeOf));
  const people = await db
    .selectFrom('users')
    .select(WORKER_COLUMNS)
    .where(
      isAnyOf(
        'id',
        groups.map(({ userId }) => userId),
      ),
    )
    .execute();
  const reader = await workReader(ctx);
  const total = { premiumCost: sumMoney([], company.currency), overtimeMin: 0 };
  const batches = readPeopleInBatches(people, filter, (batch) => reader.read(batch, filter));
  for await (const works of batches) {
    const pay = works.flatMap(({ entries, absences, termsOn }) => {
      const counted = entries.filter(isCounted);
      const asked = counted.filter(
        (entry) => covers(filter, entry.workDate) && places.has(placeOf(entry)),
      );
      return asked.map(payCounter(counted, absences, termsOn));
    });
    total.premiumCost = sumMoney(
      [total, ...pay].map(({ premiumCost }) => premiumCost),
      company.currency,
    );
    for (const { minutes } of pay) total.overtimeMin += overtimeMinutes(minutes);
  }
  return total;
}
