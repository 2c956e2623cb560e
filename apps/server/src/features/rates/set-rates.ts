import { ApiError } from '@timesheet/core/api/error';
import type { RATE_KINDS } from '@timesheet/core/api/rates';
import { groupBy } from '@timesheet/core/lists';
import type { Money } from '@timesheet/core/money/amounts';
import { addDays, type LocalDate } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { sql } from 'kysely';
import { recordEvents } from '../../db/events';
import { isAnyOf, jsonb } from '../../db/expressions';
import { holdDates, lockPrices } from '../../db/locks';
import type { Context } from '../../http/context';
import { repriceEntries } from './reprice-entries';

/** A cost names a person. A bill rate names a client, and may narrow to a mission or a person. */
interface Subject {
  kind: (typeof RATE_KINDS)[number];
  userId?: string | null;
  clientId?: string | null;
  missionId?: string | null;
}

export interface NewRate extends Subject {
  amount: Money;
  effectiveFrom?: LocalDate;
}

type DatedRate = Required<Subject> & { amount: Money; effectiveFrom: LocalDate | null };

const keyOf = ({ kind, userId, clientId, missionId }: Subject): string =>
  [kind, userId, clientId, missionId].join();

const idsOf = (subjects: Subject[], field: 'userId' | 'clientId'): string[] =>
  subjects.flatMap((subject) => subject[field] ?? []);

async function firstOpenDate({ db, now, company }: Context): Promise<LocalDate> {
  let date = dateIn(now, company.timeZone);
  while ((await holdDates(db, [date])).has(date)) date = addDays(date, 1);
  return date;
}

/** Dates each rate, and leaves out those that are already in force. */
async function realChanges(ctx: Context, rates: NewRate[]): Promise<DatedRate[]> {
  const known = await ctx.db
    .selectFrom('rates')
    .selectAll()
    .where((eb) =>
      eb.or([
        isAnyOf('userId', idsOf(rates, 'userId')),
        isAnyOf('clientId', idsOf(rates, 'clientId')),
      ]),
    )
    .orderBy('effectiveFrom', (order) => order.desc().nullsLast())
    .execute();
  const histories = groupBy(known, keyOf);
  const defaultDate = await firstOpenDate(ctx);

  return rates.flatMap(({ userId = null, clientId = null, missionId = null, ...rate }) => {
    const subject = { kind: rate.kind, userId, clientId, missionId };
    const date = rate.effectiveFrom ?? defaultDate;
    const history = histories.get(keyOf(subject));
    const inForce = history?.find(({ effectiveFrom }) => (effectiveFrom ?? date) <= date);
    if (inForce?.amount === rate.amount) return [];
    // A mission's or a placed person's first rate is a change from the client's, so it has a date.
    const coversThePast = !history && (rate.kind === 'cost' || !(userId ?? missionId));
    return { ...subject, amount: rate.amount, effectiveFrom: coversThePast ? null : date };
  });
}

async function upsertRates({ db }: Context, rates: DatedRate[]): Promise<void> {
  await db
    .insertInto('rates')
    .columns(['kind', 'userId', 'clientId', 'missionId', 'effectiveFrom', 'amount'])
    .expression(
      sql`SELECT * FROM jsonb_to_recordset(${jsonb(rates)}) AS (
        kind text, "userId" uuid, "clientId" uuid, "missionId" uuid, "effectiveFrom" date, amount numeric)`,
    )
    .onConflict((conflict) =>
      conflict.constraint('one_rate_a_day').doUpdateSet({ amount: sql`excluded.amount` }),
    )
    .execute();
}

/** The company's punches wait for this, so it reads only the entries that `changes` can affect. */
async function repriceAffectedEntries(ctx: Context, changes: DatedRate[]): Promise<void> {
  const userIds = idsOf(changes, 'userId');
  // The subquery hides the number of ids. For 1,000 new users PostgreSQL would scan every entry.
  const isOfUsers = sql`time_entries.user_id = ANY (ARRAY(SELECT unnest(${userIds}::uuid[])))`;
  const clientWideChanges = changes.filter(({ userId }) => !userId);
  const clientIds = idsOf(clientWideChanges, 'clientId');
  const dates = changes.flatMap(({ effectiveFrom }) => effectiveFrom ?? []).sort();
  const coversThePast = dates.length < changes.length;
  const isInRange = coversThePast ? sql`true` : sql`time_entries.work_date >= ${dates[0]}`;
  if (userIds.length > 0) await repriceEntries(ctx, sql`${isOfUsers} AND ${isInRange}`);
  if (clientIds.length > 0)
    await repriceEntries(ctx, sql`${isAnyOf('sites.clientId', clientIds)} AND ${isInRange}`);
}

/** Sets rates from a date, by default today, and reprices the entries that can still change. */
export async function setRates(ctx: Context, rates: NewRate[]): Promise<void> {
  if (rates.length === 0) return;
  const { db } = ctx;
  await lockPrices(db);
  const changes = await realChanges(ctx, rates);
  if (changes.length === 0) return;
  const locked = await holdDates(
    db,
    changes.flatMap(({ effectiveFrom }) => effectiveFrom ?? []),
  );
  if (locked.size > 0) throw new ApiError('period_locked', { field: 'effectiveFrom' });

  await upsertRates(ctx, changes);
  await recordEvents(
    ctx,
    changes.map(({ userId, missionId, ...rate }) => ({
      userId,
      missionId,
      change: { type: 'rate.changed', ...rate },
    })),
  );
  await repriceAffectedEntries(ctx, changes);
  ctx.announce('rates');
}
