import { accountRoutes } from '@timesheet/core/api/accounts';
import { entryRoutes } from '@timesheet/core/api/entries';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { dateIn } from '@timesheet/core/time/zones';
import { expect, test } from 'vitest';
import { emailOf, FACES, PASSWORD, ZONE } from '../dev/demo/cast';
import { seedDemo } from '../dev/demo/seed';
import { localApi } from '../dev/local-api';
import { startTestServer } from './support/server';

for (const [when, now] of Object.entries({
  'just after midnight on Monday the 1st': '2027-02-28T23:10:00.000Z',
  'late on the Sunday of a clock change': '2027-10-31T22:58:00.000Z',
})) {
  const server = await startTestServer();

  test(`seeded ${when}, the demo has people at work, flags waiting and a shift to try`, async () => {
    server.clock.now = now;
    await seedDemo(server.database, now);
    const signIn = (role) =>
      server.api(accountRoutes.signIn, {
        body: { email: emailOf(FACES[role]), password: PASSWORD },
      });
    const admin = localApi(server.app, (await signIn('admin')).token);
    const count = async (route, query) => (await admin(route, { query })).items.length;

    expect(await count(entryRoutes.list, { status: 'open' })).toBeGreaterThan(0);
    expect(await count(entryRoutes.list, { status: 'submitted', flagged: true })).toBeGreaterThan(
      3,
    );
    const today = dateIn(now, ZONE);
    const userId = (await signIn('employee')).user.id;
    expect(await count(shiftRoutes.list, { from: today, to: today, userId })).toBe(1);
  }, 300_000);
}
