import { toInstant } from '@timesheet/core/time/instants';
import type { Job } from '../../jobs/job';
import { oldestLiveRenewal } from './sessions';

export const sweepAccounts: Job = {
  name: 'sweep_accounts',
  schedule: '17 3 * * *',
  run: (services) =>
    services.database.acrossCompanies(async (db) => {
      const now = toInstant(services.now());
      await db.deleteFrom('sessions').where('renewedAt', '<', oldestLiveRenewal(now)).execute();
      await db.deleteFrom('throttles').where('expiresAt', '<', now).execute();
    }),
};
