import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { missionRoutes } from '@timesheet/core/api/missions';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { addMinutes, toInstant } from '@timesheet/core/time/instants';
import { createCompany } from '../../../../../test/phone/company';
import { centre } from '../../../../../test/phone/notification-centre';
import { createPhone } from '../../../../../test/phone/phone';
import { notifications } from '../../platform/native/notifications';

jest.mock(
  'expo-notifications',
  () => require('../../../../../test/phone/notification-centre').expoNotifications,
);

const inHours = (hours: number) => addMinutes(toInstant(Date.now()), hours * 60);
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const expectPending = (...instants: string[]) =>
  waitFor(() =>
    expect(
      [...centre.pending.values()].map(({ trigger }) => toInstant(trigger.date)).sort(),
    ).toEqual(instants),
  );

async function setUp(answer: 'granted' | 'denied') {
  centre.reset(answer);
  const { admin, site, employee } = await createCompany();
  const mission = await admin(missionRoutes.create, {
    body: {
      siteId: site.id,
      title: 'Order picking',
      tasks: [{ label: 'Check the truck', repeats: true }],
    },
  });
  const place = { userId: employee.id, siteId: site.id, missionId: mission.id, breakMin: 0 };
  const plan = (hours: number) =>
    admin(shiftRoutes.create, {
      body: { ...place, start: inHours(hours), end: inHours(hours + 7) },
    });
  const [first, second] = [await plan(24), await plan(48)];
  const phone = createPhone({ token: employee.token, notifications });
  await phone.open();
  await press('button', 'Turn on reminders');
  return { admin, phone, plan, first, second };
}

test('check 12: an open task brings a notification at shift start, which opens the mission offline', async () => {
  const { phone, first, second } = await setUp('granted');
  await expectPending(first.start, second.start);
  await waitFor(async () =>
    expect(JSON.stringify(await phone.platform.store.kv.list('reads'))).toContain(
      'Check the truck',
    ),
  );
  await phone.close();
  phone.setOnline(false);

  const shown = centre.reach(first.start);
  expect(shown).toMatchObject([
    { content: { title: 'Order picking: 1 task to do', body: 'Check the truck' } },
  ]);
  centre.tap(shown[0]);
  await phone.open();
  await press('checkbox', 'Check the truck');
  await waitFor(() => expect(centre.shown.size).toBe(0));
  await expectPending(second.start);
});

test('reminders follow moved and cancelled shifts, and are cleared at sign-out', async () => {
  const { admin, first, second } = await setUp('granted');
  const start = inHours(26);
  await admin(shiftRoutes.update, { params: first, body: { version: first.version, start } });
  await expectPending(start, second.start);
  await admin(shiftRoutes.remove, { params: second });
  await expectPending(start);

  await press('link', 'More');
  await press('button', 'Sign out');
  await expectPending();
});

test('after a refusal nothing is scheduled, and the app itself reminds', async () => {
  const { plan } = await setUp('denied');
  await screen.findByText('Reminders will show inside the app only.');
  await plan(0);
  expect(await screen.findByText('Order picking: 1 task to do')).toBeOnTheScreen();
  await expectPending();
});

test('only the soonest 64 are pending, which is all that iOS keeps', async () => {
  centre.reset('granted');
  await notifications.askPermission();
  const instants = Array.from({ length: 70 }, (_, index) => inHours(index + 1));
  await notifications.replace(
    instants
      .toReversed()
      .map((at) => ({ id: at, at, until: at, title: '', body: '', path: '/app' })),
  );
  await expectPending(...instants.slice(0, 64));
});
