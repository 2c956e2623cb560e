import { setImmediate } from 'node:timers/promises';
import { daysBetween, type DateRange } from '@timesheet/core/time/dates';
import { inBatches } from '../../db/expressions';

/** Small enough for a batch to be collected young, and to block the event loop only briefly. */
const PERSON_DAYS_PER_BATCH = 2200;
/** The rules engine also reads the rest of a range's first and last weeks. */
const MARGIN_DAYS = 14;

/** Yields the result of `read` for each batch. The database reads one batch ahead of the caller. */
export async function* readPeopleInBatches<Person, Result extends object>(
  people: readonly Person[],
  { from, to }: DateRange,
  read: (batch: Person[]) => Promise<Result>,
): AsyncGenerator<Result> {
  const batchSize = Math.ceil(PERSON_DAYS_PER_BATCH / (daysBetween(from, to) + MARGIN_DAYS));
  let previousResult: Result | undefined;
  for (const batch of inBatches(people, batchSize)) {
    const pendingResult = read(batch);
    // A rejection is thrown by the await below, unless the caller has stopped iterating.
    pendingResult.catch(() => undefined);
    // Lets the queries reach the socket before the caller starts computing.
    await setImmediate();
    if (previousResult) yield previousResult;
    previousResult = await pendingResult;
  }
  if (previousResult) yield previousResult;
}
