// Saves what this version stores, in PostgreSQL and on each kind of device, for later ones to open.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { accountRoutes } from '@timesheet/core/api/accounts';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { missionRoutes } from '@timesheet/core/api/missions';
import { payExportRoutes } from '@timesheet/core/api/pay-exports';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { peopleRoutes } from '@timesheet/core/api/people';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { siteRoutes } from '@timesheet/core/api/sites';
import { placeOfShift } from '@timesheet/core/clock/local-entry';
import { nextTick } from '@timesheet/core/missions/ticks';
import { createServer } from '@timesheet/server/server';
import { punchKind } from '../../apps/app/src/features/clock/punch-kind';
import { resubmissionKind } from '../../apps/app/src/features/hours/resubmission-kind';
import { messageKind } from '../../apps/app/src/features/messages/message-kind';
import { tickKind } from '../../apps/app/src/features/tasks/tick-kind';
import { createSqlStore } from '../../apps/app/src/platform/native/sql-store';
import { openStore } from '../../apps/app/src/platform/web/store';
import { dropDatabase, openDevDatabase, scratchDatabaseUrl } from '../../dev/database';
import { localApi } from '../../dev/local-api';
import { sourceScripts } from '../../dev/source-scripts';
import { version } from '../../package.json';
import { openSqliteHandle } from '../support/sqlite-handle';
import { dumpIndexedDb, FIXTURES, loginOf, NOW, offline, outboxOn, sessionsOn } from './devices';

const pathOf = (file: string) => fileURLToPath(new URL(`${version}/${file}`, FIXTURES));
rmSync(pathOf(''), { recursive: true, force: true });
mkdirSync(pathOf(''), { recursive: true });

const url = scratchDatabaseUrl();
const database = await openDevDatabase(url);
const server = await createServer({
  database,
  mailer: null,
  geocoder: null,
  scripts: sourceScripts,
  now: () => new Date(NOW),
  settings: { jwtSecret: randomUUID() },
});

const visitor = localApi(server);
const claire = await visitor(accountRoutes.signUp, {
  body: { companyName: 'Tessier', name: 'Claire', timeZone: 'Europe/Paris', ...loginOf('claire') },
});
const admin = localApi(server, claire.token);
const { code } = await admin(peopleRoutes.invite, {
  body: { name: 'Chloé Marchand', role: 'employee', hourlyCost: '18.60', ...loginOf('chloe') },
});
const chloe = await visitor(accountRoutes.acceptInvite, { body: { code, ...loginOf('chloe') } });
const userId = chloe.user.id;
const { id: siteId } = await admin(siteRoutes.create, { body: { name: 'Hôtel', address: 'Lyon' } });
const mission = await admin(missionRoutes.create, {
  body: { siteId, title: 'Rooms', tasks: [{ label: 'Restock', repeats: true }] },
});
const [start, end] = ['2027-01-14T08:00:00.000Z', '2027-01-14T16:00:00.000Z'];
const shift = await admin(shiftRoutes.create, {
  body: { userId, siteId, missionId: mission.id, start, end, breakMin: 60 },
});
const entry = await localApi(server, chloe.token)(entryRoutes.punch, {
  params: { id: randomUUID() },
  body: { siteId, clockIn: '2026-12-31T21:00:00Z', clockOut: '2027-01-01T05:00:00Z' },
});
await admin(decisionRoutes.validate, { params: entry, body: { version: entry.version } });
// One for each device, since a resubmission applies only once.
const rejectedEntries = [];
for (const date of ['2027-01-11', '2027-01-12']) {
  const { id, version: entryVersion } = await localApi(server, chloe.token)(entryRoutes.punch, {
    params: { id: randomUUID() },
    body: { siteId, clockIn: `${date}T08:00:00Z`, clockOut: `${date}T16:00:00Z` },
  });
  const body = { version: entryVersion, reason: 'No break' };
  rejectedEntries.push(await admin(decisionRoutes.reject, { params: { id }, body }));
}
const period = await admin(payPeriodRoutes.create, {
  body: { start: '2026-12-01', end: '2026-12-31' },
});
await admin(payPeriodRoutes.lock, { params: period, body: {} });
writeFileSync(
  pathOf('export.csv'),
  (await admin(payExportRoutes.csv, { params: period, query: {} })).bytes,
);

const dump = execFileSync(
  'pg_dump',
  ['--inserts', '--no-owner', '--no-privileges', '--enable-row-security', url],
  {
    env: { ...process.env, PGOPTIONS: '-c app.system=on' },
    encoding: 'utf8',
  },
);
// Without psql's own commands, any driver can load it.
writeFileSync(pathOf('database.sql.gz'), gzipSync(dump.replace(/^\\(un)?restrict .*/gm, '')));
await server.close();
await database.close();
await dropDatabase(url);

const day = { id: randomUUID(), clockIn: start, clockOut: end, breaks: [] };
const phone = openSqliteHandle(pathOf('phone.sqlite'));
for (const store of [createSqlStore(phone), openStore()]) {
  await sessionsOn(store).start(chloe);
  const outbox = outboxOn(store, userId, offline);
  await outbox.save(punchKind, {
    id: day.id,
    payload: { ...placeOfShift(shift), ...day, kind: 'work', userId, userName: chloe.user.name },
  });
  const tick = { ...nextTick(mission.tasks[0], shift.id, NOW), label: 'Restock' };
  await outbox.save(tickKind, { id: tickKind.laneOf(tick), payload: tick });
  await outbox.save(messageKind, {
    id: randomUUID(),
    payload: { threadId: claire.user.id, body: 'Terminé' },
  });
  const rejectedEntry = rejectedEntries.pop();
  const correction = { version: rejectedEntry.version, breakMin: 30, reason: 'Break added' };
  await outbox.save(resubmissionKind, {
    id: rejectedEntry.id,
    payload: { entryId: rejectedEntry.id, correction, label: rejectedEntry.workDate },
  });
}
phone.close();
writeFileSync(pathOf('browser.json'), JSON.stringify(await dumpIndexedDb(), null, 2));
process.exit();
