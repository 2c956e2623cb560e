import { createContext, use, useCallback, useMemo, useSyncExternalStore } from 'react';
import type { Outbox } from './outbox';
import { recordsOfKind, type OutboxRecord, type RecordKind } from './record';

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('The outbox is used outside its provider');
  return outbox;
}

export function useAllRecords(): readonly OutboxRecord[] {
  const { subscribe, records } = useOutbox();
  // Told a turn later, a screen draws a saved record and what its own code then sets in one pass.
  const subscribeLate = useCallback(
    (listener: () => void) => subscribe(() => setTimeout(listener)),
    [subscribe],
  );
  return useSyncExternalStore(subscribeLate, records);
}

/** This device's records of a kind in lane order, recently sent ones included. */
export function useOutboxRecords<Payload, Answer>(
  kind: RecordKind<Payload, Answer>,
): OutboxRecord<Payload, Answer>[] {
  const records = useAllRecords();
  return useMemo(() => recordsOfKind(kind, records), [kind, records]);
}

/** What the server does not have yet, of every kind. */
export function useUnsentRecords(): OutboxRecord[] {
  const records = useAllRecords();
  return useMemo(() => records.filter(({ state }) => state !== 'sent'), [records]);
}
