import { setImmediate } from 'node:timers/promises';
import type { PayPeriod } from '@timesheet/core/api/pay-periods';
import { byId, groupBy } from '@timesheet/core/lists';
import type { PayFigures, PaySheet } from '@timesheet/core/payroll/pay-sheet';
import { datesOf } from '@timesheet/core/payroll/periods';
import { ROLES } from '@timesheet/core/roles';
import { sql } from 'kysely';
import { recordEvents } from '../../db/events';
import { isAnyOf } from '../../db/expressions';
import { lockDates } from '../../db/locks';
import type { Context } from '../../http/context';
import { entryFilter } from '../entries/scope';
import { repriceEntries } from '../rates/reprice-entries';
import { carryEntries } from './carry-entries';
import {
  prepareSheetBatches,
  selectPayees,
  startDraft,
  type Draft,
  type Payee,
} from './draft-sheets';
import { freezeSheets } from './frozen-sheets';
import { reportProgress } from './lock-progress';
import { getPeriod, takePeriod } from './periods';
import { totalsOf } from './read-sheets';

/**
 * The period's own entries are paid by locking their dates. Carried ones lie on dates that the lock
 * does not hold, so they are stamped before they are read: a stamped entry cannot change.
 */
async function stampCarried({ db, period }: Draft, people: Payee[]): Promise<void> {
  for (const [since, group] of groupBy(people, (person) => person.since)) {
    const userIds = group.map(({ id }) => id);
    await db
      .updateTable('timeEntries')
      .set({ paidPeriodId: period.id })
      .where(isAnyOf('userId', userIds))
      .where(sql<boolean>`carried AND work_date BETWEEN ${since} AND ${period.end}`)
      .where('status', '=', 'validated')
      .where('paidPeriodId', 'is', null)
      .execute();
  }
}

/** The database stores one batch while the next is being counted. */
async function payPeople(draft: Draft, people: Payee[]): Promise<PayFigures[]> {
  const { db, period } = draft;
  const payees = byId(people);
  const freeze = (sheets: PaySheet[]): Promise<void> =>
    freezeSheets(
      db,
      period.id,
      sheets.map((sheet) => ({ ...sheet, labourTerms: payees.get(sheet.userId)?.labourTerms })),
    );

  const figures: PayFigures[] = [];
  let counted: PaySheet[] = [];
  for await (const countSheets of prepareSheetBatches(draft, people)) {
    [, counted] = await Promise.all([freeze(counted), setImmediate().then(countSheets)]);
    figures.push(...counted.map((sheet) => sheet.figures));
    await reportProgress(db, period.id, (100 * figures.length) / people.length);
  }
  await freeze(counted);
  return figures;
}

async function announceLock(
  ctx: Context,
  { id, start, end }: PayPeriod,
  type: 'period.locked' | 'period.unlocked',
): Promise<PayPeriod> {
  await recordEvents(ctx, [{ change: { type, start, end } }]);
  const sites = await ctx.db.selectFrom('sites').select('id').execute();
  ctx.announce('payPeriods');
  ctx.announce('entries', { roles: ROLES, siteIds: sites.map((site) => site.id) });
  return getPeriod(ctx.db, id);
}

/** Locking a locked period changes nothing, so a request whose answer was lost can be repeated. */
export async function lockPeriod(
  ctx: Context,
  id: string,
  { carry }: { carry: boolean },
): Promise<PayPeriod> {
  const { db } = ctx;
  const period = await takePeriod(db, id);
  if (period.locked) return period;
  await reportProgress(db, id, 0);
  await lockDates(db, datesOf(period));

  const draft = await startDraft(ctx, period, 'stamped');
  const people = await selectPayees(db, period).execute();
  await stampCarried(draft, people);
  const figures = await payPeople(draft, people);

  await db
    .updateTable('payPeriods')
    .set({
      lockedAt: ctx.now,
      lockedBy: ctx.actor.id,
      lockNumber: sql`(SELECT coalesce(max(lock_number), 0) + 1 FROM pay_periods)`,
      rulebook: draft.reader.rulebook,
      totals: totalsOf(figures, ctx.company.currency),
    })
    .where('id', '=', id)
    .execute();
  if (carry) await carryEntries(ctx, datesOf(period));
  return announceLock(ctx, period, 'period.locked');
}

/** The database refuses this once the export has been downloaded. */
export async function unlockPeriod(ctx: Context, id: string): Promise<PayPeriod> {
  const { db } = ctx;
  const period = await takePeriod(db, id);
  if (!period.locked) return period;
  await lockDates(db, datesOf(period));

  await db
    .updateTable('payPeriods')
    .set({ lockedAt: null, lockedBy: null, lockNumber: null, rulebook: null, totals: null })
    .where('id', '=', id)
    .execute();
  await db.deleteFrom('paySheets').where('periodId', '=', id).execute();
  const carried = db.updateTable('timeEntries').where(sql<boolean>`carried`);
  const unpaid = await carried
    .set({ paidPeriodId: null })
    .where('paidPeriodId', '=', id)
    .returning('id')
    .execute();
  await carried
    .set({ carried: false })
    .where(entryFilter(datesOf(period)))
    .where('paidPeriodId', 'is', null)
    .execute();
  // A rate that was set while these entries were locked has skipped them.
  await repriceEntries(ctx, entryFilter(datesOf(period)));
  await repriceEntries(
    ctx,
    isAnyOf(
      'timeEntries.id',
      unpaid.map((entry) => entry.id),
    ),
  );
  return announceLock(ctx, period, 'period.unlocked');
}
