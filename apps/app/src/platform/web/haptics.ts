import type { Haptics } from '../haptics';

const PATTERNS_MS = { success: [30], failure: [60, 60, 60] };

export const haptics: Haptics = {
  // Safari cannot vibrate.
  signal: (outcome) => void navigator.vibrate?.(PATTERNS_MS[outcome]),
};
