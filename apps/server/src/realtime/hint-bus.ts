import { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Hint } from './hints';

const CHANNEL = 'hints';
const BATCH_MS = 20;
const RETRY_MS = 1000;
/** Keeps a notification under PostgreSQL's 8,000 bytes. */
const IDS_PER_HINT = 80;

interface HintEvents {
  hint: [Hint];
  /** Listening has resumed, and hints may have been missed. */
  gap: [];
}

/** Carries hints to every server process, this one included, through PostgreSQL. */
export interface HintBus {
  publish(hints: Hint[]): void;
  events: EventEmitter<HintEvents>;
  close(): Promise<void>;
}

function* toPayloads({ userIds, siteIds, ...rest }: Hint): Generator<string> {
  const idCount = Math.max(1, userIds?.length ?? 0, siteIds?.length ?? 0);
  for (let start = 0; start < idCount; start += IDS_PER_HINT) {
    const end = start + IDS_PER_HINT;
    yield JSON.stringify({
      ...rest,
      userIds: userIds?.slice(start, end),
      siteIds: siteIds?.slice(start, end),
    });
  }
}

export async function openHintBus(pool: pg.Pool, log: FastifyBaseLogger): Promise<HintBus> {
  const events = new EventEmitter<HintEvents>();
  const outgoing = new Set<string>();
  let batchTimer: NodeJS.Timeout | undefined;
  let listener: pg.PoolClient | undefined;
  let closed = false;

  // NOTIFY takes a lock on the whole database at commit, so it is batched outside the writes.
  async function flush(): Promise<void> {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    const payloads = [...outgoing];
    outgoing.clear();
    if (payloads.length === 0) return;
    await pool
      .query('SELECT count(pg_notify($1, payload)) FROM unnest($2::text[]) AS payload', [
        CHANNEL,
        payloads,
      ])
      .catch((error: unknown) => log.warn(`Live hints were not sent: ${String(error)}`));
  }

  function stopListening(): void {
    listener?.release(true);
    listener = undefined;
  }

  function listenAgain(): void {
    stopListening();
    setTimeout(() => {
      if (!closed && !listener) listen().then(() => events.emit('gap'), listenAgain);
    }, RETRY_MS).unref();
  }

  async function listen(): Promise<void> {
    const client = await pool.connect();
    if (closed || listener) return client.release();
    listener = client;
    client.once('error', () => listener === client && listenAgain());
    client.on('notification', ({ channel, payload }) => {
      if (channel === CHANNEL && payload) events.emit('hint', JSON.parse(payload) as Hint);
    });
    await client.query(`LISTEN ${CHANNEL}`);
  }

  await listen();
  return {
    events,
    publish(hints) {
      for (const hint of hints) for (const payload of toPayloads(hint)) outgoing.add(payload);
      if (outgoing.size > 0) batchTimer ??= setTimeout(() => void flush(), BATCH_MS);
    },
    async close() {
      closed = true;
      await flush();
      stopListening();
    },
  };
}
