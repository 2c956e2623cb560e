import { addMinutes, toInstant } from '@timesheet/core/time/instants';
import { GRACE_MIN } from '../../http/authenticate';
import type { Job } from '../../jobs/job';
import { oldestLiveRenewal } from './sessions';

export const sweepAccounts: Job = {
  name: 'sweep_accounts',
  schedule: '17 3 * * *',
  run: (services) =>
    services.database.acrossCompanies(async (db) => {
      const now = toInstant(services.now());
      await db.deleteFrom('sessions').where('renewedAt', '<', oldestLiveRenewal(now)).execute();
      // Or else reactivating someone would wake the devices that they had when they left.
      const longGone = db
        .selectFrom('users')
        .select('id')
        .where('deactivatedAt', '<', addMinutes(now, -GRACE_MIN));
      await db.deleteFrom('sessions').where('userId', 'in', longGone).execute();
      await db.deleteFrom('throttles').where('expiresAt', '<', now).execute();
    }),
};
