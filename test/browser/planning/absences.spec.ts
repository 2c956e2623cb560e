import { addAbsence, createCrew } from '../../support/planning';
import { expect, test } from '../support/fixtures';
import { button } from './board';

test('a recorded absence is listed at once', async ({ server, open }) => {
  const { manager } = await createCrew(server);
  const page = await open(manager, '/app/schedule/absences');
  const form = page.getByRole('dialog', { name: 'Record an absence' });

  await button(page, 'Record an absence').click();
  await form.getByRole('combobox', { name: 'Person' }).click();
  await page.getByRole('option', { name: 'Ben' }).click();
  await button(form, 'Save').click();

  await expect(page.getByRole('row', { name: /Ben/ })).toContainText('Approved');
});

test('a person’s page leads to their absences only', async ({ server, open }) => {
  const { firm, ana, ben } = await createCrew(server);
  for (const person of [ana, ben]) await addAbsence(firm.admin, person, '2027-01-19');
  const page = await open(firm.admin, `/app/people/${ben.id}`);

  await button(page, 'Absences').click();

  await expect(page.getByRole('row')).toHaveText([/^Person/, /^Ben/]);
});
