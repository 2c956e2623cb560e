import { entryRoutes } from '@timesheet/core/api/entries';
import { expect, test } from 'vitest';
import { createFirm, SITE_POSITION } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';
import { enqueue } from '../../jobs/job';
import { erasePositions } from './erase-positions';

const firm = await createFirm(await startTestServer());

const punchOn = (date) =>
  firm.punch(firm.admin, {
    clockIn: `${date}T09:00:00Z`,
    clockOut: `${date}T17:00:00Z`,
    outLat: SITE_POSITION.lat + 0.0045,
    outLng: SITE_POSITION.lng,
  });
const getEntry = (params) => firm.admin.api(entryRoutes.get, { params });

test('coordinates are erased after 60 days, and the distance stays', async () => {
  const sixtyDaysOld = await punchOn('2026-11-15');
  const fiftyNineDaysOld = await punchOn('2026-11-16');

  await firm.inDatabase((db) => enqueue(db, erasePositions, [{}]));

  await expect
    .poll(() => getEntry(sixtyDaysOld))
    .toMatchObject({ inLat: null, inLng: null, outLat: null, outLng: null, distanceM: 500 });
  expect(await getEntry(fiftyNineDaysOld)).toMatchObject({ inLat: SITE_POSITION.lat });
});
