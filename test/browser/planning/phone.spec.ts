import { planShift } from '../../support/planning';
import { expect, PHONE, test } from '../support/fixtures';
import { button, NEXT_WEEK } from './board';

test('shifts that start together are listed by name', async ({ firm, open }) => {
  for (const name of ['Dana', 'Ben', 'Cleo', 'Ana']) {
    await planShift(firm, await firm.addPerson('employee', { name }), '2027-01-18 09:00 17:00');
  }

  const page = await open(firm.admin, NEXT_WEEK, PHONE);

  await expect(page.getByRole('button', { name: /09:00–17:00/ })).toHaveText([
    /^Ana/,
    /^Ben/,
    /^Cleo/,
    /^Dana/,
  ]);
});

test('a long name leaves the header’s actions on the title’s line', async ({ firm, open }) => {
  const name = 'Maria de los Ángeles Fernández-Villaverde y Castellanos';
  const person = await firm.addPerson('employee', { name });

  const page = await open(firm.admin, `/app/people/${person.id}`, PHONE);

  const action = await page.getByRole('button', { name: /^Message/ }).boundingBox();
  const back = await button(page, 'Back').boundingBox();
  expect(action.y).toBeLessThan(back.y + back.height);
});
