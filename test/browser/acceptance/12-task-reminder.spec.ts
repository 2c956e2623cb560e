import type { Page } from '@playwright/test';
import { missionRoutes } from '@timesheet/core/api/missions';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import type { Firm } from '../../support/firm';
import { planShift } from '../../support/planning';
import { waitForServiceWorker } from '../support/field';
import { expect, PHONE, test } from '../support/fixtures';

const TITLE = 'Order picking: 1 task to do';

async function planMission(firm: Firm) {
  const employee = await firm.addPerson('employee');
  const mission = await firm.admin.api(missionRoutes.create, {
    body: { siteId: firm.site.id, title: 'Order picking', tasks: [{ label: 'Check the truck' }] },
  });
  const shift = await planShift(firm, employee, '2027-01-14 21:00 23:30', {
    missionId: mission.id,
  });
  return { employee, shift };
}

/** What the browser itself has on show. */
const notificationsOf = (page: Page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title, body }) => ({ title, body }));
  });

test('check 12: a mission has an open task at shift start, and the employee receives a reminder', async ({
  firm,
  open,
  server,
}) => {
  const { employee } = await planMission(firm);
  const page = await open(employee, '/app', { ...PHONE, serviceWorkers: 'allow' });
  await expect(page.getByText('Next: Check the truck')).toBeVisible();
  const offer = page.getByRole('button', { name: 'Turn on reminders' });
  await offer.waitFor();
  await page.context().grantPermissions(['notifications']);
  await offer.click();
  await expect(page.getByText('Reminders are on.')).toBeVisible();
  expect(await notificationsOf(page)).toEqual([]);

  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await page.clock.fastForward('01:00:00');
  await expect
    .poll(() => notificationsOf(page))
    .toEqual([{ title: TITLE, body: 'Check the truck' }]);
  await expect(page.getByRole('alert')).toContainText(TITLE);

  await page
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    });
  await expect(page).toHaveURL(new RegExp(`^${server.url}/app/missions/`));
  await page.getByRole('checkbox', { name: 'Check the truck' }).click();
  await expect.poll(() => notificationsOf(page)).toEqual([]);
  await expect(page.getByText(TITLE)).toBeHidden();
});

test('with no permission the banner still reminds, at the time that the shift was moved to', async ({
  firm,
  open,
}) => {
  const { employee, shift } = await planMission(firm);
  const page = await open(employee, '/app', PHONE);
  await page.getByRole('button', { name: 'Not now' }).click();
  await firm.admin.api(shiftRoutes.update, {
    params: shift,
    body: { version: shift.version, start: '2027-01-14T21:30:00Z' },
  });
  await expect(page.getByText('21:30–23:30')).toBeVisible();
  await page.getByRole('button', { name: '1 task to do' }).click();
  await expect(page.getByText('Thu 14 Jan · 21:30–23:30')).toBeVisible();
  await page.goBack();

  await page.clock.fastForward('01:10:00');
  await expect(page.getByText(/Starts in (19|20)/)).toBeVisible();
  await expect(page.getByText(TITLE)).toBeHidden();

  await page.clock.fastForward('20:00');
  await page.getByRole('alert').getByRole('button', { name: 'Open' }).click();
  await expect(page.getByRole('checkbox', { name: 'Check the truck' })).not.toBeChecked();
  await expect(page.getByText(TITLE)).toBeHidden();
});
