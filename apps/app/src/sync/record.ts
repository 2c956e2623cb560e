import type { ErrorDetails } from '@timesheet/core/api/error';
import type { CallApi } from '@timesheet/core/api/route';
import type { Topic } from '@timesheet/core/api/topics';
import type { Problem } from '@timesheet/core/problems/catalogue';
import type { Instant } from '@timesheet/core/time/instants';

/** People read these as "saved on this device", "sent" and "needs attention". */
export type SyncState = 'pending' | 'sent' | 'refused';

export interface Draft<Payload> {
  id: string;
  /** Stored as JSON, and read by later versions of the app: add fields, never rename them. */
  payload: Payload;
}

export interface OutboxRecord<Payload = unknown, Answer = unknown> extends Draft<Payload> {
  kind: string;
  lane: string;
  /** Its place in the lane, fixed when it is first saved. */
  position: number;
  /** Counts saves, so that the answer to an older state never marks a newer one as sent. */
  revision: number;
  state: SyncState;
  savedAt: Instant;
  sentAt: Instant | null;
  /** The server's last answer, perhaps to an earlier revision. */
  answer: Answer | null;
  refusal: { problem: Problem; details: ErrorDetails } | null;
}

export interface RecordKind<Payload = unknown, Answer = unknown> {
  name: string;
  /** Refetched once a record has been answered. */
  topics: readonly Topic[];
  /** How long a sent record stays on the device. An unsent one stays for good. */
  keepSentDays: number;
  /** The records of a lane, such as a thread's id, go one at a time in the order first saved. */
  laneOf(payload: Payload): string;
  /** Names the record in the list of what is unsent: a task's label, a message's words. */
  labelOf(payload: Payload): string;
  /** May run more than once, and an old request may arrive late: the server must not mind. */
  send(call: CallApi, record: Draft<Payload>, now: Instant): Promise<Answer>;
}

export function recordsOfKind<Payload, Answer>(
  kind: RecordKind<Payload, Answer>,
  records: readonly OutboxRecord[],
): OutboxRecord<Payload, Answer>[] {
  return records.filter((record): record is OutboxRecord<Payload, Answer> => {
    return record.kind === kind.name;
  });
}
