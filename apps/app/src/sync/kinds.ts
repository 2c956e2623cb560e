import { punchKind } from '../features/clock/punch-kind';
import { resubmissionKind } from '../features/hours/resubmission-kind';
import { messageKind } from '../features/messages/message-kind';
import { tickKind } from '../features/tasks/tick-kind';
import type { RecordKind } from './record';

/** Loaded at start-up, so that a record is sent without its screen: keep these files light. */
export const RECORD_KINDS: readonly RecordKind[] = [
  messageKind,
  punchKind,
  resubmissionKind,
  tickKind,
];
