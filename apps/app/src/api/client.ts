import { ApiError, type ErrorBody } from '@timesheet/core/api/error';
import { ACTOR_HEADER, toHttpRequest } from '@timesheet/core/api/request';
import type { CallApi, DownloadedFile, Route } from '@timesheet/core/api/route';
import { isProblem } from '@timesheet/core/problems/catalogue';

/** No answer came from our server, so a write may or may not have been applied. */
export class NetworkError extends Error {
  constructor(
    readonly reason: 'offline' | 'unreachable',
    options?: ErrorOptions,
  ) {
    super(`The server did not answer: ${reason}`, options);
  }
}

interface Connection {
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Null in a browser, which sends a cookie that scripts cannot read. */
  token: () => string | null;
  /** Has the server refuse the call if the credentials have become someone else's. */
  actorId?: string;
}

const REPEATABLE_TIMEOUT_MS = 20_000;
const LONG_TIMEOUT_MS = 180_000;

/** What is safe to repeat gives up early. Files, imports and locks get the time they need. */
function timeoutOf(route: Route): number {
  const isRepeatable = route.method === 'GET' || route.method === 'PUT';
  const carriesFile = route.response === 'file' || route.maxBodyBytes !== undefined;
  return isRepeatable && !carriesFile ? REPEATABLE_TIMEOUT_MS : LONG_TIMEOUT_MS;
}

async function readFile(response: Response): Promise<DownloadedFile> {
  const disposition = response.headers.get('content-disposition') ?? '';
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  const name = encoded ? decodeURIComponent(encoded) : /filename="?([^";]+)/.exec(disposition)?.[1];
  if (!name) throw new Error('The answer is not a file');
  const type = response.headers.get('content-type') ?? 'application/octet-stream';
  return { name, type, bytes: new Uint8Array(await response.arrayBuffer()) };
}

async function readRefusal(response: Response): Promise<Error> {
  const { problem, code, message, ...details } = (await response.json()) as Partial<ErrorBody>;
  if (isProblem(problem)) return new ApiError(problem, details);
  // A newer server can name a refusal that this build has no words for.
  if (problem && code && response.status < 500) return new ApiError('invalid', details);
  return new Error(`HTTP ${response.status}: ${message}`);
}

/**
 * Calls throw `ApiError` when our server refuses, and `NetworkError` for everything else: no
 * route, a time-out, a proxy's error page, or a Wi-Fi portal that answers 200 with HTML.
 */
export function createApiClient({ serverUrl, fetch, token, actorId }: Connection): CallApi {
  async function call(route: Route, input?: object): Promise<unknown> {
    const { method, url, headers, body } = toHttpRequest(route, input);
    const bearer = token();
    if (bearer) headers.authorization = `Bearer ${bearer}`;
    if (actorId) headers[ACTOR_HEADER] = actorId;
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutOf(route));
    try {
      const response = await fetch(serverUrl + url, {
        method,
        headers,
        body: body as BodyInit | undefined,
        signal: deadline.signal,
      });
      if (!response.ok) throw await readRefusal(response);
      return await (route.response === 'file' ? readFile(response) : response.json());
    } catch (cause) {
      throw cause instanceof ApiError ? cause : new NetworkError('unreachable', { cause });
    } finally {
      clearTimeout(timer);
    }
  }
  return call as CallApi;
}
