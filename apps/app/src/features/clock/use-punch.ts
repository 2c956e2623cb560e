import { toInstant, type Instant } from '@timesheet/core/time/instants';
import { useEffect, useRef, useState } from 'react';
import { FIX_DEADLINE_MS } from '../../platform/location';
import { usePlatform } from '../../platform/platform';
import { useOutbox } from '../../sync/hooks';
import type { ServerEntries } from './known-entries';
import { punch, type PunchRequest } from './punch';

/** Clock out appears where Clock in was, so a second tap this soon is a slip. */
const DOUBLE_TAP_GUARD_MS = 1200;

export interface Puncher {
  /** For a form, which shows what this throws. */
  save: (requests: PunchRequest[], at?: Instant) => Promise<void>;
  /** For a button: guarded against a double tap, felt in the hand, and false when it failed. */
  tap: (requests: PunchRequest[], at?: Instant) => Promise<boolean>;
  isGuarded: boolean;
  isLocating: boolean;
  /** Why the last tap failed. */
  error: unknown;
}

export function usePunch(server: ServerEntries, readsLocation: boolean): Puncher {
  const { haptics, location, newId } = usePlatform();
  const device = { outbox: useOutbox(), server, newId };
  // A new object at each punch, so that its guard starts afresh.
  const [guard, setGuard] = useState<object | null>(null);
  const [fixesAwaited, setFixesAwaited] = useState(0);
  const [error, setError] = useState<unknown>(null);
  // Holds off taps until the guard is drawn. As state it would cost a render before the save.
  const isSaving = useRef(false);

  useEffect(() => {
    if (!guard) return undefined;
    isSaving.current = false;
    const timer = setTimeout(() => setGuard(null), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [guard]);

  async function attachPosition(requests: PunchRequest[], at: Instant): Promise<void> {
    const askedAtMs = Date.now();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tooLate = new Promise<null>(
      (resolve) => (timer = setTimeout(() => resolve(null), FIX_DEADLINE_MS)),
    );
    setFixesAwaited((count) => count + 1);
    const position = await Promise.race([location.locate(), tooLate]);
    clearTimeout(timer);
    // A phone put in a pocket stops its timers, and may answer an hour later from somewhere else.
    if (position && Date.now() - askedAtMs <= FIX_DEADLINE_MS) {
      const action = { type: 'locate', position } as const;
      // The punch is already saved. If its position cannot be, it shows as "no location".
      await punch(
        device,
        requests.map(({ person }) => ({ person, action })),
        at,
      ).catch(() => []);
    }
    setFixesAwaited((count) => count - 1);
  }

  const save: Puncher['save'] = async (requests, at = toInstant(Date.now())) => {
    const changed = await punch(device, requests, at);
    const startsOrEnds = changed.some(({ clockIn, clockOut }) => clockIn === at || clockOut === at);
    setError(null);
    if (readsLocation && startsOrEnds) void attachPosition(requests, at);
  };

  const tap: Puncher['tap'] = async (requests, at) => {
    if (isSaving.current) return false;
    isSaving.current = true;
    const isSaved = await save(requests, at).then(
      () => true,
      (failure: unknown) => {
        setError(failure);
        return false;
      },
    );
    haptics.signal(isSaved ? 'success' : 'failure');
    if (isSaved) setGuard({});
    else isSaving.current = false;
    return isSaved;
  };

  return { save, tap, error, isGuarded: guard !== null, isLocating: fixesAwaited > 0 };
}
