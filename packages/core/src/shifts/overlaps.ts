import type { PlanShift, ShiftValues } from '../api/plan';
import { byId, getOrAdd } from '../lists';
import { overlaps, type Span } from '../time/instants';
import { asPlanned, asPublished, type Transition } from './edits';

type Overlap = 'shift_overlap' | 'shift_overlaps_published';

interface IndexedSpan extends Span {
  shiftId: string;
}

const DAY_MS = 86_400_000;

const getStartDay = ({ start }: Span): number => Math.floor(Date.parse(start) / DAY_MS);

/** One view of the shifts, as planned or as published, indexed by user and UTC start day. */
class ShiftIndex {
  private readonly spansByUserAndDay = new Map<string, Map<number, IndexedSpan[]>>();

  constructor(
    private readonly getValues: (shift: PlanShift | null) => ShiftValues | null,
    readonly problem: Overlap,
  ) {}

  add(shift: PlanShift): void {
    const values = this.getValues(shift);
    if (!values?.userId) return;
    const spansByDay = getOrAdd(this.spansByUserAndDay, values.userId, () => new Map());
    const span = { shiftId: shift.id, start: values.start, end: values.end };
    getOrAdd(spansByDay, getStartDay(span), () => []).push(span);
  }

  findOverlappingIds(shift: PlanShift | null): string[] {
    const values = this.getValues(shift);
    const spansByDay = values?.userId && this.spansByUserAndDay.get(values.userId);
    if (!spansByDay) return [];
    const shiftIds: string[] = [];
    const startDay = getStartDay(values);
    // A shift lasts under 24 hours, so it can only overlap shifts that start on an adjacent day.
    for (let day = startDay - 1; day <= startDay + 1; day++) {
      for (const span of spansByDay.get(day) ?? []) {
        if (overlaps(span, values)) shiftIds.push(span.shiftId);
      }
    }
    return shiftIds;
  }
}

/**
 * The edits to refuse, by shift id, so that no user has overlapping shifts, as planned or as
 * published. Edits apply together, so two users can swap; of two that overlap, the first wins.
 */
export function findOverlaps(
  transitions: Transition[],
  untouched: PlanShift[],
): Map<string, Overlap> {
  const indexes = [
    new ShiftIndex(asPlanned, 'shift_overlap'),
    new ShiftIndex(asPublished, 'shift_overlaps_published'),
  ];
  for (const shift of untouched) for (const index of indexes) index.add(shift);

  const refused = new Map<string, Overlap>();
  for (const { id, after } of transitions) {
    const conflicting = indexes.find((index) => index.findOverlappingIds(after).length > 0);
    if (conflicting) refused.set(id, conflicting.problem);
    else if (after) for (const index of indexes) index.add(after);
  }

  // A refused shift keeps its old times, which refuses any edit that took them. Iterating over a
  // Map also visits the keys added meanwhile, so this follows a whole chain in one pass.
  const transitionsById = byId(transitions);
  for (const refusedId of refused.keys()) {
    const before = transitionsById.get(refusedId)?.before ?? null;
    for (const index of indexes) {
      for (const id of index.findOverlappingIds(before)) getOrAdd(refused, id, () => index.problem);
    }
  }
  return refused;
}
