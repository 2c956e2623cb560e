import type { Database } from '@timesheet/server/db/database';
import type { Server } from '@timesheet/server/server';

/** Under the 30 seconds that most hosts allow between SIGTERM and SIGKILL. */
const GRACE_MS = 25_000;

/** On SIGTERM or SIGINT: takes no new request, finishes those under way, then exits. */
export function stopGracefully(server: Server, database: Database): void {
  let stopping: Promise<void> | undefined;

  async function stop(): Promise<void> {
    server.log.info('Stopping');
    setTimeout(() => {
      server.log.error('Stopped before every request and job had finished');
      process.exit(1);
    }, GRACE_MS);
    // A connection that was busy when closing began would be kept alive for its next request.
    setInterval(() => server.server.closeIdleConnections(), 100);
    await server.close();
    await database.close();
    process.exit(0);
  }

  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void (stopping ??= stop()));
}
