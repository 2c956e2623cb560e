import { boardRoutes } from '@timesheet/core/api/board';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { peopleRoutes } from '@timesheet/core/api/people';
import { rateRoutes } from '@timesheet/core/api/rates';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { expect, test } from 'vitest';
import { problemOf } from '../support/accounts';
import { addAbsence, shiftValues } from '../support/planning';
import { startTestServer } from '../support/server';
import { createWorld, FORTNIGHT } from './world';

// Each of these takes several steps that are allowed one by one, which the test of every route cannot see.
const server = await startTestServer();

test('a draft, which leaves no trace, shows a narrowed manager neither someone’s cost nor their sick leave', async () => {
  const { firm, employee, outsiders, otherSite, hourlyCost } = await createWorld(server);
  const { api } = outsiders.manager;
  await addAbsence(firm.admin, employee, '2027-01-22');
  const body = shiftValues(firm, employee, '2027-01-20 09:00 17:00', {
    siteId: otherSite.id,
    status: 'planned',
  });
  const draft = await api(shiftRoutes.create, { body });

  expect(await problemOf(api(rateRoutes.ofPerson, { params: employee }))).toBe('not_found');
  const board = JSON.stringify(await api(boardRoutes.get, { query: FORTNIGHT }));
  expect([hourlyCost, 'sick'].filter((secret) => board.includes(secret))).toEqual([]);

  await api(shiftRoutes.update, {
    params: draft,
    body: { version: draft.version, status: 'published' },
  });
  expect(await api(peopleRoutes.get, { params: employee })).toMatchObject({ hourlyCost });
});

test('a deactivated manager’s crew punches arrive, but tell them no amount and no position', async () => {
  const { firm, api, callers, employee, entry } = await createWorld(server);
  await api(peopleRoutes.update, { params: callers.manager, body: { active: false } });

  const { id, clockIn } = entry;
  const replayed = await firm.punch(callers.manager, { id, clockIn, userId: employee.id });
  expect(replayed.workedMin).toBe(480);
  expect(['cost', 'rebillAmount', 'inLat'].filter((field) => field in replayed)).toEqual([]);
});

test('an entry that moves to another client leaves the first client’s people and words behind', async () => {
  const { api, callers, outsiders, otherSite, entry } = await createWorld(server);
  const { version } = await callers.client.api(decisionRoutes.reject, {
    params: entry,
    body: { version: entry.version, reason: 'Never came to Norda' },
  });
  await api(entryRoutes.correct, {
    params: entry,
    body: { version, siteId: otherSite.id, reason: 'Wrong site' },
  });

  const history = JSON.stringify(
    await outsiders.client.api(entryRoutes.history, { params: entry }),
  );
  expect(history).toContain('Wrong site');
  expect(['Norda', callers.client.name].filter((secret) => history.includes(secret))).toEqual([]);
});
