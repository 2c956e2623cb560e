import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { PlanShift, ShiftEdit } from '../api/plan';
import { addMinutes, overlaps } from '../time/instants';
import { afterUndo, applyEdit, asPlanned, asPublished, inverseOf, valuesOf } from './edits';
import { findOverlaps } from './overlaps';

type Plan = Map<string, PlanShift>;

const values = fc
  .record({
    userId: fc.constantFrom('ana', 'ben', null),
    hour: fc.nat(60),
    hours: fc.integer({ min: 1, max: 16 }),
  })
  .map(({ userId, hour, hours }) => {
    const start = addMinutes('2027-01-18T00:00:00.000Z', hour * 60);
    return {
      userId,
      siteId: 'depot',
      missionId: null,
      start,
      end: addMinutes(start, hours * 60),
      breakMin: 0,
      note: '',
    };
  });
const batch = fc.uniqueArray(
  fc.record({ id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'), values: fc.option(values) }),
  { selector: ({ id }) => id },
);
const history = fc.array(fc.tuple(batch, fc.boolean()), { maxLength: 8 });

/** Saves what can be saved, and returns the edits that undo it. */
function save(plan: Plan, edits: ShiftEdit[], publish: boolean) {
  const transitions = edits
    .filter((edit) => edit.values ?? asPlanned(plan.get(edit.id) ?? null))
    .map((edit) => {
      const before = plan.get(edit.id) ?? null;
      return { id: edit.id, before, after: applyEdit(before, edit, { publish, zone: 'UTC' }) };
    });
  const refused = findOverlaps(
    transitions,
    [...plan.values()].filter((shift) => !transitions.some(({ id }) => id === shift.id)),
  );
  const saved = transitions.filter(({ id }) => !refused.has(id));
  for (const { id, after } of saved) {
    if (after) plan.set(id, after);
    else plan.delete(id);
  }
  return saved.map(inverseOf);
}

function view(plan: Plan, as: typeof asPlanned) {
  return Object.fromEntries(
    [...plan].flatMap(([id, shift]) => (as(shift) ? [[id, valuesOf(as(shift)!)] as const] : [])),
  );
}

it('never puts anyone in two places, in the plan or in what staff see', () => {
  fc.assert(
    fc.property(history, (steps) => {
      const plan: Plan = new Map();
      for (const [edits, publish] of steps) {
        save(plan, edits, publish);
        for (const as of [asPlanned, asPublished]) {
          const shifts = Object.values(view(plan, as));
          const clashes = shifts.filter((a) =>
            shifts.some((b) => a !== b && a.userId && a.userId === b.userId && overlaps(a, b)),
          );
          expect(clashes).toEqual([]);
        }
      }
    }),
    { numRuns: 500 },
  );
});

it('hides any run of drafting from staff, and undoes all of it with versions that hold', () => {
  fc.assert(
    fc.property(history, fc.array(batch, { maxLength: 6 }), (steps, drafting) => {
      const plan: Plan = new Map();
      for (const [edits, publish] of steps) save(plan, edits, publish);
      const [planned, published] = [view(plan, asPlanned), view(plan, asPublished)];

      let undos = drafting.map((edits) => save(plan, edits, false));
      expect(view(plan, asPublished)).toEqual(published);
      for (let undo = undos.at(-1); undo; undo = undos.at(-1)) {
        expect(undo.map(({ version }) => version)).toEqual(
          undo.map(({ id }) => plan.get(id)?.version),
        );
        expect(save(plan, undo, false)).toHaveLength(undo.length);
        undos = afterUndo(undos);
      }
      expect(view(plan, asPlanned)).toEqual(planned);
    }),
    { numRuns: 500 },
  );
});
