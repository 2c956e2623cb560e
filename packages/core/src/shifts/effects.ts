import type { DatedValues } from '../api/plan';
import type { Effect, Tally } from '../api/plan-notices';
import type { DateRange } from '../time/dates';
import { asPublished, sameValues, type Transition } from './edits';

export interface ShiftEffect extends DatedValues {
  id: string;
  effect: Effect;
}

/** What staff notice of an edit. A shift that changes hands is removed for one and added for another. */
export function effectsOf({ id, before, after }: Transition): ShiftEffect[] {
  const [old, next] = [asPublished(before), asPublished(after)];
  const as = (effect: Effect, shift: DatedValues | null): ShiftEffect[] =>
    shift ? [{ ...shift, id, effect }] : [];
  if (old && next && old.userId === next.userId)
    return sameValues(old, next) ? [] : as('changed', next);
  return [...as('removed', old), ...as('added', next)];
}

/** From the first work date to the last, for a list that is not empty. */
export function rangeOf(shifts: { workDate: string }[]): DateRange {
  const dates = shifts.map(({ workDate }) => workDate);
  return {
    from: dates.reduce((a, b) => (a < b ? a : b)),
    to: dates.reduce((a, b) => (a > b ? a : b)),
  };
}

export function tally(effects: ShiftEffect[]): Tally {
  const counts = { added: 0, changed: 0, removed: 0 };
  for (const { effect } of effects) counts[effect] += 1;
  return { ...rangeOf(effects), ...counts };
}
