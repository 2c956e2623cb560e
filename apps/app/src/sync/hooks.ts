import { createContext, use, useMemo } from 'react';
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

/** What the server does not have yet, of every kind. */
export function useUnsentRecords(): OutboxRecord[] {
  const records = useAllRecords();
  return useMemo(() => records.filter(({ state }) => state !== 'sent'), [records]);
}
