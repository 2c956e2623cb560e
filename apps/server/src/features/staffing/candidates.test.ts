import { planRoutes } from '@timesheet/core/api/plan';
import { staffingRoutes } from '@timesheet/core/api/staffing';
import { expect, it } from 'vitest';
import type { Firm } from '../../../../../test/support/firm';
import { createCrew, planShift, shiftValues } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const MONDAY_EVENING = '2027-01-18 19:00 23:30';
const TUESDAY_MORNING = '2027-01-19 08:00 12:00';

async function listCandidates(firm: Firm, when: string) {
  const { siteId, start, end, breakMin } = shiftValues(firm, null, when);
  const query = { siteId, start, end, breakMin };
  return (await firm.admin.api(staffingRoutes.candidates, { query })).items;
}

it('ranks a person with no warning above 250 who have more room but too little rest', async () => {
  const { firm } = await createCrew(server, { rules: 'france' });
  await firm.addPerson('employee', { name: 'Part-time', contractMin: 60 });
  const rows = Array.from({ length: 250 }, (_, index) => ({
    role: 'employee' as const,
    name: `Evening worker ${index}`,
    contractMin: 2400,
  }));
  const eveningWorkers = await firm.inDatabase((db) =>
    db.insertInto('users').values(rows).returning('id').execute(),
  );
  const edits = eveningWorkers.map((worker) => ({
    id: crypto.randomUUID(),
    values: shiftValues(firm, worker, MONDAY_EVENING),
  }));
  await firm.admin.api(planRoutes.edit, { body: { edits } });

  const candidates = await listCandidates(firm, TUESDAY_MORNING);

  expect(candidates.slice(0, 3).map(({ name }) => name)).toEqual(['Ana', 'Ben', 'Part-time']);
  expect(candidates).toHaveLength(30);
});

it('leaves out a person whom an unpublished change makes busy', async () => {
  const { firm, ana } = await createCrew(server);
  const shift = await planShift(firm, ana, MONDAY_EVENING);
  const edits = [{ ...shift, values: shiftValues(firm, ana, TUESDAY_MORNING) }];
  await firm.admin.api(planRoutes.edit, { body: { edits } });

  const candidates = await listCandidates(firm, TUESDAY_MORNING);

  expect(candidates.map(({ name }) => name)).not.toContain('Ana');
});
