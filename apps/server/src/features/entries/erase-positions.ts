import { addDays } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { sql } from 'kysely';
import { forEachCompany, type Job } from '../../jobs/job';

const KEEP_POSITIONS_DAYS = 60;

/** Coordinates go; the distances measured from them stay. */
export const erasePositions: Job<unknown> = {
  name: 'erase_positions',
  schedule: '20 3 * * *',
  run: (services) =>
    forEachCompany(services, async ({ db, now, company }) => {
      await db
        .updateTable('timeEntries')
        .set({ inPosition: null, outPosition: null })
        .where('workDate', '<=', addDays(dateIn(now, company.timeZone), -KEEP_POSITIONS_DAYS))
        .where(sql<boolean>`coalesce(in_position, out_position) IS NOT NULL`)
        .execute();
    }),
};
