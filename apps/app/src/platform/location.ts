import type { Position } from '@timesheet/core/sites/distance';

/** A fix that comes later than this says nothing about where the punch was made. */
export const FIX_DEADLINE_MS = 10_000;

export interface Locator {
  /** A fresh fix, after asking for permission if need be. Null when refused or unavailable. */
  locate: () => Promise<Position | null>;
}

/** Resolves to null unless `locator` returns a fix within `FIX_DEADLINE_MS`. */
export async function locateWithTimeout(locator: Locator): Promise<Position | null> {
  const startMs = Date.now();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), FIX_DEADLINE_MS);
  });
  const position = await Promise.race([locator.locate(), timeout]);
  clearTimeout(timer);
  // A suspended app runs no timers, and may get a fix an hour later at another location.
  return Date.now() - startMs <= FIX_DEADLINE_MS ? position : null;
}
