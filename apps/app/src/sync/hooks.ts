import { createContext, use, useMemo, useSyncExternalStore } from 'react';
import type { Outbox } from './outbox';
import { recordsOfKind, type OutboxRecord, type RecordKind } from './record';

export const OutboxContext = createContext<Outbox | null>(null);
export const RecordsContext = createContext<readonly OutboxRecord[]>([]);

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('The outbox is used outside its provider');
  return outbox;
}

export function useAllRecords(): readonly OutboxRecord[] {
  return use(RecordsContext);
}

/** This device's records of a kind in lane order, recently sent ones included. */
export function useOutboxRecords<Payload, Answer>(
  kind: RecordKind<Payload, Answer>,
): OutboxRecord<Payload, Answer>[] {
  const records = useAllRecords();
  return useMemo(() => recordsOfKind(kind, records), [kind, records]);
}

/**
 * Like `useOutboxRecords`, but never rendered in a transition. Use it for a FlashList's data: the
 * list mutates its layout during render, and reads past the end of `data` if that render is discarded.
 */
export function useImmediateOutboxRecords<Payload, Answer>(
  kind: RecordKind<Payload, Answer>,
): OutboxRecord<Payload, Answer>[] {
  const outbox = useOutbox();
  const records = useSyncExternalStore(outbox.subscribe, outbox.records);
  return useMemo(() => recordsOfKind(kind, records), [kind, records]);
}

/** What the server does not have yet, of every kind. */
export function useUnsentRecords(): OutboxRecord[] {
  const records = useAllRecords();
  return useMemo(() => records.filter(({ state }) => state !== 'sent'), [records]);
}
