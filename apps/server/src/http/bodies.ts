import type { FastifyInstance } from 'fastify';

/** Reads JSON, and files as bytes. */
export function parseBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  // Scripts often name the JSON type on every request, also on those that have nothing to send.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      if (json === '') done(null, undefined);
      else void parseJson(request, json, done);
    },
  );
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, bytes, done) => done(null, bytes),
  );
}
