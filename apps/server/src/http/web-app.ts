import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** The built web app: its files at the root, and its one page for every screen under /app. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const policy = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      reply.header('cache-control', policy);
    },
  });
  for (const url of ['/app', '/app/*'])
    app.get(url, (_request, reply) => reply.sendFile('index.html'));
}
