import { planRoutes } from '@timesheet/core/api/plan';
import type { Firm } from '../../support/firm';
import { expect, test } from '../support/fixtures';
import { button, NEXT_WEEK, rowOf } from './board';

/** One more than a planner's board holds. */
const PERSON_COUNT = 1001;

async function addTemps(firm: Firm) {
  const temps = Array.from({ length: PERSON_COUNT }, (_, index) => ({
    name: `Temp ${1000 + index}`,
    role: 'employee' as const,
  }));
  const rows = await firm.inDatabase((db) =>
    db.insertInto('users').values(temps).returning('id').execute(),
  );
  return rows.map(({ id }) => id);
}

test('a search finds a person beyond the board’s first 1,000', async ({ firm, open }) => {
  await addTemps(firm);
  const page = await open(firm.admin, NEXT_WEEK);
  await expect(page.getByText('1,000 people at most')).toBeVisible();

  await page.getByRole('searchbox').fill('Temp 2000');

  await expect(rowOf(page, 'Temp 2000')).toBeVisible();
});

test('the read-only schedule loads 5,000 shifts at a time', async ({ firm, open }) => {
  await firm.admin.api(planRoutes.repeat, {
    body: {
      userIds: await addTemps(firm),
      siteId: firm.site.id,
      missionId: null,
      from: '2027-01-18',
      until: '2027-01-22',
      weekdays: [1, 2, 3, 4, 5],
      startTime: '09:00',
      endTime: '17:00',
      breakMin: 60,
      note: '',
    },
  });
  await firm.admin.api(planRoutes.publish, { body: {} });
  const page = await open(await firm.addPerson('payroll'), NEXT_WEEK);
  await expect(page.getByText('Shifts are shown up to Fri 22 Jan')).toBeVisible();

  await button(page, 'Load more').click();

  await expect(page.getByText('5,005 shifts')).toBeVisible();
});

test('the site filter names a site beyond its first page of options', async ({ firm, open }) => {
  const sites = Array.from({ length: 100 }, (_, index) => ({
    name: `Site ${index}`,
    address: '',
    radiusM: 150,
    timeZone: 'UTC',
  }));
  await firm.inDatabase((db) => db.insertInto('sites').values(sites).execute());
  const yard = await firm.addSite({ name: 'Yard' });

  const page = await open(firm.admin, `${NEXT_WEEK}&siteId=${yard.id}`);

  await expect(page.getByRole('combobox', { name: 'Site' })).toHaveText('Yard');
});
