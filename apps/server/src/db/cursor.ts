import { randomUUID } from 'node:crypto';
import type { Compilable } from 'kysely';
import type { Db } from './transaction';

/** Reads a large result in bounded memory. A SQL cursor, since pg-cursor cannot use a pipeline. */
export async function* readInBatches<Row>(
  db: Db,
  query: Compilable<Row>,
  batchSize = 1000,
): AsyncGenerator<Row[]> {
  const cursorName = `"${randomUUID()}"`;
  const { sql, parameters } = query.compile();
  await db.sendStatement({
    text: `DECLARE ${cursorName} NO SCROLL CURSOR FOR ${sql}`,
    values: [...parameters],
  });
  for (;;) {
    const { rows } = await db.sendStatement({ text: `FETCH ${batchSize} FROM ${cursorName}` });
    if (rows.length > 0) yield rows as Row[];
    if (rows.length < batchSize) break;
  }
  await db.sendStatement({ text: `CLOSE ${cursorName}` });
}
