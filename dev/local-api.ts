import { ApiError, type ErrorBody } from '@timesheet/core/api/error';
import { toHttpRequest } from '@timesheet/core/api/request';
import type { CallApi, Route } from '@timesheet/core/api/route';
import type { Server } from '@timesheet/server/server';

/** Calls a server in this process, through its whole HTTP stack, as the token's holder. */
export function localApi(server: Server, token?: string): CallApi {
  async function call(route: Route, input?: object): Promise<unknown> {
    const { body, headers, ...target } = toHttpRequest(route, input);
    const response = await server.inject({
      ...target,
      headers: token ? { ...headers, authorization: `Bearer ${token}` } : headers,
      body: body instanceof Uint8Array ? Buffer.from(body) : body,
    });
    if (response.statusCode >= 400) {
      const { problem, ...details } = response.json<ErrorBody>();
      throw new ApiError(problem, details);
    }
    if (route.response !== 'file') return response.json();
    return {
      name: /filename="?([^";]*)/.exec(String(response.headers['content-disposition']))?.[1],
      type: response.headers['content-type'],
      bytes: response.rawPayload,
    };
  }
  return call as CallApi;
}
