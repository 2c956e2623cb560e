import { clientRoutes } from '@timesheet/core/api/clients';
import { segmentRoutes } from '@timesheet/core/api/segments';
import { siteRoutes } from '@timesheet/core/api/sites';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';

const LYON = { lat: 45.76, lng: 4.84 };
const geocode = (address) =>
  address === 'Lyon'
    ? Promise.resolve({ ...LYON, approximate: true })
    : Promise.reject(new Error('down'));
const server = await startTestServer({ geocoder: { geocode }, settings: { logLevel: 'error' } });
const firm = await createFirm(server);
const create = (body) =>
  firm.admin.api(siteRoutes.create, { body: { name: 'Hub', address: 'Lyon', ...body } });
const namesFor = async (member, query = {}) =>
  (await member.api(siteRoutes.list, { query })).items.map(({ name }) => name);

test('a new site gets its address’s pin, a 150 m fence and the company’s zone', async () => {
  expect(await create({})).toMatchObject({ ...LYON, radiusM: 150, timeZone: 'UTC' });
});

test('a site is saved without a pin when the geocoder fails', async () => {
  expect(await create({ address: 'Elsewhere' })).toMatchObject({ lat: null, lng: null });
});

test('half a position, and another company’s client, are refused by field', async () => {
  const stranger = await createFirm(server);
  const { id: clientId } = await stranger.admin.api(clientRoutes.create, {
    body: { name: 'Theirs' },
  });
  await expect(create({ clientId })).rejects.toMatchObject({
    status: 404,
    details: { field: 'clientId' },
  });
  await expect(create({ lat: 1 })).rejects.toMatchObject({
    status: 400,
    details: { field: 'lat' },
  });
});

test('search and order ignore case and accents, and a narrowed manager gets their sites only', async () => {
  const { id } = await create({ name: 'Zone hôtel' });
  await create({ name: 'école HOTEL' });
  expect(await namesFor(firm.admin, { search: 'Hôtel' })).toEqual(['école HOTEL', 'Zone hôtel']);
  expect(await namesFor(firm.admin, { search: '%' })).toEqual([]);
  expect(await namesFor(await firm.addPerson('manager', { siteIds: [id] }))).toEqual([
    'Zone hôtel',
  ]);
});

test('the list can be narrowed to one client’s sites', async () => {
  const { id: clientId } = await firm.admin.api(clientRoutes.create, { body: { name: 'Norda' } });
  await create({ name: 'Norda yard', clientId });
  expect(await namesFor(firm.admin, { clientId })).toEqual(['Norda yard']);
});

test('the client filter does not tell an employee whose a site is', async () => {
  const { id: clientId } = await firm.admin.api(clientRoutes.create, { body: { name: 'Alvea' } });
  await create({ name: 'Alvea yard', clientId });
  const employee = await firm.addPerson('employee');
  expect(await namesFor(employee, { clientId })).toEqual(await namesFor(employee));
});

test('two segments cannot share a code, in any letter case', async () => {
  await firm.admin.api(segmentRoutes.create, { body: { name: 'Logistics', code: 'LOG' } });
  const twin = firm.admin.api(segmentRoutes.create, { body: { name: 'Logging', code: 'log' } });
  await expect(twin).rejects.toMatchObject({ code: 'segment_code_taken' });
});
