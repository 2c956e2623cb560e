import { expect, test } from 'vitest';
import { findForgottenGroup } from './crew';

const NOW = '2027-01-15T08:00:00.000Z';

function createStanding(status, plannedEndTime) {
  const plan = { end: `2027-01-14T${plannedEndTime}:00.000Z` };
  return { status, entry: { kind: 'work', clockIn: '2027-01-14T08:00:00.000Z', plan } };
}

test('missing clock-outs are grouped only with those that have the same planned end', () => {
  const crew = [
    createStanding('forgotten', '16:00'),
    createStanding('forgotten', '12:00'),
    createStanding('forgotten', '16:00'),
  ];
  expect(findForgottenGroup(crew, NOW)).toEqual([crew[0], crew[2]]);
});

test('a crew with no missing clock-out has an empty group', () => {
  expect(findForgottenGroup([createStanding('working', '16:00')], NOW)).toEqual([]);
});
