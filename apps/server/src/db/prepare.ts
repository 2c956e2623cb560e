import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './transaction';

class Placeholder {
  constructor(readonly name: string) {}
}

let statementCount = 0;

/**
 * For the queries that every punch runs: compiled once, and planned once per connection.
 * `build` receives placeholders, not values, so it can put them in the query but not read them.
 * A prepared query is sent as it is called, so several in one `Promise.all` run in that order.
 */
export function prepare<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const name = `s${statementCount++}`;
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, args) => {
    if (!compiled) {
      const placeholders = Object.keys(args).map((key) => [key, new Placeholder(key)]);
      compiled = build(db, Object.fromEntries(placeholders) as Args).compile();
    }
    const values = compiled.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    const { rows } = await db.sendStatement({ name, text: compiled.sql, values });
    return rows as Row[];
  };
}
