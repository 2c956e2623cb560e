import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { Db } from '../db/transaction';
import type { CompanyContext, Services } from './context';

const STALLED_READER_MS = 60_000;

type Chunks = AsyncIterable<string | Uint8Array>;

export interface Download {
  name: string;
  type: string;
  /** A function runs once the request's transaction has committed. */
  body: string | Uint8Array | ((sink: PassThrough, services: Services) => Promise<void>);
}

/**
 * A body of any size, produced as fast as the reader takes it. It runs once the request's own
 * transaction has committed, in a read-only snapshot: query with the `db` that it is given.
 */
export function streamed(
  { services, company }: CompanyContext,
  produce: (db: Db) => Chunks,
): Download['body'] {
  return (sink) =>
    services.database.inCompany(company.id, (db) => pipeline(produce(db), sink), {
      snapshot: true,
    });
}

export function sendDownload(
  services: Services,
  reply: FastifyReply,
  { name, type, body }: Download,
): FastifyReply {
  reply.type(type).header('content-disposition', contentDisposition(name));
  if (typeof body !== 'function') return reply.send(body);

  const sink = new PassThrough();
  // A reader that stops reading would otherwise keep a database connection for good.
  reply.request.socket.setTimeout?.(STALLED_READER_MS);
  body(sink, services).catch((error: unknown) => sink.destroy(error as Error));
  return reply.send(sink);
}
