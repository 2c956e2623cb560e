import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK } from '../../../dev/free-port';

/** Below the ephemeral range, from which the system could assign the port to another socket. */
const FIRST_PORT = 21_000;
const PORTS_PER_WORKER = 200;

let nextPort = FIRST_PORT + Number(process.env.VITEST_POOL_ID) * PORTS_PER_WORKER;

async function isPortFree(port: number) {
  const probe = createServer().listen(port, LOOPBACK);
  try {
    await once(probe, 'listening');
  } catch {
    return false;
  }
  await once(probe.close(), 'close');
  return true;
}

/** A port that no other test file takes, even while its server is starting or stopped. */
export async function reservePort(): Promise<number> {
  const port = nextPort++;
  return (await isPortFree(port)) ? port : reservePort();
}
