import { nearestShift } from '@timesheet/core/clock/shifts';
import { expect, test } from 'vitest';
import { createCrew, planShift } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

test('a night that ends on the day of the next shift is one entry, on the night shift', async () => {
  const { firm, ana } = await createCrew(server);
  const night = await planShift(firm, ana, '2026-07-13 18:00 07:00');
  const afternoon = await planShift(firm, ana, '2026-07-14 14:00 20:00');
  const clockIn = '2026-07-13T18:30:00.000Z';
  const shiftId = nearestShift([night, afternoon], clockIn).id;

  const { id } = await firm.punch(ana, { shiftId, clockIn });
  const entry = await firm.punch(ana, { id, shiftId, clockIn, clockOut: '2026-07-14T07:10:00Z' });

  expect(entry).toMatchObject({ shiftId: night.id, workDate: '2026-07-13', workedMin: 760 });
});
