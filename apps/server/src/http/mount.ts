import { ApiError } from '@timesheet/core/api/error';
import { parseInput } from '@timesheet/core/api/parse-input';
import { ACTOR_HEADER } from '@timesheet/core/api/request';
import type { Route } from '@timesheet/core/api/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { withActor } from './authenticate';
import type { Services } from './context';
import { assertSameOrigin, tokenOf } from './credentials';
import { sendDownload, type Download } from './download';
import type { Handler, Http } from './feature';

function inputOf({ params, query, body }: Route, request: FastifyRequest): object {
  return {
    params: params && parseInput(params, request.params),
    query: query && parseInput(query, request.query),
    body: body && parseInput(body, request.body ?? {}),
  };
}

function run(services: Services, { route, handle }: Handler, http: Http): Promise<unknown> {
  const { request } = http;
  const { roles } = route;
  if (roles === 'public') {
    assertSameOrigin(request, services.settings);
    return handle(services, inputOf(route, request), http);
  }
  return withActor(services, tokenOf(request, services.settings), { ...route, roles }, (ctx) => {
    const expectedId = request.headers[ACTOR_HEADER] ?? ctx.actor.id;
    if (expectedId !== ctx.actor.id) throw new ApiError('unauthenticated');
    return handle(ctx, inputOf(route, request), http);
  });
}

/** Serves one route of the table: checks the role, parses the input, and sends only listed fields. */
export function mount(app: FastifyInstance, services: Services, handler: Handler): void {
  const { method, path, maxBodyBytes, response } = handler.route;
  app.route({
    method,
    url: path,
    bodyLimit: maxBodyBytes,
    // A HEAD of an export must not count as its download.
    exposeHeadRoute: false,
    async handler(request, reply) {
      reply.header('cache-control', 'no-store');
      const answer = await run(services, handler, { request, reply });
      if (answer instanceof ApiError) throw answer;
      return response === 'file'
        ? sendDownload(services, reply, answer as Download)
        : v.parse(response, answer);
    },
  });
}
