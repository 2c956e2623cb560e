import type { ApiError } from '@timesheet/core/api/error';
import type { ParsedInput, Route, RouteOutput } from '@timesheet/core/api/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Job } from '../jobs/job';
import type { Context, Services } from './context';
import type { Download } from './download';

export interface Http {
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A thrown error rolls the transaction back. A returned one is sent after it has committed. */
type Answer<R extends Route> =
  (R['response'] extends 'file' ? Download : RouteOutput<R>) | ApiError;

type Handle<R extends Route> = (
  ctx: R['roles'] extends 'public' ? Services : Context,
  input: ParsedInput<R>,
  http: Http,
) => Promise<Answer<R>>;

export interface Handler {
  route: Route;
  handle: (ctx: Services | Context, input: object, http: Http) => Promise<unknown>;
}

export function implement<R extends Route>(route: R, handle: NoInfer<Handle<R>>): Handler {
  return { route, handle: handle as unknown as Handler['handle'] };
}

export interface Feature {
  handlers: Handler[];
  jobs?: Job[];
}

/** The answer of a route whose response is `Done`. */
export async function done(work: Promise<unknown>): Promise<object> {
  await work;
  return {};
}
