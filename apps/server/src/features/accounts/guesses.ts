import { ApiError } from '@timesheet/core/api/error';
import { toInstant } from '@timesheet/core/time/instants';
import { refund, spend, type Counters, type Limit } from '../../db/throttle';
import type { Services } from '../../http/context';

/** Counts in a transaction of its own, so that the count outlives the refusal of the request. */
export function withCounters<Result>(
  services: Services,
  work: (counters: Counters) => Promise<Result>,
): Promise<Result> {
  return services.database.acrossCompanies((db) => work({ db, now: toInstant(services.now()) }));
}

export const wrongGuesses = (key: string, max = 10): Limit => ({ key, max, windowMin: 15 });

/**
 * Checks a secret under limits that only wrong guesses use up. A guess is paid for first and
 * refunded when right, so that a thousand sent at once get no more tries than ten in a row.
 */
export async function guess(
  services: Services,
  limits: Limit[],
  isRight: () => Promise<boolean>,
): Promise<boolean> {
  await withCounters(services, async (counters) => {
    for (const limit of limits) {
      if (!(await spend(counters, limit))) throw new ApiError('rate_limited');
    }
  });
  if (!(await isRight())) return false;
  await withCounters(services, async (counters) => {
    for (const limit of limits) await refund(counters, limit);
  });
  return true;
}
