import { addMinutes } from '@timesheet/core/time/instants';
import { expect, test } from 'vitest';
import { createCrew, noticesOf, planShift } from '../../../../../test/support/planning';
import { NOW, startTestServer } from '../../../../../test/support/server';
import { forgetNotices } from './forget-notices';

const server = await startTestServer();

test.each([
  { ageDays: 179, expectedCount: 1 },
  { ageDays: 181, expectedCount: 0 },
])('after $ageDays days, $expectedCount notice remains', async ({ ageDays, expectedCount }) => {
  const { firm, ana } = await createCrew(server);
  await planShift(firm, ana, '2027-01-18 09:00 17:00');

  await forgetNotices.run({ ...server, now: () => new Date(addMinutes(NOW, ageDays * 24 * 60)) });

  expect(await noticesOf(ana)).toHaveLength(expectedCount);
});
