import { ApiError } from '@timesheet/core/api/error';
import type { CallApi } from '@timesheet/core/api/route';
import { addMinutes, type Instant } from '@timesheet/core/time/instants';
import type { DeviceStore } from '../platform/store';
import { createCourier, type Schedule } from './courier';
import { createLedger, lanePath, recordPath, type Ledger } from './ledger';
import { recordsOfKind, type Draft, type OutboxRecord, type RecordKind } from './record';

interface OutboxOptions {
  /** The user or kiosk whose records these are. */
  actorId: string;
  store: DeviceStore;
  kinds: readonly RecordKind[];
  call: CallApi;
  now: () => Instant;
  schedule: Schedule;
  onAnswer?: (kind: RecordKind) => void;
}

/** Writes resolve once they are on disk, and throw `StoreError` when they are not. */
export interface Outbox extends Pick<Ledger, 'records' | 'subscribe'> {
  /** Reads the store and starts sending. */
  start: () => Promise<void>;
  stop: () => void;
  /** Adds a record, or replaces the one of that id. */
  save: <Payload>(kind: RecordKind<Payload>, draft: Draft<Payload>) => Promise<void>;
  /** Saves what `edit` makes of some lanes' records, all or nothing, with no tab coming between. */
  change: <Payload, Answer>(
    kind: RecordKind<Payload, Answer>,
    lanes: string[],
    edit: (records: OutboxRecord<Payload, Answer>[]) => Draft<Payload>[],
  ) => Promise<void>;
  retry: (record: OutboxRecord) => Promise<void>;
  /** Forgets a refused record, at its owner's request. */
  discard: (record: OutboxRecord) => Promise<void>;
  /** Tries everything now. Resolves when each record has been answered or its lane has failed. */
  flush: () => Promise<void>;
}

type Verdict = Pick<OutboxRecord, 'state' | 'refusal'> & Partial<OutboxRecord>;

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 429].includes(error.status);
}

/**
 * The one way out for what is recorded in the field. A record is on disk before it is sent, and is
 * marked only after the server has answered that very revision. So being killed at any step, or a
 * second tab sending the same record, costs a repeat and never a loss.
 */
export function createOutbox(options: OutboxOptions): Outbox {
  const { store, call, now, schedule, onAnswer } = options;
  const kinds = new Map(options.kinds.map((kind) => [kind.name, kind]));
  const ledger = createLedger(store.outbox, options.actorId);
  const courier = createCourier({
    // A kind that this build does not know was saved by a newer one, which will send it.
    pending: () =>
      ledger.records().filter(({ state, kind }) => state === 'pending' && kinds.has(kind)),
    deliver,
    schedule,
  });
  let stopWatching: (() => void) | undefined;

  async function askServer(kind: RecordKind, record: OutboxRecord): Promise<Verdict> {
    try {
      const answer = await kind.send(call, record, now());
      return { state: 'sent', sentAt: now(), answer, refusal: null };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return { state: 'refused', refusal: { problem: error.problem, details: error.details } };
    }
  }

  async function deliver(record: OutboxRecord): Promise<void> {
    const kind = kinds.get(record.kind);
    if (!kind) throw new Error(`No record kind is named ${record.kind}`);
    const verdict = await askServer(kind, record);
    await ledger.change([recordPath(record)], ([stored]) => {
      if (!stored) return { remove: [record] };
      const applies = stored.revision === record.revision && stored.state !== 'sent';
      return { put: [applies ? { ...stored, ...verdict } : stored] };
    });
    onAnswer?.(kind);
  }

  function revise(
    kind: RecordKind,
    stored: OutboxRecord[],
    drafts: Draft<unknown>[],
  ): OutboxRecord[] {
    let lastPosition = stored.at(-1)?.position ?? 0;
    return drafts.map(({ id, payload }) => {
      const earlier = stored.find((record) => record.id === id);
      return {
        id,
        payload,
        kind: kind.name,
        lane: kind.laneOf(payload),
        position: earlier?.position ?? ++lastPosition,
        revision: (earlier?.revision ?? 0) + 1,
        state: 'pending',
        savedAt: now(),
        sentAt: null,
        answer: earlier?.answer ?? null,
        refusal: null,
      };
    });
  }

  const change: Outbox['change'] = async (kind, lanes, edit) => {
    const paths = lanes.map((lane) => lanePath({ kind: kind.name, lane }));
    await ledger.change(paths, (stored) => ({
      put: revise(kind, stored, edit(recordsOfKind(kind, stored))),
    }));
    courier.dispatch();
  };

  function hasExpired({ kind, state, sentAt }: OutboxRecord): boolean {
    const days = kinds.get(kind)?.keepSentDays;
    if (state !== 'sent' || !sentAt || days === undefined) return false;
    return addMinutes(sentAt, days * 24 * 60) < now();
  }

  async function reload(): Promise<void> {
    await ledger.reload();
    courier.dispatch();
  }

  // Housekeeping can wait for the next time. A failing store is reported where a save fails.
  const putOff = (): void => {};

  async function forgetExpired(): Promise<void> {
    const paths = ledger.records().filter(hasExpired).map(recordPath);
    if (paths.length === 0) return;
    await ledger.change(paths, (stored) => ({ remove: stored.filter(hasExpired) })).catch(putOff);
  }

  const refusedOf = (stored: OutboxRecord[]): OutboxRecord[] =>
    stored.filter(({ state }) => state === 'refused');

  return {
    records: ledger.records,
    subscribe: ledger.subscribe,
    change,
    save: (kind, draft) => change(kind, [kind.laneOf(draft.payload)], () => [draft]),
    async start() {
      courier.start();
      stopWatching = store.watchOutbox(() => void reload().catch(putOff));
      await reload();
      await forgetExpired();
    },
    stop() {
      courier.stop();
      stopWatching?.();
    },
    async flush() {
      await courier.flush();
      await forgetExpired();
    },
    async retry(record) {
      await ledger.change([recordPath(record)], (stored) => ({
        put: refusedOf(stored).map((refused) => ({ ...refused, state: 'pending', refusal: null })),
      }));
      await courier.flush();
    },
    discard: (record) =>
      ledger.change([recordPath(record)], (stored) => ({ remove: refusedOf(stored) })),
  };
}
