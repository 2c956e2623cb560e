import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { addMinutes, type Instant } from '../time/instants';

// A kiosk checks PINs with no network, so the hash has to be quick on a cheap tablet. No hash can
// hide six digits from whoever copies the kiosk's storage, which is why a PIN opens nothing else.
const ROUNDS = 10_000;

export async function hashPin(pin: string, salt: string): Promise<string> {
  return `${salt}$${bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: ROUNDS }))}`;
}

export async function isRightPin(pin: string, pinHash: string): Promise<boolean> {
  const [salt = ''] = pinHash.split('$');
  return (await hashPin(pin, salt)) === pinHash;
}

/** One person's tries since their PIN was last right. */
export interface PinTries {
  count: number;
  lockedUntil: Instant | null;
}

const FREE_TRIES = 5;
const LONGEST_LOCK_MIN = 30;

export function isLockedOut(tries: PinTries | null, now: Instant): boolean {
  return !!tries?.lockedUntil && now < tries.lockedUntil;
}

/** From the fifth try on, each locks the person's PIN for twice as long. */
export function countTry(tries: PinTries | null, now: Instant): PinTries {
  const count = (tries?.count ?? 0) + 1;
  const lockMin = Math.min(2 ** (count - FREE_TRIES), LONGEST_LOCK_MIN);
  return { count, lockedUntil: count < FREE_TRIES ? null : addMinutes(now, lockMin) };
}
