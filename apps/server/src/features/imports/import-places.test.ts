import { clientRoutes } from '@timesheet/core/api/clients';
import { exportRoutes } from '@timesheet/core/api/imports';
import { segmentRoutes } from '@timesheet/core/api/segments';
import { siteRoutes } from '@timesheet/core/api/sites';
import { expect, test, vi } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { importer } from '../../../../../test/support/imports';
import { startTestServer } from '../../../../../test/support/server';

const geocode = async (address) => ({ lat: 45.7, lng: 4.8, approximate: !/^\d/.test(address) });
const server = await startTestServer({ geocoder: { geocode } });

test('clients are matched by name, and a new rate changes theirs', async () => {
  const { admin } = await createFirm(server);
  const { upload, errors } = importer(admin, 'clients');
  await upload('Raison sociale;Tarif horaire;Actif\nTotal;31,50 €;oui\nHôtel Bellerive;;non');
  expect(await upload('Customer,Rate\nHOTEL BELLERIVE,28\nKestrel,')).toEqual({
    created: 1,
    updated: 1,
    unchanged: 0,
  });
  expect((await admin.api(clientRoutes.list, { query: {} })).items).toMatchObject([
    { name: 'Hôtel Bellerive', billRate: '28.00', active: false },
    { name: 'Kestrel', billRate: null },
    { name: 'Total', billRate: '31.50', active: true },
  ]);
  expect(await errors('Client\nKestrel\nkestrel')).toEqual([[3, 'Client', 'import_same_name']]);

  const { bytes } = await admin.api(exportRoutes.clients, { query: { language: 'fr' } });
  expect(await upload(bytes)).toEqual({ created: 0, updated: 0, unchanged: 3 });
});

test('sites get their client, segment and pin, and their export imports as all unchanged', async () => {
  const { admin, addSite } = await createFirm(server);
  const { save, upload } = importer(admin, 'sites');
  await admin.api(segmentRoutes.create, { body: { name: 'Logistics', code: 'LOG' } });
  await addSite({ name: 'Depot', address: '2 Mill Lane' });
  const file = [
    'Chantier;Adresse;CP;Ville;Client;Segment;Lat;Long;Rayon',
    'Annex;;;Lyon;;;;;',
    'Harbour;4 quai Rambaud;69002;Lyon;Kestrel;log;;;1 500 m',
    'Quarry;;;;Kestrel;Logistics;45,125;-1,5;',
  ].join('\n');
  await save(file, { 'client:kestrel': 'create:Kestrel' });

  const imported = async () =>
    (await admin.api(siteRoutes.list, { query: {} })).items.filter(({ name }) => name !== 'Depot');
  await vi.waitFor(async () => expect((await imported())[1].lat).toBe(45.7), 20_000);
  expect(await imported()).toMatchObject([
    { name: 'Annex', address: 'Lyon', lat: null, radiusM: 150 },
    {
      address: '4 quai Rambaud, 69002 Lyon',
      clientName: 'Kestrel',
      segmentName: 'Logistics',
      radiusM: 1500,
    },
    { name: 'Quarry', lat: 45.125, lng: -1.5, clientName: 'Kestrel', segmentName: 'Logistics' },
  ]);
  for (const language of ['fr', 'en']) {
    const { bytes } = await admin.api(exportRoutes.sites, { query: { language } });
    expect(await upload(bytes)).toEqual({ created: 0, updated: 0, unchanged: 5 });
  }
  expect((await save('Site,Radius\nDepot,300')).questions).toMatchObject([{ kind: 'namesake' }]);
});

test('rows keep the rules of the site form', async () => {
  const firm = await createFirm(server);
  const { errors, upload } = importer(firm.admin, 'sites');
  expect(
    await errors('Site,Radius,Lat,Lng,Time zone\nA,5,,,\nB,,45,,\nC,,95,4,\nD,,,,Mars/Olympus'),
  ).toEqual([
    [2, 'Radius', 'bad_radius'],
    [3, 'Lat', 'half_position'],
    [4, 'Lat', 'invalid'],
    [5, 'Time zone', 'bad_time_zone'],
  ]);

  await importer(firm.admin, 'clients').upload('Client\nKestrel\nOsprey');
  await upload('Site,Client\nDepot,Kestrel');
  await firm.validate(
    await firm.punch(firm.admin, {
      clockIn: '2027-01-11T09:00:00Z',
      clockOut: '2027-01-11T17:00:00Z',
    }),
  );
  expect(await errors('Site,Client\nDepot,Osprey')).toEqual([[2, 'Client', 'site_has_history']]);
});

test.each(['sites', 'clients'] as const)(
  'a line break in the name of %s becomes a space',
  async (kind) => {
    const firm = await createFirm(server);

    const { preview } = await importer(firm.admin, kind).review('Name,Active\n"North\nYard",yes');

    expect(preview).toMatchObject([{ cells: { name: 'North Yard' } }]);
  },
);
