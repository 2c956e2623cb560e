import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { accountRoutes } from '@timesheet/core/api/accounts';
import { payExportRoutes } from '@timesheet/core/api/pay-exports';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createSqlStore } from '../../apps/app/src/platform/native/sql-store';
import { openStore } from '../../apps/app/src/platform/web/store';
import {
  databaseName,
  dropDatabase,
  ensureDatabase,
  runSql,
  scratchDatabaseUrl,
} from '../../dev/database';
import { localApi } from '../../dev/local-api';
import { startTestServer } from '../support/server';
import { openSqliteHandle } from '../support/sqlite-handle';
import { FIXTURES, loadIndexedDb, loginOf, outboxOn, sessionsOn } from './devices';

async function loadDatabase(dump: Buffer) {
  const url = scratchDatabaseUrl();
  await ensureDatabase(url);
  const [{ is_superuser }] = await runSql(url, 'SHOW is_superuser');
  const asTheServer = `ALTER DATABASE ${databaseName(url)} OWNER TO timesheet_app; SET ROLE timesheet_app;`;
  await runSql(url, (is_superuser === 'on' ? asTheServer : '') + gunzipSync(dump).toString());
  return url;
}

describe.each(readdirSync(FIXTURES))('what version %s stored', async (version) => {
  const fileOf = (name: string) => new URL(`${version}/${name}`, FIXTURES);
  const databaseUrl = await loadDatabase(readFileSync(fileOf('database.sql.gz')));
  afterAll(() => dropDatabase(databaseUrl));
  const server = await startTestServer({ databaseUrl });
  const signIn = async (name: string) =>
    localApi(server.app, (await server.api(accountRoutes.signIn, { body: loginOf(name) })).token);

  function openPhone() {
    const folder = mkdtempSync(join(tmpdir(), 'timesheet-phone-'));
    copyFileSync(fileOf('phone.sqlite'), join(folder, 'copy'));
    const handle = openSqliteHandle(join(folder, 'copy'));
    onTestFinished(() => {
      handle.close();
      rmSync(folder, { recursive: true });
    });
    return createSqlStore(handle);
  }

  async function openBrowser() {
    await loadIndexedDb(JSON.parse(readFileSync(fileOf('browser.json'), 'utf8')));
    return openStore();
  }

  test('its database migrates, takes the same password, and gives the same locked export', async () => {
    const admin = await signIn('claire');
    const [period] = (await admin(payPeriodRoutes.list, { query: {} })).items;
    const { bytes } = await admin(payExportRoutes.csv, { params: period, query: {} });
    expect(Buffer.from(bytes).toString()).toBe(readFileSync(fileOf('export.csv'), 'utf8'));
  });

  test.each([
    ['phone', openPhone],
    ['browser', openBrowser],
  ])('its %s is still signed in offline, and sends what it had not sent', async (_device, open) => {
    const store = await open();
    const sessions = sessionsOn(store);
    await sessions.restore();
    const outbox = outboxOn(store, sessions.state().session.user.id, await signIn('chloe'));
    await outbox.start();
    await outbox.flush();
    outbox.stop();
    expect(
      Object.fromEntries(outbox.records().map(({ kind, answer }) => [kind, answer])),
    ).toMatchObject({
      punch: { workDate: '2027-01-14', workedMin: 420 },
      tick: { label: 'Restock', done: true },
      message: { body: 'Terminé' },
    });
    expect(outbox.records().find(({ kind }) => kind === 'resubmission').state).toBe('sent');
  });
});
