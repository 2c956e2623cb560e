import type { Compilable, CompiledQuery } from 'kysely';
import { nameStatement, type Db } from './transaction';

class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * For the few queries on the way of every punch: built once, and planned once per connection.
 * `build` receives placeholders, not values, so it can put them in the query but not look at them.
 */
export function prepare<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, args) => {
    if (!compiled) {
      const placeholders = Object.keys(args).map((name) => [name, new Placeholder(name)]);
      compiled = build(db, Object.fromEntries(placeholders) as Args).compile();
      nameStatement(compiled.sql);
    }
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
