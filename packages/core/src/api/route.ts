import * as v from 'valibot';
import type { ActorRole } from '../roles';
import type { Topic } from './topics';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  roles: readonly ActorRole[] | 'public';
  /** What a read depends on, or what a write changes. */
  topics: readonly Topic[];
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** Only the listed fields leave the server. `'file'` is a download. */
  response: v.GenericSchema | 'file';
  maxBodyBytes?: number;
  /** Still open to a deactivated caller, so that recorded time arrives. */
  acceptsDeactivated?: true;
  /** Still open to a caller who has yet to set up the two-step sign-in that their company requires. */
  beforeTwoStep?: true;
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

/** The body of an upload: the file's own bytes, sent as `application/octet-stream`. */
export const Bytes = v.custom<Uint8Array>((input) => input instanceof Uint8Array, 'file_expected');

type Part = 'params' | 'query' | 'body';
type SchemaOf<R, P extends keyof R> = Extract<R[P], v.GenericSchema>;

/** What a caller sends. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: v.InferInput<SchemaOf<R, P>> };

/** What a handler receives, once validated. */
export type ParsedInput<R extends Route> = { [P in Part & keyof R]: v.InferOutput<SchemaOf<R, P>> };

export interface DownloadedFile {
  name: string;
  type: string;
  bytes: Uint8Array;
}

export type RouteOutput<R extends Route> = R['response'] extends v.GenericSchema
  ? v.InferOutput<R['response']>
  : DownloadedFile;

/** A call's arguments after the route: the input, optional when the route takes none. */
export type RouteArgs<R extends Route> = [Part & keyof R] extends [never]
  ? [input?: RouteInput<R>]
  : [input: RouteInput<R>];

export type CallApi = <R extends Route>(route: R, ...args: RouteArgs<R>) => Promise<RouteOutput<R>>;
