import type { PlanShift, ShiftValues } from '../api/plan';
import { overlaps } from '../time/instants';
import { asPlanned, asPublished, type Transition } from './edits';

type Overlap = 'shift_overlap' | 'shift_overlaps_published';

const DAY_MS = 86_400_000;

/** Who is busy when. Shifts last under a day, so only those starting a day apart can meet. */
class Occupancy {
  private readonly byPersonAndDay = new Map<string, ShiftValues[]>();

  private static keyOf({ userId, start }: ShiftValues, daysLater = 0): string {
    return `${userId} ${Math.floor(Date.parse(start) / DAY_MS) + daysLater}`;
  }

  add(shift: ShiftValues | null): void {
    if (!shift?.userId) return;
    const key = Occupancy.keyOf(shift);
    this.byPersonAndDay.set(key, [...(this.byPersonAndDay.get(key) ?? []), shift]);
  }

  blocks(shift: ShiftValues | null): boolean {
    if (!shift?.userId) return false;
    return [-1, 0, 1].some((days) =>
      this.byPersonAndDay
        .get(Occupancy.keyOf(shift, days))
        ?.some((other) => overlaps(shift, other)),
    );
  }
}

/**
 * The edits to refuse, by shift id, so that nobody is in two places at once: neither in the plan nor
 * in what staff see. Edits apply together, so two people can swap; of two that meet, the first wins.
 */
export function findOverlaps(
  transitions: Transition[],
  untouched: PlanShift[],
): Map<string, Overlap> {
  const refused = new Map<string, Overlap>();
  let settled = false;
  while (!settled) {
    const plan = new Occupancy();
    const published = new Occupancy();
    const place = (shift: PlanShift | null): void => {
      plan.add(asPlanned(shift));
      published.add(asPublished(shift));
    };
    untouched.forEach(place);
    for (const { id, before } of transitions) if (refused.has(id)) place(before);

    settled = true;
    for (const { id, before, after } of transitions) {
      if (refused.has(id)) continue;
      if (plan.blocks(asPlanned(after))) refused.set(id, 'shift_overlap');
      else if (published.blocks(asPublished(after))) refused.set(id, 'shift_overlaps_published');
      else place(after);
      // A shift that cannot move keeps its old place, which another edit may have counted on.
      if (before && refused.has(id)) settled = false;
    }
  }
  return refused;
}
