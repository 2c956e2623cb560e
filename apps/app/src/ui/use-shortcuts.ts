import type { KeyActions } from './keys';

/** Phones have no keys to listen to. */
export function useShortcuts(_actions: KeyActions): void {}
