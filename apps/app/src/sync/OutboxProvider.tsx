import {
  focusManager,
  onlineManager,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { toInstant } from '@timesheet/core/time/instants';
import { startTransition, useEffect, useMemo, useState, type ReactNode } from 'react';
import { refreshTopics } from '../api/query-keys';
import { useApiClient } from '../api/use-api';
import { usePlatform } from '../platform/platform';
import type { Schedule } from './courier';
import { OutboxContext, RecordsContext } from './hooks';
import { RECORD_KINDS } from './kinds';
import { createOutbox, type Outbox } from './outbox';
import type { RecordKind } from './record';

const REFRESH_DELAY_MS = 200;

/** Spread out, so that a server coming back is not met by every phone at once. */
const scheduleWithJitter: Schedule = (task, delayMs) => {
  const timer = setTimeout(task, delayMs * (0.5 + Math.random() / 2));
  return () => clearTimeout(timer);
};

/** A backlog of answers causes a few refetches, not one each. */
function batchRefreshes(client: QueryClient): (kind: RecordKind) => void {
  const due = new Set<RecordKind>();
  return (kind) => {
    if (due.has(kind)) return;
    due.add(kind);
    setTimeout(() => {
      due.delete(kind);
      void refreshTopics(client, kind.topics);
    }, REFRESH_DELAY_MS);
  };
}

/**
 * Mirrors the committed records in React state. They render as a transition, so that the
 * confirmation of a save is painted first; `useSyncExternalStore` always renders synchronously.
 */
function RecordsProvider({ outbox, children }: { outbox: Outbox; children: ReactNode }): ReactNode {
  const [records, setRecords] = useState(outbox.records);
  useEffect(() => {
    const updateRecords = (): void => startTransition(() => setRecords(outbox.records()));
    updateRecords();
    return outbox.subscribe(updateRecords);
  }, [outbox]);
  return <RecordsContext value={records}>{children}</RecordsContext>;
}

interface Props {
  actorId: string;
  children: ReactNode;
}

/** Runs an actor's outbox while they are signed in. Its records stay on the device afterwards. */
export function OutboxProvider({ actorId, children }: Props): ReactNode {
  const { store } = usePlatform();
  const call = useApiClient();
  const client = useQueryClient();
  const [started, setStarted] = useState<Outbox | null>(null);
  const outbox = useMemo(
    () =>
      createOutbox({
        actorId,
        store,
        call,
        kinds: RECORD_KINDS,
        now: () => toInstant(Date.now()),
        schedule: scheduleWithJitter,
        onAnswer: batchRefreshes(client),
      }),
    [actorId, store, call, client],
  );

  useEffect(() => {
    // The app opens on a failing store too: each save then says that it failed.
    const show = (): void => setStarted(outbox);
    outbox.start().then(show, show);
    const flushIf = (ready: boolean): void => {
      if (ready) void outbox.flush();
    };
    const stops = [onlineManager.subscribe(flushIf), focusManager.subscribe(flushIf), outbox.stop];
    return () => stops.forEach((stop) => stop());
  }, [outbox]);

  if (started !== outbox) return null;
  return (
    <OutboxContext value={outbox}>
      <RecordsProvider outbox={outbox}>{children}</RecordsProvider>
    </OutboxContext>
  );
}
