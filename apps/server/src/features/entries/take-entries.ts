import type { Problem } from '@timesheet/core/problems/catalogue';
import type { LocalDate } from '@timesheet/core/time/dates';
import { isAnyOf } from '../../db/expressions';
import { lockPeople } from '../../db/locks';
import type { Context } from '../../http/context';
import { isLocked, type EntryRow } from './entry-rows';
import { entryScope } from './scope';

/** Reads entries in order to change them: those in the actor's scope, with their people locked. */
export async function takeEntries({ db, actor }: Context, ids: string[]): Promise<EntryRow[]> {
  const entries = db.selectFrom('timeEntries').where(isAnyOf('id', ids)).where(entryScope(actor));
  const people = await entries.select('userId').distinct().execute();
  const userIds = people.map(({ userId }) => userId);
  await lockPeople(db, userIds);
  return entries.selectAll().where(isAnyOf('userId', userIds)).execute();
}

/** What stands in the way of any correction or decision, in the order in which the API promises it. */
export function obstacleTo(
  entry: EntryRow,
  expected: { version: number; statuses: readonly EntryRow['status'][] },
  lockedDates: Set<LocalDate>,
): Problem | null {
  if (isLocked(entry, lockedDates)) return 'period_locked';
  if (entry.version !== expected.version) return 'stale_version';
  return expected.statuses.includes(entry.status) ? null : 'wrong_status';
}
