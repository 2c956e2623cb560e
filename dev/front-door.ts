import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { join } from 'node:path';
import { ApiError } from '@timesheet/core/api/error';
import { createProxyServer } from 'httpxy';
import { APP_ROOT } from './expo';
import { SetupError } from './setup-error';

/** The first step of every path that Metro serves. The API gets the rest. */
const METRO_PATHS = new Set([
  '',
  'app',
  ...readdirSync(join(APP_ROOT, 'public')),
  ...'map apps packages node_modules assets _expo hot message status symbolicate inspector'.split(
    ' ',
  ),
]);

/** One address for the API and the app, so that cookies and sockets behave as in production. */
export async function openFrontDoor(
  address: { host: string; port: number },
  behind: { api: string; metro: string },
): Promise<void> {
  const proxy = createProxyServer();
  const routeOf = ({ url = '/' }: IncomingMessage): { target: string } => ({
    target: METRO_PATHS.has(url.split(/[/?]/)[1] ?? '') ? behind.metro : behind.api,
  });

  const door = createServer((request, response) => {
    proxy.web(request, response, routeOf(request)).catch(() => {
      if (!response.headersSent) response.writeHead(503, { 'content-type': 'application/json' });
      response.end(JSON.stringify(new ApiError('unavailable').toBody()));
    });
  });
  door.on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, routeOf(request), head).catch(() => socket.destroy());
  });
  try {
    await once(door.listen(address), 'listening');
  } catch {
    throw new SetupError(
      `Port ${address.port} is taken or not allowed: stop what uses it, or put another in .env as PORT.`,
    );
  }
}
