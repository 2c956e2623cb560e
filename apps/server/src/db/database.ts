import pg from 'pg';
import { migrate } from './migrate';
import { createPool, withDefaultUser } from './pool';
import { runTransaction, type Db } from './transaction';

export interface Database {
  /** One transaction that sees, and writes to, a single company. A snapshot cannot write. */
  inCompany<Result>(
    companyId: string,
    work: (db: Db) => Promise<Result>,
    options?: { snapshot?: boolean },
  ): Promise<Result>;
  /** The one way past row-level security: for sign-in, code look-ups and jobs. */
  acrossCompanies<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** For the job queue and the fan-out between processes. */
  systemPool: pg.Pool;
  /** To watch how busy `inCompany` is. */
  companyPool: Pick<pg.Pool, 'totalCount' | 'idleCount' | 'waitingCount'>;
  close(): Promise<void>;
}

const PLAIN_ROLE = 'timesheet_app';
const SYSTEM_POOL_SIZE = 6;
/** A download holds its snapshot for as long as the reader takes, so it must not use a punch's place. */
const SNAPSHOT_POOL_SIZE = 4;

/** A superuser would bypass row-level security, so it acts as a plain role made for the purpose. */
async function dropPrivileges(client: pg.Client): Promise<string[]> {
  const { rowCount } = await client.query(
    'SELECT FROM pg_roles WHERE rolname = current_user AND (rolsuper OR rolbypassrls)',
  );
  if (!rowCount) return [];
  await client.query(`
    DO $$ BEGIN
      BEGIN
        CREATE ROLE ${PLAIN_ROLE};
        GRANT ${PLAIN_ROLE} TO CURRENT_USER;
      EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
      END;
      EXECUTE format('GRANT ALL ON DATABASE %I TO ${PLAIN_ROLE}', current_database());
      GRANT ALL ON SCHEMA public TO ${PLAIN_ROLE};
    END $$`);
  return [`SET ROLE ${PLAIN_ROLE}`];
}

async function assertIsolated(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ name: string }>(`
    SELECT relname AS name FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relkind = 'r' AND pg_table_is_visible(pg_class.oid)
      AND attname = 'company_id' AND NOT row_security_active(pg_class.oid)`);
  if (rows.length > 0) {
    throw new Error(
      `Row-level security is not active on ${rows.map(({ name }) => name).join(', ')}.`,
    );
  }
}

/** Connects, migrates, and refuses a database that would not keep companies apart. */
export async function openDatabase(address: string, poolSize = 10): Promise<Database> {
  const starter = new pg.Client({ connectionString: withDefaultUser(address) });
  await starter.connect();
  try {
    // Processes that start together take turns. The lock ends with the connection.
    await starter.query("SELECT pg_advisory_lock(hashtext('start-up'))");
    const asPlainRole = await dropPrivileges(starter);
    const isolated = [...asPlainRole, "SET app.system = 'off'"];
    const pool = createPool(address, poolSize, isolated);
    const snapshotPool = createPool(address, SNAPSHOT_POOL_SIZE, isolated);
    const systemPool = createPool(address, SYSTEM_POOL_SIZE, [
      ...asPlainRole,
      "SET app.system = 'on'",
    ]);
    const database = toDatabase(pool, snapshotPool, systemPool);
    try {
      await migrate(systemPool);
      await assertIsolated(pool);
    } catch (error) {
      await database.close();
      throw error;
    }
    return database;
  } finally {
    await starter.end();
  }
}

function toDatabase(pool: pg.Pool, snapshotPool: pg.Pool, systemPool: pg.Pool): Database {
  return {
    inCompany(companyId, work, { snapshot = false } = {}) {
      // The advisory locks protect writers only if each statement sees the latest commits.
      const level = snapshot ? 'REPEATABLE READ READ ONLY' : 'READ COMMITTED';
      const company = pg.escapeLiteral(companyId);
      return runTransaction(
        snapshot ? snapshotPool : pool,
        `BEGIN ISOLATION LEVEL ${level}; SET LOCAL app.company = ${company}`,
        work,
      );
    },
    acrossCompanies: (work) => runTransaction(systemPool, 'BEGIN', work),
    systemPool,
    companyPool: pool,
    async close() {
      await Promise.all([pool.end(), snapshotPool.end(), systemPool.end()]);
    },
  };
}
