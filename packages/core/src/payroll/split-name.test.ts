import { expect, test } from 'vitest';
import { splitName } from './split-name';

test.each([
  ['Mary Ann Lee', 'Mary Ann', 'Lee'],
  ['Zoé de la Cruz', 'Zoé', 'de la Cruz'],
  ['Van Morris', 'Van', 'Morris'],
  ['Bob Roy, Jr.', 'Bob', 'Roy'],
  ['Bob Roy III', 'Bob', 'Roy'],
  ['Naoko Ii', 'Naoko', 'Ii'],
])('“%s” has the first name “%s” and the last name “%s”', (fullName, firstName, lastName) => {
  expect(splitName(fullName)).toEqual({ firstName, lastName });
});
