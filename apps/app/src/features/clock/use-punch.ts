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
  const [phase, setPhase] = useState<'ready' | 'saving' | 'saved'>('ready');
  const [fixesAwaited, setFixesAwaited] = useState(0);
  const [error, setError] = useState<unknown>(null);
  // Two taps can come before the next render.
  const isSaving = useRef(false);

  useEffect(() => {
    if (phase !== 'saved') return undefined;
    const timer = setTimeout(() => setPhase('ready'), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [phase]);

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
    setPhase('saving');
    const isSaved = await save(requests, at).then(
      () => true,
      (failure: unknown) => {
        setError(failure);
        return false;
      },
    );
    isSaving.current = false;
    haptics.signal(isSaved ? 'success' : 'failure');
    setPhase(isSaved ? 'saved' : 'ready');
    return isSaved;
  };

  return { save, tap, error, isGuarded: phase !== 'ready', isLocating: fixesAwaited > 0 };
}
