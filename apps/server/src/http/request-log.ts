import type { FastifyInstance, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

/** The route's pattern and never its URL, which may hold an invite code, a token or an address. */
function describeRequest({ method, routeOptions, ip }: FastifyRequest): Record<string, unknown> {
  return { method, route: routeOptions.url, ip };
}

export function loggerOptions({ logLevel = 'warn' }: Settings): FastifyServerOptions['logger'] {
  return { level: logLevel, serializers: { req: describeRequest } };
}

/** One line a request, in place of Fastify's two. */
export function logRequests(app: FastifyInstance): void {
  if (app.log.level !== 'info') return;
  app.addHook('onResponse', (req, { statusCode, elapsedTime }, done) => {
    req.log.info({ req, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
    done();
  });
}
