import type { LocalDate } from '@timesheet/core/time/dates';
import { toInstant } from '@timesheet/core/time/instants';
import { dateIn } from '@timesheet/core/time/zones';
import { useSyncExternalStore } from 'react';
import { useSession } from './session';

function everyMinute(listener: () => void): () => void {
  const timer = setInterval(listener, 60_000);
  return () => clearInterval(timer);
}

/** Today in the company's zone. A screen left open follows it past midnight. */
export function useToday(): LocalDate {
  const { timeZone } = useSession().company;
  return useSyncExternalStore(everyMinute, () => dateIn(toInstant(Date.now()), timeZone));
}
