import type { ClockPerson } from '@timesheet/core/api/clock';
import { applyAction, type ClockAction } from '@timesheet/core/clock/actions';
import type { LocalEntry } from '@timesheet/core/clock/local-entry';
import type { Instant } from '@timesheet/core/time/instants';
import type { Outbox } from '../../sync/outbox';
import { knownEntries, type ServerEntries } from './known-entries';
import { punchKind } from './punch-kind';

export interface PunchRequest {
  person: ClockPerson;
  action: ClockAction;
}

interface Device {
  outbox: Outbox;
  server: ServerEntries;
  newId: () => string;
}

/** A clock-in that was refused because of an entry can go once that entry's end has been sent. */
async function resendBlockedBy(
  outbox: Outbox,
  changed: ReadonlyMap<unknown, LocalEntry>,
): Promise<void> {
  const blocked = outbox
    .records()
    .filter(({ refusal }) => changed.get(refusal?.details.entryId)?.clockOut);
  if (blocked.length === 0) return;
  await outbox.flush();
  // One that fails here stays as it was, and is sent when it is closed.
  await Promise.allSettled(blocked.map(outbox.retry));
}

/**
 * Saves the punches of one moment, for one person or a whole crew, all or nothing. They are decided
 * inside the store's transaction, against what every tab has saved. Returns the changed entries.
 */
export async function punch(
  { outbox, server, newId }: Device,
  requests: readonly PunchRequest[],
  at: Instant,
): Promise<LocalEntry[]> {
  const changed = new Map<string, LocalEntry>();
  const people = [...new Set(requests.map(({ person }) => person.id))];

  await outbox.change(punchKind, people, (records) => {
    const entries = new Map(knownEntries(server, records).map(({ local }) => [local.id, local]));
    for (const { person, action } of requests) {
      const own = [...entries.values()].filter(({ userId }) => userId === person.id);
      for (const entry of applyAction(own, action, { person, at, newId })) {
        entries.set(entry.id, entry);
        changed.set(entry.id, entry);
      }
    }
    return [...changed].map(([id, payload]) => ({ id, payload }));
  });
  void resendBlockedBy(outbox, changed);
  return [...changed.values()];
}
