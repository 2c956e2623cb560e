import { decisionRoutes, MAX_DECISIONS } from '@timesheet/core/api/decisions';
import { entryRoutes, type Entry, type EntryFilter } from '@timesheet/core/api/entries';
import { MAX_PAGE_SIZE } from '@timesheet/core/api/paging';
import { shiftRoutes, type Shift } from '@timesheet/core/api/shifts';
import { only } from '@timesheet/core/lists';
import { addDays, datesIn, type LocalDate } from '@timesheet/core/time/dates';
import { addMinutes } from '@timesheet/core/time/instants';
import { instantAt } from '@timesheet/core/time/zones';
import { ZONE } from './cast';
import { vary, type Deed, type Demo, type DemoPerson } from './demo';
import { workday, type Twist } from './workday';

const DAYS_TO_VALIDATE = 3;
const FORGOTTEN_CLOCK_OUT: Twist = { overMin: 88 };

/** These befall the latest finished shifts, so that flagged entries are always waiting. */
const LATEST_TWISTS: Twist[] = [
  { awayM: 500, overMin: 22, note: 'Started at the truck gate to unload.' },
  { awayM: null },
  { lateMin: 24, note: 'No trams on line T2.' },
  { awayM: 320 },
  { overMin: 55, note: 'Asked to stay until the job was done.' },
];

function occasionalTwist({ userName, workDate }: Shift): Twist | undefined {
  const twists = [{ lateMin: 19 }, { overMin: 45 }, { overMin: 70 }, { overMin: 110 }];
  return twists[vary(`${userName} ${workDate}`, 0, 30)];
}

async function waitingFor({ api }: DemoPerson, filter: EntryFilter): Promise<Entry[]> {
  const query = { ...filter, status: 'submitted', limit: MAX_DECISIONS } as const;
  return (await api(entryRoutes.list, { query })).items;
}

/** The client goes through its own sites first; the agency does the rest. */
function validationsOn({ people }: Demo, date: LocalDate): Deed[] {
  return [people.marc, people.nadia, people.paul].map((validator, turn) => ({
    at: addMinutes(instantAt(date, '09:10', ZONE), turn * 37),
    async run() {
      const entries = await waitingFor(validator, { to: addDays(date, -DAYS_TO_VALIDATE) });
      if (entries[0]) await validator.api(decisionRoutes.validateMany, { body: { entries } });
    },
  }));
}

function rejectionOf({ people: { amira, paul } }: Demo, { end, workDate }: Shift): Deed {
  return {
    at: addMinutes(end, 115),
    async run() {
      const entry = only(await waitingFor(paul, { userId: amira.id, from: workDate }));
      const reason = 'You left at the end of the shift. Please correct your clock-out time.';
      await paul.api(decisionRoutes.reject, {
        params: entry,
        body: { version: entry.version, reason },
      });
    },
  };
}

export async function seedEntries(demo: Demo): Promise<void> {
  const { amira, paul } = demo.people;
  const history = { from: demo.firstDay, to: demo.today };
  const { items } = await paul.api(shiftRoutes.list, {
    query: { ...history, status: 'published', limit: MAX_PAGE_SIZE },
  });
  // Amira's shift of today is left for the visitor to clock.
  const shifts = items.filter(
    ({ userId, workDate }) => userId && !(userId === amira.id && workDate === demo.today),
  );
  const finished = shifts.filter(({ end }) => addMinutes(end, 120) < demo.now).reverse();
  const toReject = finished.find(({ userId }) => userId === amira.id);
  const toFlag = finished.filter(({ userId }) => userId !== amira.id);
  const twistOf = (shift: Shift): Twist | undefined =>
    shift === toReject
      ? FORGOTTEN_CLOCK_OUT
      : (LATEST_TWISTS[toFlag.indexOf(shift)] ?? occasionalTwist(shift));

  await demo.play([
    ...shifts.flatMap((shift) => workday(demo, shift, twistOf(shift))),
    ...datesIn(history).flatMap((date) => validationsOn(demo, date)),
    ...(toReject ? [rejectionOf(demo, toReject)] : []),
  ]);
}
