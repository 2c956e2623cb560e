import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { accountRoutes } from '@timesheet/core/api/accounts';
import { entryRoutes } from '@timesheet/core/api/entries';
import { payExportRoutes } from '@timesheet/core/api/pay-exports';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { openDatabase } from '@timesheet/server/db/database';
import { expect, onTestFinished, test } from 'vitest';
import { databaseName } from '../../dev/database';
import { emailOf, FACES, PASSWORD } from '../../dev/demo/cast';
import { seedDemo } from '../../dev/demo/seed';
import { PROJECT_ROOT } from '../../dev/environment';
import { postgresPrograms, run, startCluster } from './support/cluster';
import { signUp } from './support/company';
import { startProcess } from './support/process';

const cluster = await startCluster();
const emptyCluster = await startCluster();

/** The commands that the operations page gives. */
async function readDocumentedCommands() {
  const page = await readFile(join(PROJECT_ROOT, 'docs/operations.md'), 'utf8');
  const section = page.split('\n## ').find((text) => text.startsWith('Backups'));
  const blocks = [...section.matchAll(/```sh\n(.*?)```/gs)].map(([, commands]) => commands);
  const [dump, restoreAsOwner, restoreAsSuperuser] = blocks;
  return { dump, restoreAsOwner, restoreAsSuperuser };
}

async function runShell(script: string, variables: object) {
  const cwd = await mkdtemp(join(tmpdir(), 'timesheet-backup-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  const PATH = postgresPrograms() + delimiter + process.env.PATH;
  await run('sh', ['-ec', script], { cwd, env: { PATH, ...variables } });
}

async function digestOfEveryTable(url: string) {
  const ask = (sql: string) => cluster.asSuperuser(sql, databaseName(url));
  const tables = await ask(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  const digests = tables.map(
    ({ tablename }) =>
      `SELECT '${tablename}' AS name, md5(string_agg(t::text, '' ORDER BY t::text)) FROM ${tablename} AS t`,
  );
  return ask(`${digests.join(' UNION ALL ')} ORDER BY name`);
}

test('a backup restored into an empty database gives the same locked export, byte for byte', async () => {
  const [DATABASE_URL, NEW_DATABASE_URL] = [
    await cluster.createDatabase(),
    await cluster.createDatabase(),
  ];
  const database = await openDatabase(DATABASE_URL);
  await seedDemo(database);
  await database.close();
  const original = await startProcess({ DATABASE_URL });
  const { token } = await original.as()(accountRoutes.signIn, {
    body: { email: emailOf(FACES.payroll), password: PASSWORD },
  });
  const periods = await original.as(token)(payPeriodRoutes.list, { query: {} });
  const input = { params: periods.items.find(({ locked }) => locked), query: {} };
  const before = Buffer.from((await original.as(token)(payExportRoutes.csv, input)).bytes);
  expect(before.toString()).toContain('Chloé Marchand');

  // Stopped only so that no nightly job changes a table between the dump and the comparison.
  await original.stop('SIGTERM');
  const { dump, restoreAsOwner } = await readDocumentedCommands();
  await runShell(dump + restoreAsOwner, { DATABASE_URL, NEW_DATABASE_URL });
  expect(await digestOfEveryTable(NEW_DATABASE_URL)).toEqual(
    await digestOfEveryTable(DATABASE_URL),
  );

  const restored = await startProcess({ DATABASE_URL: NEW_DATABASE_URL });
  const after = await restored.as(token)(payExportRoutes.csv, input);
  expect(before.equals(after.bytes)).toBe(true);

  const newcomer = await signUp(restored);
  expect(await newcomer.punchADay()).toMatchObject({ workedMin: 480 });
  expect((await restored.as(newcomer.token)(payPeriodRoutes.list, { query: {} })).items).toEqual(
    [],
  );
});

test('a superuser’s backup restores on a new database server', async () => {
  const original = await startProcess({ DATABASE_URL: cluster.superuserUrl });
  const { token, punchADay } = await signUp(original);
  const entry = await punchADay();

  const { dump, restoreAsSuperuser } = await readDocumentedCommands();
  await runShell(dump + restoreAsSuperuser, {
    DATABASE_URL: cluster.superuserUrl,
    NEW_DATABASE_URL: emptyCluster.superuserUrl,
  });

  const restored = await startProcess({ DATABASE_URL: emptyCluster.superuserUrl });
  expect(await restored.as(token)(entryRoutes.get, { params: entry })).toMatchObject(entry);
});
