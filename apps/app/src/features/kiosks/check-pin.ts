import type { KioskState } from '@timesheet/core/api/kiosks';
import { countTry, isLockedOut, isRightPin, type PinTries } from '@timesheet/core/clock/pin';
import type { Instant } from '@timesheet/core/time/instants';
import type { Table } from '../../platform/store';

export type PinHolder = KioskState['people'][number];

interface Verdict {
  isRight: boolean;
  lockedUntil: Instant | null;
}

/** A try is counted on disk before it is checked, so neither a reload nor a second tab gives more. */
export async function checkPin(
  kv: Table,
  holder: PinHolder,
  pin: string,
  now: Instant,
): Promise<Verdict> {
  const key = `pin-tries:${holder.id}`;
  const tally = { mayTry: false, lockedUntil: null as Instant | null };
  await kv.change([key], ([row]) => {
    const kept = row ? (JSON.parse(row[1]) as PinTries & { pinHash: string }) : null;
    // A new PIN starts with a clean slate.
    const before = kept?.pinHash === holder.pinHash ? kept : null;
    tally.mayTry = !isLockedOut(before, now);
    const tries = before && !tally.mayTry ? before : countTry(before, now);
    tally.lockedUntil = tries.lockedUntil;
    return [[key, JSON.stringify({ ...tries, pinHash: holder.pinHash })]];
  });

  if (!tally.mayTry || !(await isRightPin(pin, holder.pinHash)))
    return { isRight: false, lockedUntil: tally.lockedUntil };
  await kv.delete(key);
  return { isRight: true, lockedUntil: null };
}
