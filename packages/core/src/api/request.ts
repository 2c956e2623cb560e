import type { Route } from './route';

/**
 * Names whom the caller believes it is. A browser's tabs share one cookie, so without it a tab left
 * open could send one person's punches as the next person to sign in.
 */
export const ACTOR_HEADER = 'x-actor-id';

export interface HttpRequest {
  method: Route['method'];
  url: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
}

type Scalars = Record<string, string | number | boolean | null | undefined>;

/** Spells a call as HTTP. Sending it is the caller's business. */
export function toHttpRequest(route: Route, input: object = {}): HttpRequest {
  const { params, query, body } = input as { params?: Scalars; query?: Scalars; body?: unknown };
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  const search = Object.entries(query ?? {})
    .flatMap(([name, value]) => (value == null ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  const target = { method: route.method, url: search ? `${path}?${search}` : path };

  if (body === undefined) return { ...target, headers: {} };
  return body instanceof Uint8Array
    ? { ...target, headers: { 'content-type': 'application/octet-stream' }, body }
    : { ...target, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}
