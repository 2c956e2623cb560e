import { expect, test } from 'vitest';
import { ruleSetForZone } from './rule-set-names';

test.each([
  ['Europe/Paris', 'france'],
  ['Europe/Berlin', 'germany'],
  ['Europe/London', 'uk'],
  ['Europe/Dublin', 'eu'],
  ['America/Los_Angeles', 'us-federal'],
  ['America/Indiana/Knox', 'us-federal'],
  ['America/Toronto', 'none'],
  ['Europe/Zurich', 'none'],
  ['UTC', 'none'],
])('a company in %s starts with the set %s', (zone, name) => {
  expect(ruleSetForZone(zone)).toBe(name);
});
