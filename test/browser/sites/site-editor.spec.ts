import { clientRoutes } from '@timesheet/core/api/clients';
import { siteRoutes } from '@timesheet/core/api/sites';
import { expect, ON_SITE, PHONE, test } from '../support/fixtures';

test('an address that is not found is pinned by position, by paste or by dragging', async ({
  firm,
  open,
}) => {
  const page = await open(firm.admin, '/app/sites?add=1', { ...ON_SITE, reducedMotion: 'reduce' });
  const editor = page.getByRole('dialog', { name: 'New site' });
  const coordinates = editor.getByLabel('Coordinates');
  await editor.getByLabel('Name').fill('Quarry');
  await editor.getByLabel('Address').fill('Zzyxqw');
  await editor.getByLabel('Address').press('Enter');
  await expect(editor.getByText('This address was not found')).toBeVisible();

  await editor.getByRole('button', { name: 'Use my position' }).click();
  await expect(coordinates).toHaveValue('45.75, 4.85');

  await coordinates.fill('behind the church');
  await coordinates.press('Enter');
  await expect(coordinates).toHaveAccessibleDescription(/latitude then longitude/);
  await coordinates.fill('48°30\'00"N 2°15\'00"E');

  await editor.getByRole('img', { name: 'Pin of Quarry' }).hover();
  await page.mouse.down();
  const map = (await editor.getByRole('region', { name: 'Map' }).boundingBox())!;
  await page.mouse.move(map.x + map.width * 0.75, map.y + map.height / 2, { steps: 4 });
  await page.mouse.up();
  await expect(coordinates).toHaveValue(/^48\.\d+, 2\.25\d+$/);
  const [lat, lng] = (await coordinates.inputValue()).split(', ').map(Number);

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await editor.getByRole('button', { name: 'Save' }).click();
  await expect(editor).toBeHidden();
  const { items } = await firm.admin.api(siteRoutes.list, { query: { search: 'Quarry' } });
  expect(items).toMatchObject([{ lat, lng }]);
});

test('a site with validated hours is copied for its new client, not moved', async ({
  firm,
  open,
}) => {
  const client = (name: string) => firm.admin.api(clientRoutes.create, { body: { name } });
  const [norda] = [await client('Norda'), await client('Kestrel')];
  const hub = await firm.addSite({ name: 'Hub', clientId: norda.id });
  const day = { siteId: hub.id, clockIn: '2027-01-13T08:00:00Z', clockOut: '2027-01-13T16:00:00Z' };
  await firm.validate(await firm.punch(await firm.addPerson('employee'), day));

  const page = await open(firm.admin, '/app/sites', PHONE);
  await page.getByRole('button', { name: /^Hub/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('combobox', { name: 'Client' }).click();
  await page.getByRole('dialog', { name: 'Client' }).getByRole('searchbox').fill('kes');
  await expect(page.getByRole('option')).toHaveText(['Kestrel']);
  await page.getByRole('option').click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Create a copy' }).click();

  const owners = async () =>
    (await firm.admin.api(siteRoutes.list, { query: { search: 'Hub' } })).items
      .map(({ id, clientName }) => `${id === hub.id ? 'original' : 'copy'} ${clientName}`)
      .sort();
  await expect.poll(owners).toEqual(['copy Kestrel', 'original Norda']);
});

const MAP_STYLE_URL = 'https://maps.example/style.json';

async function openWithMapStyle({ firm, open, startServer }) {
  const { url } = await startServer({ settings: { mapStyleUrl: MAP_STYLE_URL } });
  const page = await open(firm.admin, '/app', { baseURL: url });
  await page.route(MAP_STYLE_URL, (route) =>
    route.fulfill({ json: { version: 8, sources: {}, layers: [] } }),
  );
  return page;
}

test('the map is drawn with the style that the operator names', async ({
  firm,
  open,
  startServer,
}) => {
  const page = await openWithMapStyle({ firm, open, startServer });
  const style = page.waitForResponse(MAP_STYLE_URL);
  await page.getByRole('link', { name: 'Sites' }).click();
  expect((await style).ok()).toBe(true);
  await expect(page.getByRole('img', { name: 'Pin of Depot' })).toBeVisible();
});

test('a street map for a new site starts at the existing sites', async ({
  firm,
  open,
  startServer,
}) => {
  const page = await openWithMapStyle({ firm, open, startServer });
  await page.getByRole('link', { name: 'Sites' }).click();
  await expect(page.getByRole('img', { name: 'Pin of Depot' })).toBeVisible();
  const editor = page.getByRole('dialog', { name: 'New site' });

  await page.getByRole('button', { name: 'Add site' }).click();
  await editor.getByRole('region', { name: 'Map' }).click();

  await expect(editor.getByLabel('Coordinates')).toHaveValue(/^45\.7\d*, 4\.8\d*$/);
});
