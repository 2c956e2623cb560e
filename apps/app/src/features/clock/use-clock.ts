import type { UseQueryResult } from '@tanstack/react-query';
import { clockRoutes, type ClockPlan } from '@timesheet/core/api/clock';
import type { Shift } from '@timesheet/core/api/shifts';
import type { ClockAction } from '@timesheet/core/clock/actions';
import {
  clockStateOf,
  placeAt,
  placeOfShift,
  type ClockState,
  type LocalEntry,
  type Place,
  type SiteName,
} from '@timesheet/core/clock/local-entry';
import { nearestShift, nextShift, todaysShifts } from '@timesheet/core/clock/shifts';
import { minutesBetween, toInstant, type Instant } from '@timesheet/core/time/instants';
import { useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { useSession } from '../../session/session';
import type { ShownEntry } from './shown-entries';
import { useMyEntries } from './use-my-entries';
import { useNow } from './use-now';
import { usePunch, type Puncher } from './use-punch';

/** A clock-in keeps the time of its tap through a question that is answered within this. */
const QUESTION_GRACE_MIN = 3;

/** A tap on Clock in or Arrive that waits for an answer. */
interface Start {
  shift: Shift | null;
  tappedAt: Instant;
}

type Question =
  { about: 'end'; entry: LocalEntry; start?: Start } | { about: 'site'; start: Start };

/** The signed-in person's own clock. */
export interface Clock extends Pick<Puncher, 'isGuarded' | 'isLocating' | 'error'> {
  now: Instant;
  status: ClockState['status'];
  plan: UseQueryResult<ClockPlan>;
  entries: ShownEntry[];
  running: ShownEntry | null;
  today: Shift[];
  /** The shift that the big button would start. */
  suggested: Shift | null;
  /** Clocks in, or arrives after a journey. With no shift it asks for the site. */
  start: (shift: Shift | null) => void;
  startAt: (site: SiteName) => void;
  tap: (action: ClockAction) => void;
  save: (action: ClockAction) => Promise<void>;
  question: Question | null;
  askEnd: (entry: LocalEntry) => void;
  answerEnd: (close: ClockAction) => Promise<void>;
  dismiss: (about: Question['about']) => void;
}

export function useClock(): Clock {
  const { user, company } = useSession();
  const now = useNow();
  const plan = useApiQuery(clockRoutes.plan);
  const { entries, server, isLoading } = useMyEntries();
  const puncher = usePunch(server, company.locationEnabled);
  const [question, setQuestion] = useState<Question | null>(null);

  const shifts = plan.data?.shifts ?? [];
  const state = clockStateOf(
    entries.map(({ local }) => local),
    now,
  );
  const isTravelling = state.status === 'travelling';
  const save: Clock['save'] = (action) => puncher.save([{ person: user, action }]);

  function punchIn(place: Place, tappedAt?: Instant): void {
    const isRecent =
      tappedAt && minutesBetween(tappedAt, toInstant(Date.now())) <= QUESTION_GRACE_MIN;
    const action = { type: isTravelling ? 'arrive' : 'clock_in', place } as const;
    setQuestion(null);
    void puncher.tap([{ person: user, action }], isRecent ? tappedAt : undefined);
  }

  function proceed(start: Start): void {
    if (start.shift) punchIn(placeOfShift(start.shift), start.tappedAt);
    else setQuestion({ about: 'site', start });
  }

  return {
    ...puncher,
    now,
    plan,
    entries,
    question,
    save,
    // Only on a device's very first start: later ones have the last reads at once.
    isGuarded: puncher.isGuarded || plan.isLoading || isLoading,
    status: state.status,
    running: entries.find(({ id }) => id === state.entry?.id) ?? null,
    today: todaysShifts(shifts, now),
    suggested: isTravelling ? nextShift(shifts, entries, now) : nearestShift(shifts, now),
    tap: (action) => void puncher.tap([{ person: user, action }]),
    start(shift) {
      const start = { shift, tappedAt: toInstant(Date.now()) };
      if (state.status === 'forgotten') setQuestion({ about: 'end', entry: state.entry, start });
      else proceed(start);
    },
    startAt(site) {
      const shift = nearestShift(
        shifts.filter(({ siteId }) => siteId === site.id),
        now,
      );
      punchIn(placeAt(site, shift), question?.start?.tappedAt);
    },
    askEnd: (entry) => setQuestion({ about: 'end', entry }),
    async answerEnd(close) {
      await save(close);
      if (question?.start) proceed(question.start);
    },
    dismiss: (about) => setQuestion((asked) => (asked?.about === about ? null : asked)),
  };
}
