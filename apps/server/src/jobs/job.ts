import { sql } from 'kysely';
import type { Db } from '../db/transaction';
import { withCompany, type CompanyContext, type Services } from '../http/context';

/** Work done outside a request. It is retried with backoff until it succeeds, so it must be safe to repeat. */
export interface Job<Payload = never> {
  name: string;
  /** A cron expression in UTC, for a job that runs by itself, in one process only. */
  schedule?: string;
  run: (services: Services, payload: Payload) => Promise<void>;
}

/** The job runs only if the transaction commits. A lower `priority` runs first. */
export async function enqueue<Payload>(
  db: Db,
  job: Job<Payload>,
  payloads: Payload[],
  priority = 0,
): Promise<void> {
  const specs = payloads.map((payload) => ({ identifier: job.name, payload, priority }));
  await sql`
    SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)))`.execute(
    db,
  );
}

/** One transaction per company. A company that fails does not hold up the others. */
export async function forEachCompany(
  services: Services,
  work: (ctx: CompanyContext) => Promise<void>,
): Promise<void> {
  const companies = await services.database.acrossCompanies((db) =>
    db.selectFrom('companies').select('id').execute(),
  );
  const failures: unknown[] = [];
  for (const { id } of companies) {
    await withCompany(services, id, work).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
