import type { ClockPerson, ClockShift, Roster } from '../api/clock';
import { groupBy } from '../lists';
import type { Instant } from '../time/instants';
import type { ClockAction, PunchType } from './actions';
import { clockStateOf, placeAt, type ClockState, type LocalEntry, type Place } from './local-entry';
import { isDue, likelyEnd, nearestShift } from './shifts';

/** One person as a team leader or a kiosk sees them. */
export type Standing<Person extends ClockPerson = ClockPerson> = ClockState & {
  person: Person;
  shift: ClockShift | null;
  isDue: boolean;
  /** Where a clock-in would put them. */
  place: Place;
};

export function standingsAt<Person extends ClockPerson>(
  { site, shifts, people }: Pick<Roster, 'site' | 'shifts'> & { people: readonly Person[] },
  entries: readonly LocalEntry[],
  now: Instant,
): Standing<Person>[] {
  const shiftsOf = groupBy(shifts, ({ userId }) => userId);
  const entriesOf = groupBy(entries, ({ userId }) => userId);
  return people.map((person) => {
    const shift = nearestShift(shiftsOf.get(person.id) ?? [], now);
    return {
      ...clockStateOf(entriesOf.get(person.id) ?? [], now),
      person,
      shift,
      isDue: shift !== null && isDue(shift, now),
      place: placeAt(site, shift),
    };
  });
}

/** At work here, or due here now and not at work elsewhere. */
export function isExpected(standing: Standing): boolean {
  const { entry, place } = standing;
  return entry?.kind === 'work' ? entry.siteId === place.siteId : standing.isDue;
}

/** Someone on the road who is clocked in at a site has arrived there. */
export function actionFor({ status, place }: Standing, type: PunchType): ClockAction {
  if (type !== 'clock_in' && type !== 'arrive') return { type };
  return { type: status === 'travelling' ? 'arrive' : 'clock_in', place };
}

const APPLIES_TO: Record<PunchType, ClockState['status'][]> = {
  clock_in: ['out', 'travelling'],
  arrive: ['travelling'],
  start_break: ['working'],
  end_break: ['on_break'],
  clock_out: ['working', 'on_break'],
};

export function concernedBy(type: PunchType, crew: readonly Standing[]): Standing[] {
  return crew.filter(({ status }) => APPLIES_TO[type].includes(status));
}

/** What most of a crew is doing, which decides the buttons. The others are its exceptions. */
export function crewStatus(crew: readonly Standing[]): 'out' | 'working' | 'on_break' {
  const count = (type: PunchType): number => concernedBy(type, crew).length;
  if (count('clock_in') > count('clock_out') || count('clock_out') === 0) return 'out';
  return count('end_break') >= count('start_break') ? 'on_break' : 'working';
}

/**
 * The first person whose clock-out is missing, and all who probably ended at the same time. One end
 * time can close their entries together.
 */
export function findForgottenGroup(crew: readonly Standing[], now: Instant): Standing[] {
  const forgotten = crew.filter((standing) => standing.status === 'forgotten');
  const [group = []] = groupBy(forgotten, ({ entry }) => entry && likelyEnd(entry, now)).values();
  return group;
}
