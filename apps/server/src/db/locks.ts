/**
 * Advisory locks for entries, held until the transaction ends. To rule out deadlocks, take them
 * before any row lock and in this order: prices, people, dates.
 */
import { datesIn, type DateRange, type LocalDate } from '@timesheet/core/time/dates';
import { unique } from '@timesheet/core/lists';
import { sql } from 'kysely';
import { prepare } from './prepare';
import type { Db } from './transaction';

const PRICES_KEY = sql`hashtextextended('prices ' || current_company(), 0)`;

const inOrder = (keys: readonly string[]): string[] => unique(keys).sort();

const lockEach = prepare((db, { userIds }: { userIds: string[] }) =>
  db
    .selectFrom(sql`unnest(${userIds}::uuid[])`.as('person'))
    .select([
      sql`pg_advisory_xact_lock_shared(${PRICES_KEY})`.as('prices'),
      sql`pg_advisory_xact_lock(uuid_hash_extended(person, 0))`.as('entries'),
    ]),
);

/** Makes this the only writer of these people's entries, and keeps rates from changing meanwhile. */
export async function lockPeople(db: Db, userIds: readonly string[]): Promise<void> {
  await lockEach(db, { userIds: inOrder(userIds) });
}

/** Waits for the company's entry writers and holds off new ones, so that none uses an old rate. */
export async function lockPrices(db: Db): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(${PRICES_KEY})`.execute(db);
}

const holdEach = prepare((db, { dates }: { dates: LocalDate[] }) =>
  db
    .selectFrom(sql`unnest(${dates}::date[])`.as('day'))
    .select(sql<LocalDate>`day`.as('date'))
    .where(sql<boolean>`hold_date(day)`),
);

/** Keeps these dates from being locked meanwhile, and returns those that already are. */
export async function holdDates(db: Db, dates: readonly LocalDate[]): Promise<Set<LocalDate>> {
  const locked = await holdEach(db, { dates: inOrder(dates) });
  return new Set(locked.map(({ date }) => date));
}

/** For locking or unlocking a pay period: waits for writers on its dates. Other dates go on. */
export async function lockDates(db: Db, range: DateRange): Promise<void> {
  await sql`
    SELECT pg_advisory_xact_lock_shared(${PRICES_KEY}), pg_advisory_xact_lock(date_lock_key(day))
    FROM unnest(${datesIn(range)}::date[]) AS day`.execute(db);
}

/** Lets one transaction at a time do the named job in this company. Take it before the others. */
export async function takeTurn(db: Db, job: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${job} || current_company(), 0))`.execute(
    db,
  );
}
