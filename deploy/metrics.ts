import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Database } from '@timesheet/server/db/database';
import type { Server } from '@timesheet/server/server';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';

function gauge(name: string, help: string, read: () => number | Promise<number>): Gauge {
  return new Gauge({
    name: `timesheet_${name}`,
    help,
    async collect() {
      this.set(await read());
    },
  });
}

function measure(server: Server, { companyPool, systemPool }: Database): void {
  collectDefaultMetrics();
  const requests = new Histogram({
    name: 'timesheet_request_duration_seconds',
    help: 'Time to answer, by route and status',
    labelNames: ['method', 'route', 'status'],
  });
  server.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  // The other figures matter most while the database is down, so these must not fail the scrape.
  const countJobs = (condition: string): Promise<number> =>
    systemPool
      .query<{ count: number }>(`SELECT count(*) FROM graphile_worker.jobs WHERE ${condition}`)
      .then(({ rows }) => rows[0]?.count ?? 0)
      .catch(() => NaN);
  gauge('jobs_due', 'Jobs, such as mail, that are due', () => countJobs('run_at <= now()'));
  gauge('jobs_failing', 'Jobs whose last try failed', () => countJobs('last_error IS NOT NULL'));
  gauge('live_sockets', 'Open live sockets', () => server.websocketServer.clients.size);
  gauge(
    'db_connections_busy',
    'Connections that requests hold',
    () => companyPool.totalCount - companyPool.idleCount,
  );
  gauge('db_requests_waiting', 'Requests waiting for a connection', () => companyPool.waitingCount);
}

/** Prometheus metrics, on a port of their own so that the public proxy never reaches them. */
export async function serveMetrics(
  server: Server,
  database: Database,
  address: { host: string; port: number },
): Promise<void> {
  measure(server, database);
  const listener = createServer((_request, response) => {
    register.metrics().then(
      (text) => response.setHeader('content-type', register.contentType).end(text),
      () => response.writeHead(500).end(),
    );
  });
  await once(listener.listen(address), 'listening');
}
