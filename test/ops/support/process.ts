import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { LIVE_PATH } from '@timesheet/core/api/topics';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createApiClient } from '../../../apps/app/src/api/client';
import { PROJECT_ROOT } from '../../../dev/environment';
import { LOOPBACK } from '../../../dev/free-port';
import { reservePort } from './ports';

export const JWT_SECRET = 'a-secret-for-tests-of-at-least-32-characters';
export const PUBLIC_URL = 'https://time.example.com';

/** The built server as a process of its own, killed after the test. Rejects if it does not start. */
export async function startProcess(settings: object, folder = join(PROJECT_ROOT, 'dist')) {
  const [PORT, METRICS_PORT] = await Promise.all([reservePort(), reservePort()]);
  const env = { JWT_SECRET, PUBLIC_URL, PORT, METRICS_PORT, ...settings };
  const child = spawn(process.execPath, ['server.js'], { cwd: folder, env });
  const exitCode = once(child, 'close').then(([code]) => code);
  const stop = (signal: NodeJS.Signals) => (child.kill(signal), exitCode);
  onTestFinished(() => stop('SIGKILL'));

  const log: string[] = [];
  await new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.push(line);
        if (line.includes('Server listening')) resolve();
      });
    }
    void exitCode.then((code) => reject(new Error(`Exit code ${code}: ${log.join('\n')}`)));
  });

  const url = `http://${LOOPBACK}:${PORT}`;
  const metrics = async () => (await fetch(`http://${LOOPBACK}:${METRICS_PORT}/metrics`)).text();
  return {
    url,
    log,
    stop,
    metrics,
    as: (token: string | null = null) =>
      createApiClient({ serverUrl: url, fetch, token: () => token }),
    health: async () => (await fetch(`${url}/health`)).status,
    gauge: async (name: string) =>
      Number(new RegExp(`^timesheet_${name} (.*)`, 'm').exec(await metrics())[1]),
    /** An open live socket, and the topics that it has been told of. */
    async listen(token: string) {
      const socket = new WebSocket(url + LIVE_PATH, {
        headers: { authorization: `Bearer ${token}` },
      });
      const topics: string[] = [];
      socket.on('message', (frame: Buffer) =>
        topics.push(...(JSON.parse(String(frame)).topics ?? [])),
      );
      await once(socket, 'message');
      onTestFinished(() => socket.terminate());
      return { socket, topics };
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;
