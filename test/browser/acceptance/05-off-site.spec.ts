import { addWorkerOnShift, button, entriesOf } from '../support/field';
import { expect, ON_SITE, PHONE, test } from '../support/fixtures';

const METRES_PER_DEGREE = 111_195;

test('5. a clock-in 500 m from the site is flagged off-site', async ({ firm, open }) => {
  const geolocation = {
    ...ON_SITE.geolocation,
    latitude: ON_SITE.geolocation.latitude + 500 / METRES_PER_DEGREE,
  };
  const phone = await open(await addWorkerOnShift(firm), '/app', {
    ...PHONE,
    ...ON_SITE,
    geolocation,
  });
  await button(phone, 'Clock in').click();
  await expect(phone.getByText('Off-site · 500 m from Depot')).toBeVisible();
  await button(phone, 'Clock out').click();

  const desk = await open(firm.admin, '/app/attendance');
  await expect(desk.getByRole('row', { name: /Amira Haddad/ })).toContainText('Off-site');
  expect(await entriesOf(firm)).toMatchObject([{ distanceM: 500, flags: ['off_site'] }]);
});
