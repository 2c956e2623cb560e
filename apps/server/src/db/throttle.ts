import { hash } from 'node:crypto';
import { addMinutes, type Instant } from '@timesheet/core/time/instants';
import { sql } from 'kysely';
import type { Db } from './transaction';

/** At most `max` within a window that opens with the first. */
export interface Limit {
  key: string;
  max: number;
  windowMin: number;
}

export interface Counters {
  db: Db;
  now: Instant;
}

const keyOf = ({ key }: Limit): string => hash('sha256', key);

/** Takes `amount` from the allowance in one step, or takes nothing and answers false. */
export async function spend({ db, now }: Counters, limit: Limit, amount = 1): Promise<boolean> {
  if (amount > limit.max) return false;
  const isOpen = sql`throttles.expires_at > ${now}`;
  const spent = sql<number>`excluded.spent + CASE WHEN ${isOpen} THEN throttles.spent ELSE 0 END`;
  const expiresAt = sql<Instant>`CASE WHEN ${isOpen} THEN throttles.expires_at ELSE excluded.expires_at END`;
  const counter = await db
    .insertInto('throttles')
    .values({ key: keyOf(limit), spent: amount, expiresAt: addMinutes(now, limit.windowMin) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ spent, expiresAt }).where(spent, '<=', limit.max),
    )
    .returning('key')
    .executeTakeFirst();
  return counter !== undefined;
}

export async function refund({ db }: Counters, limit: Limit): Promise<void> {
  await db
    .updateTable('throttles')
    .set({ spent: sql`greatest(spent - 1, 0)` })
    .where('key', '=', keyOf(limit))
    .execute();
}

export async function isUsedUp({ db, now }: Counters, limit: Limit): Promise<boolean> {
  const counter = await db
    .selectFrom('throttles')
    .select('spent')
    .where('key', '=', keyOf(limit))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return (counter?.spent ?? 0) >= limit.max;
}
