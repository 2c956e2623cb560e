import { toInstant, type Instant } from '@timesheet/core/time/instants';
import { startTransition, useEffect, useRef, useState } from 'react';
import { locateWithTimeout } from '../../platform/location';
import { usePlatform } from '../../platform/platform';
import { useOutbox } from '../../sync/hooks';
import type { ServerEntries } from './known-entries';
import { punch, type PunchRequest } from './punch';
import { DOUBLE_TAP_GUARD_MS, showPunchConfirmation } from './PunchConfirmation';

export interface Puncher {
  /** For a form, which shows what this throws. */
  save: (requests: PunchRequest[]) => Promise<void>;
  /** For a button: adds the double-tap guard and feedback, and resolves to whether a punch was saved. */
  tap: (requests: PunchRequest[], at?: Instant) => Promise<boolean>;
  isGuarded: boolean;
  isLocating: boolean;
  /** Why the last tap failed. */
  error: unknown;
}

/** State that follows a commit is set in a transition, to render in one pass with the new records. */
export function usePunch(server: ServerEntries, readsLocation: boolean): Puncher {
  const { haptics, location, newId } = usePlatform();
  const device = { outbox: useOutbox(), server, newId };
  // A new object for each punch, which restarts the timer below.
  const [guard, setGuard] = useState<object | null>(null);
  const [pendingFixCount, setPendingFixCount] = useState(0);
  const [error, setError] = useState<unknown>(null);
  // Blocks taps until the guard has rendered. As state it would cost a render before the save.
  const isSaving = useRef(false);

  useEffect(() => {
    if (!guard) return undefined;
    isSaving.current = false;
    const timer = setTimeout(() => setGuard(null), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [guard]);

  async function attachPosition(requests: PunchRequest[], at: Instant): Promise<void> {
    startTransition(() => setPendingFixCount((count) => count + 1));
    const position = await locateWithTimeout(location);
    if (position) {
      const action = { type: 'locate', position } as const;
      const locateRequests = requests.map(({ person }) => ({ person, action }));
      // The punch is already committed. If this write fails, it is flagged "no location".
      await punch(device, locateRequests, at).catch(() => []);
    }
    startTransition(() => setPendingFixCount((count) => count - 1));
  }

  /** Resolves to whether any entry changed. */
  async function savePunches(
    requests: PunchRequest[],
    at = toInstant(Date.now()),
  ): Promise<boolean> {
    const changed = await punch(device, requests, at);
    const startsOrEnds = changed.some(({ clockIn, clockOut }) => clockIn === at || clockOut === at);
    startTransition(() => setError(null));
    if (readsLocation && startsOrEnds) void attachPosition(requests, at);
    return changed.length > 0;
  }

  const tap: Puncher['tap'] = async (requests, at) => {
    if (isSaving.current) return false;
    isSaving.current = true;
    try {
      const isSaved = await savePunches(requests, at);
      if (isSaved) {
        showPunchConfirmation();
        haptics.signal('success');
      }
      startTransition(() => setGuard({}));
      return isSaved;
    } catch (saveError) {
      isSaving.current = false;
      setError(saveError);
      haptics.signal('failure');
      return false;
    }
  };

  return {
    async save(requests) {
      await savePunches(requests);
    },
    tap,
    error,
    isGuarded: guard !== null,
    isLocating: pendingFixCount > 0,
  };
}
