import type { DatedValues } from '../api/plan';
import type { Effect, Tally } from '../api/plan-notices';
import { spanning, type DateRange } from '../time/dates';
import { asPublished, sameValues, type Transition } from './edits';

export interface ShiftEffect {
  id: string;
  effect: Effect;
  shift: DatedValues;
}

/** What staff notice of an edit. A reassigned shift is removed for one user and added for another. */
export function getEffects({ id, before, after }: Transition): ShiftEffect[] {
  const previous = asPublished(before);
  const next = asPublished(after);
  if (previous && next && previous.userId === next.userId)
    return sameValues(previous, next) ? [] : [{ id, effect: 'changed', shift: next }];

  const effects: ShiftEffect[] = [];
  if (previous) effects.push({ id, effect: 'removed', shift: previous });
  if (next) effects.push({ id, effect: 'added', shift: next });
  return effects;
}

/** From the first work date to the last, for a list that is not empty. */
export function rangeOf(shifts: { workDate: string }[]): DateRange {
  const range = spanning(shifts.map(({ workDate }) => workDate));
  if (!range) throw new Error('shifts must not be empty');
  return range;
}

export function countEffects(effects: ShiftEffect[]): Tally {
  const { from, to } = rangeOf(effects.map(({ shift }) => shift));
  const counts = { from, to, added: 0, changed: 0, removed: 0 };
  for (const { effect } of effects) counts[effect] += 1;
  return counts;
}
