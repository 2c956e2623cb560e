import sqlite from 'node-sqlite3-wasm';
import type { SqlHandle } from '../../apps/app/src/platform/native/sql-store';

/** Real SQLite, in memory by default, behind op-sqlite's interface. Keep it to restart an app on it. */
export function openSqliteHandle(file?: string): SqlHandle & { close: () => void } {
  const database = new sqlite.Database(file);
  let queue: Promise<unknown> = Promise.resolve();

  return {
    close: () => database.close(),
    executeSync: (sql) => database.exec(sql),
    transaction(work) {
      const done = queue.then(async () => {
        database.exec('BEGIN');
        try {
          await work({ execute: async (sql, params) => ({ rows: database.all(sql, params) }) });
          database.exec('COMMIT');
        } finally {
          if (database.inTransaction) database.exec('ROLLBACK');
        }
      });
      queue = done.catch(() => {});
      return done;
    },
  };
}
