import { ROUTES } from '@timesheet/core/api/table';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { Cases } from '../access/case';
import { createWorld } from '../access/world';
import { startTestServer } from '../support/server';
import { badRequests } from './spoil';

const server = await startTestServer();
const { app, database } = server;

// The access test keeps a request that succeeds for every route. Each is spoiled here in every way.
const known = new Map();
for (const build of Object.values(
  import.meta.glob<Cases>('../access/cases/*.ts', { eager: true, import: 'default' }),
)) {
  const world = await createWorld(server);
  for (const [name, found] of Object.entries(await build(world)))
    known.set(name, { ...found, world });
}

await database.systemPool.query(`
  CREATE FUNCTION note_write() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN PERFORM set_config('test.wrote', TG_TABLE_NAME, true); RETURN NULL; END $$;
  DO $$ DECLARE name text; BEGIN
    FOR name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'throttles' LOOP
      EXECUTE format('CREATE TRIGGER note_write AFTER INSERT OR UPDATE OR DELETE ON %I
        FOR EACH ROW EXECUTE FUNCTION note_write()', name);
    END LOOP;
  END $$`);

/** The tables that the latest request would have changed for good. */
let written: string[] = [];

const noteAndUndo = (work) => async (db) => {
  await sql`SAVEPOINT untouched`.execute(db);
  const result = await work(db);
  const { rows } = await sql`SELECT current_setting('test.wrote', true) AS name`.execute(db);
  if (rows[0].name) written.push(rows[0].name);
  await sql`ROLLBACK TO untouched`.execute(db);
  return result;
};
const { inCompany, acrossCompanies } = database;
database.inCompany = (id, work, options) => inCompany(id, noteAndUndo(work), options);
database.acrossCompanies = (work) => acrossCompanies(noteAndUndo(work));

function faultOf({ statusCode, body }, isRefused: boolean) {
  if (statusCode < 400) return isRefused && 'was accepted';
  if (statusCode >= 500) return `was answered ${statusCode}`;
  if (written.length > 0) return `was refused, yet wrote to ${written.join()}`;
  const { code, message } = JSON.parse(body);
  return !(code && message?.length < 1000) && `was refused unclearly: ${body.slice(0, 100)}`;
}

test('a write is noticed', async () => {
  await known.get('POST /sites').world.firm.addSite();
  expect(written).not.toEqual([]);
});

test.each(ROUTES.map((route) => [`${route.method} ${route.path}`, route]))(
  '%s refuses bad input clearly, and writes nothing',
  async (name, route) => {
    const { world, roles, input = {} } = known.get(name);
    const caller = roles === 'anyone' ? undefined : world.callers[roles[0]];
    const good = typeof input === 'function' ? input(caller ?? world.employee) : input;
    const authorization = caller ? { authorization: `Bearer ${caller.token}` } : {};

    const faults = [];
    for (const { label, isRefused, headers, ...request } of badRequests(route, good)) {
      written = [];
      const answer = await app.inject({ ...request, headers: { ...headers, ...authorization } });
      const fault = faultOf(answer, isRefused);
      if (fault) faults.push(`${label} ${fault}`);
    }
    expect(faults).toEqual([]);
  },
);
