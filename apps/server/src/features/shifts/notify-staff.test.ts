import { planRoutes } from '@timesheet/core/api/plan';
import { expect, it } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { planShift } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

it.each([
  { emailConfirmed: false, staffCount: 21, unsentMailCount: 21 },
  { emailConfirmed: false, staffCount: 20, unsentMailCount: 0 },
  { emailConfirmed: true, staffCount: 21, unsentMailCount: 0 },
])(
  'reports $unsentMailCount unsent e-mails for $staffCount staff when emailConfirmed is $emailConfirmed',
  async ({ emailConfirmed, staffCount, unsentMailCount }) => {
    const firm = await createFirm(server, { emailConfirmed });
    for (let index = 0; index < staffCount; index++) {
      const person = await firm.addPerson('employee');
      await planShift(firm, person, '2027-01-18 09:00 17:00', { status: 'planned' });
    }

    const outcome = await firm.admin.api(planRoutes.publish, { body: {} });

    expect(outcome).toEqual({ count: staffCount, skipped: [], unsentMailCount });
  },
);
