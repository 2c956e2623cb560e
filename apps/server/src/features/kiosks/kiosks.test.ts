import { accountRoutes } from '@timesheet/core/api/accounts';
import { entryRoutes } from '@timesheet/core/api/entries';
import { kioskRoutes } from '@timesheet/core/api/kiosks';
import { peopleRoutes } from '@timesheet/core/api/people';
import { ROUTES } from '@timesheet/core/api/table';
import { isRightPin } from '@timesheet/core/clock/pin';
import { addMinutes } from '@timesheet/core/time/instants';
import { beforeEach, expect, test } from 'vitest';
import { localApi } from '../../../../../dev/local-api';
import { problemOf } from '../../../../../test/support/accounts';
import { createFirm } from '../../../../../test/support/firm';
import { planShift } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const at = (time, day = 14) => `2027-01-${day}T${time}:00.000Z`;
const pair = (code) => server.api(kioskRoutes.pair, { body: { code } });
beforeEach(() => void (server.clock.now = at('12:00')));

async function setUp() {
  const firm = await createFirm(server);
  const { api } = firm.admin;
  const worker = await firm.addPerson('employee', { phone: '0639980000' });
  const { pin } = await api(kioskRoutes.issuePin, {
    params: worker,
    body: { siteId: firm.site.id },
  });
  const { code } = await api(kioskRoutes.create, {
    body: { siteId: firm.site.id, name: 'Gate B' },
  });
  const paired = await pair(code.toLowerCase());
  return {
    firm,
    api,
    worker,
    pin,
    code,
    kiosk: { ...paired, api: localApi(server.app, paired.token) },
  };
}

test('a pairing code works once, for an hour', async () => {
  const { api, kiosk, code } = await setUp();
  expect(await problemOf(pair(code))).toBe('bad_pairing_code');
  expect((await pair((await api(kioskRoutes.newCode, { params: kiosk })).code)).id).toBe(kiosk.id);

  const late = await api(kioskRoutes.newCode, { params: kiosk });
  server.clock.now = at('13:01');
  expect(await problemOf(pair(late.code))).toBe('bad_pairing_code');
});

test('a kiosk’s token opens its own state and the punch route, and no other', async () => {
  const { kiosk } = await setUp();
  const params = new Proxy({}, { get: () => kiosk.id });
  const open = [];
  for (const route of ROUTES.filter(({ roles }) => roles !== 'public')) {
    const problem = await kiosk.api(route, { params }).catch((error) => error.problem);
    if (problem !== 'forbidden') open.push(`${route.method} ${route.path}`);
  }
  expect(open.sort()).toEqual(['GET /kiosk/state', 'PUT /time-entries/:id']);
});

test('a kiosk punches at its site alone, under its own name, and needs no location', async () => {
  const { firm, worker, kiosk } = await setUp();
  const yard = await firm.addSite();
  const punch = (more) =>
    firm.punch(kiosk, { userId: worker.id, clockIn: at('08:00'), inLat: null, ...more });
  const atYard = await firm.punch(worker, {
    siteId: yard.id,
    clockIn: at('05:00'),
    clockOut: at('06:00'),
  });

  expect(await punch()).toMatchObject({
    userId: worker.id,
    punchedByName: 'Gate B',
    flags: ['unplanned'],
  });
  expect(await problemOf(punch({ siteId: yard.id }))).toBe('not_found');
  expect(await problemOf(punch({ id: atYard.id }))).toBe('not_found');
  expect(await problemOf(punch({ userId: null }))).toBe('required');
  expect(await problemOf(punch({ kind: 'travel' }))).toBe('forbidden');
});

test('a kiosk cannot read or close a travel entry at its site', async () => {
  const { firm, worker, kiosk } = await setUp();
  const { id, clockIn } = await firm.punch(worker, { kind: 'travel', clockIn: at('07:00') });
  const upload = firm.punch(kiosk, { id, userId: worker.id, clockIn, clockOut: at('08:00') });
  expect(await problemOf(upload)).toBe('not_found');
});

test('a kiosk holds its site’s people with a PIN, and no rate, contact detail, note or position', async () => {
  const { firm, api, worker, kiosk, pin } = await setUp();
  await api(peopleRoutes.update, { params: worker, body: { hourlyCost: '21.37' } });
  const [planned, elsewhere, noPin] = await Promise.all(
    [1, 2, 3].map(() => firm.addPerson('employee')),
  );
  for (const person of [planned, noPin])
    await planShift(firm, person, '2027-01-15 09:00 17:00', { note: 'Private' });
  for (const person of [planned, elsewhere])
    await person.api(kioskRoutes.choosePin, { body: { pin: '402917' } });
  const { id, clockIn } = await firm.punch(worker, { clockIn: at('08:00'), note: 'Private' });

  const state = await kiosk.api(kioskRoutes.state);
  const answer = await firm.punch(kiosk, { id, userId: worker.id, clockIn, clockOut: at('11:00') });
  expect(state.people.map((person) => person.id).sort()).toEqual([worker.id, planned.id].sort());
  expect(
    await isRightPin(pin, state.people.find((person) => person.id === worker.id).pinHash),
  ).toBe(true);
  expect(JSON.stringify([{ ...state, token: '' }, answer])).not.toMatch(
    /cost|rebill|21\.37|@|0639980000|Private|Lat"|"402917"/i,
  );
});

test('an admin sees which of a site’s people still need a PIN', async () => {
  const { firm, api, worker } = await setUp();
  const planned = await firm.addPerson('employee', { name: 'Ana' });
  await planShift(firm, planned, '2027-01-15 09:00 17:00');

  const { items } = await api(kioskRoutes.people, { params: firm.site, query: {} });
  expect(items).toEqual([
    { id: planned.id, name: planned.name, hasPin: false },
    { id: worker.id, name: worker.name, hasPin: true },
  ]);
});

test('a PIN signs nobody in, and one that is easy to guess is refused', async () => {
  const { api, firm } = await setUp();
  const email = `${crypto.randomUUID()}@example.com`;
  const { user, code } = await api(peopleRoutes.invite, {
    body: { name: 'Amira', email, role: 'employee' },
  });
  const { token } = await server.api(accountRoutes.acceptInvite, {
    body: { code, password: 'seven green lorries' },
  });
  const { pin } = await api(kioskRoutes.issuePin, { params: user, body: { siteId: firm.site.id } });
  await expect(
    server.api(accountRoutes.signIn, { body: { email, password: pin } }),
  ).rejects.toMatchObject({ status: 401 });

  const choose = (typed) =>
    problemOf(localApi(server.app, token)(kioskRoutes.choosePin, { body: { pin: typed } }));
  for (const simple of ['000000', '123456', '654321', '121212'])
    expect(await choose(simple)).toBe('pin_too_simple');
  for (const bad of ['4029', '40291a', '']) expect(await choose(bad)).toBe('bad_pin');
});

test('a revoked kiosk reads nothing, and for 14 days hands in what it punched before, flagged', async () => {
  const { firm, api, worker, kiosk } = await setUp();
  const punch = (clockIn) =>
    firm.punch(kiosk, { userId: worker.id, clockIn, clockOut: addMinutes(clockIn, 30) });
  await api(kioskRoutes.revoke, { params: kiosk });
  server.clock.now = at('12:00', 20);

  expect(await problemOf(kiosk.api(kioskRoutes.state))).toBe('kiosk_revoked');
  expect(await problemOf(api(kioskRoutes.newCode, { params: kiosk }))).toBe('wrong_status');
  expect((await punch(at('08:00'))).flags).toContain('revoked_kiosk');
  expect(await problemOf(punch(at('12:01')))).toBe('punched_after_revocation');
  server.clock.now = at('12:01', 28);
  expect(await problemOf(punch(at('09:00')))).toBe('unauthenticated');
  expect((await api(entryRoutes.list, { query: {} })).items).toHaveLength(1);
});
