import type { Position } from '@timesheet/core/sites/distance';

/** A fix that comes later than this says nothing about where the punch was made. */
export const FIX_DEADLINE_MS = 10_000;

export interface Locator {
  /** A fresh fix, after asking for permission if need be. Null when refused or unavailable. */
  locate: () => Promise<Position | null>;
}
