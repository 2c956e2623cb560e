import type { RecordKind } from './record';

/** Loaded at start-up, so that a record is sent without its screen: keep these files light. */
export const RECORD_KINDS: readonly RecordKind[] = [];
