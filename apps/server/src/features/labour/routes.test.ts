import { ruleSetRoutes } from '@timesheet/core/api/rule-sets';
import { STATUTORY_RULES } from '@timesheet/core/labour/statutory-rules';
import { expect, test } from 'vitest';
import { problemOf } from '../../../../../test/support/accounts';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const params = { name: 'france' };

test('an edited rule set is read back as edited', async () => {
  const { api } = (await createFirm(server)).admin;
  const rules = { ...STATUTORY_RULES.france, nightPercent: 20 };
  await api(ruleSetRoutes.save, { params, body: rules });
  expect(await api(ruleSetRoutes.get, { params })).toEqual({ name: 'france', rules, edited: true });
});

test('a rule set with an unknown holiday region is refused', async () => {
  const { api } = (await createFirm(server)).admin;
  const body = { ...STATUTORY_RULES.france, holidayRegion: 'FR-ZZ' };
  expect(await problemOf(api(ruleSetRoutes.save, { params, body }))).toBe('bad_region');
});

test('a person’s own rules and waivers are read back', async () => {
  const { admin } = await createFirm(server);
  const body = { rules: 'us-california', firstMealWaived: true };
  await admin.api(ruleSetRoutes.setForPerson, { params: admin, body });
  expect(await admin.api(ruleSetRoutes.ofPerson, { params: admin })).toMatchObject(body);
});

test('a region’s holidays are named in the user’s language', async () => {
  const { api } = (await createFirm(server)).admin;
  const { items } = await api(ruleSetRoutes.holidays, { query: { region: 'DE-BY', year: '2027' } });
  expect(items).toContainEqual({ date: '2027-01-06', name: 'Epiphany' });
});
