import { ApiError } from '@timesheet/core/api/error';
import { lanePath } from './ledger';
import type { OutboxRecord } from './record';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
const LANES_AT_ONCE = 4;

/** Runs a task later, and returns the way to cancel it. */
export type Schedule = (task: () => void, delayMs: number) => () => void;

interface CourierOptions {
  /** In lane order. */
  pending: () => OutboxRecord[];
  /** Resolves once the server's verdict is on disk. Throws when the record must be tried again. */
  deliver: (record: OutboxRecord) => Promise<void>;
  schedule: Schedule;
}

interface Courier {
  start: () => void;
  stop: () => void;
  /** Sends what is not waiting for a retry. */
  dispatch: () => void;
  /** Ends every wait, and resolves when each lane is empty or has failed again. */
  flush: () => Promise<void>;
}

/**
 * Decides what is sent when. Each lane backs off by itself, so a record that keeps failing holds up
 * only those that must follow it. It never gives up.
 */
export function createCourier({ pending, deliver, schedule }: CourierOptions): Courier {
  const inFlight = new Map<string, Promise<void>>();
  const failures = new Map<string, number>();
  const cancelByWaitingLane = new Map<string, () => void>();
  let running = false;

  function wait(lane: string, error: unknown): () => void {
    // Only signing in mends this, and that flushes.
    if (error instanceof ApiError && error.status === 401) return () => {};
    const failed = failures.get(lane) ?? 0;
    failures.set(lane, failed + 1);
    const resume = (): void => {
      cancelByWaitingLane.delete(lane);
      dispatch();
    };
    return schedule(resume, Math.min(FIRST_RETRY_MS * 2 ** failed, LONGEST_RETRY_MS));
  }

  async function attempt(lane: string, record: OutboxRecord): Promise<void> {
    try {
      await deliver(record);
      failures.delete(lane);
    } catch (error) {
      if (running) cancelByWaitingLane.set(lane, wait(lane, error));
    }
    inFlight.delete(lane);
    dispatch();
  }

  function dispatch(): void {
    if (!running) return;
    for (const record of pending()) {
      if (inFlight.size >= LANES_AT_ONCE) return;
      const lane = lanePath(record);
      if (inFlight.has(lane) || cancelByWaitingLane.has(lane)) continue;
      inFlight.set(lane, attempt(lane, record));
    }
  }

  function endWaits(): void {
    for (const cancel of cancelByWaitingLane.values()) cancel();
    cancelByWaitingLane.clear();
    failures.clear();
  }

  return {
    dispatch,
    start() {
      running = true;
    },
    stop() {
      running = false;
      endWaits();
    },
    async flush() {
      endWaits();
      dispatch();
      while (inFlight.size > 0) await Promise.all(inFlight.values());
    },
  };
}
