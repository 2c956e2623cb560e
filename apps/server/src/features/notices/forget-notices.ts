import { addMinutes, toInstant } from '@timesheet/core/time/instants';
import type { Job } from '../../jobs/job';

const KEPT_MIN = 180 * 24 * 60;

export const forgetNotices: Job = {
  name: 'forget_notices',
  schedule: '40 2 * * *',
  async run({ database, now }) {
    const oldest = addMinutes(toInstant(now()), -KEPT_MIN);
    await database.acrossCompanies((db) =>
      db.deleteFrom('notices').where('sentAt', '<', oldest).execute(),
    );
  },
};
