import { userInfo } from 'node:os';
import type { Instant } from '@timesheet/core/time/instants';
import pg from 'pg';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

/** Sessions are in UTC, so `2027-01-31 08:00:00.5+00` needs no `Date`, which is slow in bulk. */
function respell(timestamp: string): Instant {
  const milliseconds = timestamp.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${timestamp.slice(0, 10)}T${timestamp.slice(11, 19)}.${milliseconds}Z`;
}

// Rows carry dates and instants in the spelling that core and the API use.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, respell);
types.setTypeParser(INT8, Number);

/** Like psql, an address with no user means the system user. The driver would need `$USER` set. */
export function withDefaultUser(address: string): string {
  const url = new URL(address);
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return url.href;
}

const SESSION_SETTINGS = [
  "SET TimeZone = 'UTC'",
  "SET DateStyle = 'ISO'",
  'SET jit = off',
  // The default of 4 assumes spinning disks, and would scan a year of entries to read one month.
  'SET random_page_cost = 1.1',
  // Cursors are always read to the end, so they are planned for total time.
  'SET cursor_tuple_fraction = 1',
];

/** Every connection of the pool runs `setUp` once, before its first use. */
export function createPool(address: string, max: number, setUp: string[]): pg.Pool {
  const statements = [...SESSION_SETTINGS, ...setUp];
  const pool = new pg.Pool({
    connectionString: withDefaultUser(address),
    max,
    types,
    pipeline: true,
    keepAlive: true,
    connectionTimeoutMillis: 30_000,
    // oxlint-disable-next-line typescript/no-misused-promises -- the pool awaits it; its types lag
    onConnect: (client) => client.query(statements.join(';')),
  });
  // A lost connection fails its next query, where it is reported. Unheard, it would end the process.
  const leaveToNextQuery = (): void => undefined;
  pool.on('error', leaveToNextQuery);
  pool.on('connect', (client) => client.on('error', leaveToNextQuery));
  return pool;
}
