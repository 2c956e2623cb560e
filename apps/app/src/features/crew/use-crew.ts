import type { ClockPerson, Roster } from '@timesheet/core/api/clock';
import {
  findForgottenGroup,
  isExpected,
  standingsAt,
  type Standing,
} from '@timesheet/core/clock/crew';
import { byId } from '@timesheet/core/lists';
import { useState } from 'react';
import { useSession } from '../../session/session';
import { useOutboxRecords } from '../../sync/hooks';
import { knownEntries } from '../clock/known-entries';
import { punchKind } from '../clock/punch-kind';
import { useMyEntries } from '../clock/use-my-entries';
import { useNow } from '../clock/use-now';
import { usePunch, type Puncher } from '../clock/use-punch';

interface Crew {
  /** Those who are expected, and the leader. */
  today: Standing[];
  others: Standing[];
  ticked: Standing[];
  /** Ticked people whose missing clock-outs one end time can close. */
  forgottenGroup: Standing[];
  tick: (people: Standing[], isTicked: boolean) => void;
  /** An exception holds for one punch: whoever skipped the break must still be clocked out. */
  clearExceptions: () => void;
  add: (person: ClockPerson) => void;
  puncher: Puncher;
}

export function useCrew(roster: Roster, readAtMs: number): Crew {
  const { user, company } = useSession();
  const now = useNow();
  const own = useMyEntries().server;
  const [exceptions, setExceptions] = useState<Record<string, boolean>>({});
  const [added, setAdded] = useState<ClockPerson[]>([]);

  const server = {
    items: [...roster.entries, ...own.items],
    readAtMs: Math.min(readAtMs, own.readAtMs),
  };
  const entries = knownEntries(server, useOutboxRecords(punchKind)).map(({ local }) => local);
  // Whoever this device has punched for can follow it to another site with no network.
  const met = entries.map(({ userId, userName }) => ({ id: userId, name: userName }));
  const people = [...byId([user, ...roster.people, ...met, ...added]).values()];
  const all = standingsAt({ ...roster, people }, entries, now);

  const isFree = ({ entry }: Standing): boolean => entry?.kind !== 'work';
  const hasNoPlan = !all.some((one) => one.person.id !== user.id && (one.shift || isExpected(one)));
  const usualIds = new Set(
    [user, ...added, ...(hasNoPlan ? roster.people : [])].map(({ id }) => id),
  );
  const isToday = (one: Standing): boolean =>
    isExpected(one) || (isFree(one) && usualIds.has(one.person.id));
  const ticked = all.filter((one) => exceptions[one.person.id] ?? isToday(one));

  return {
    today: all.filter(isToday),
    others: all.filter((one) => !isToday(one)),
    ticked,
    forgottenGroup: findForgottenGroup(ticked, now),
    tick: (chosen, isTicked) =>
      setExceptions((before) => ({
        ...before,
        ...Object.fromEntries(chosen.map(({ person }) => [person.id, isTicked])),
      })),
    clearExceptions: () => setExceptions({}),
    add: (person) => setAdded([...added, person]),
    puncher: usePunch(server, company.locationEnabled),
  };
}
