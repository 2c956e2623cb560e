import { expect, it } from 'vitest';
import { addDays } from '../time/dates';
import { spanAt } from '../time/zones';
import { applyEdit } from './edits';
import { findOverlaps } from './overlaps';

function createDraft(id: string, dayOffset: number) {
  const span = spanAt(addDays('2027-01-18', dayOffset), '09:00', '17:00', 'UTC');
  const values = {
    ...span,
    userId: 'ana',
    siteId: 'depot',
    missionId: null,
    breakMin: 0,
    note: '',
  };
  return applyEdit(null, { id, values }, { publish: false, zone: 'UTC' })!;
}

/** Moves each of `count` daily shifts to the next day. */
function createMoves(count: number) {
  return Array.from({ length: count }, (_, day) => {
    const id = `shift ${day}`;
    return { id, before: createDraft(id, day), after: createDraft(id, day + 1) };
  });
}

it('accepts a chain of moves in which each shift takes the times of the next', () => {
  expect(findOverlaps(createMoves(3), []).size).toBe(0);
});

it('refuses a whole chain of 10,000 moves when the last one is blocked', () => {
  const refused = findOverlaps(createMoves(10_000), [createDraft('untouched', 10_000)]);
  expect(refused.size).toBe(10_000);
});
