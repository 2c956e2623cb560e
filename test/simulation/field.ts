import { ApiError } from '@timesheet/core/api/error';
import type { ClockAction } from '@timesheet/core/clock/actions';
import { clockStateOf, placeAt } from '@timesheet/core/clock/local-entry';
import { addMinutes } from '@timesheet/core/time/instants';
import { punch, type PunchRequest } from '../../apps/app/src/features/clock/punch';
import { StoreError } from '../../apps/app/src/sync/ledger';
import { SITE_POSITION } from '../support/firm';
import type { Company } from './company';
import type { Device, Tab } from './device';

export function punchesIn({ id, clockIn, clockOut, breaks }): string[] {
  const times = [
    ['clock_in', clockIn],
    ...breaks.flatMap(({ start, end }) => [
      ['break_start', start],
      ['break_end', end],
    ]),
    ['clock_out', clockOut],
  ];
  return times.filter(([, at]) => at).map(([type, at]) => `${id} ${type} ${at}`);
}

/** Taps, and notes what the screen then showed as saved. */
export async function tap(company: Company, device: Device, tab: Tab, requests: PunchRequest[]) {
  const at = device.now();
  const tools = { outbox: tab.outbox, server: device.state.lastRead, newId: company.dice.uuid };
  const times = requests.map(({ action }) => (action.type === 'close' ? action.clockOut : at));
  try {
    const saved = (await punch(tools, requests, at)).flatMap(punchesIn);
    for (const one of saved)
      if (times.some((time) => one.endsWith(time))) company.promised.add(one);
    // The fix makes a second revision while the first is on its way.
    if (device.use !== 'kiosk' && company.dice.chance(0.5)) {
      const action = { type: 'locate', position: SITE_POSITION } as const;
      await punch(
        tools,
        requests.map(({ person }) => ({ person, action })),
        at,
      );
    }
  } catch (error) {
    // These two are shown in place of "saved".
    if (!(error instanceof StoreError || error instanceof ApiError)) throw error;
  }
}

/** What someone might do next, going by what this screen shows. */
function chooseAction({ dice, sites }: Company, device: Device, entries): ClockAction {
  const { status, entry } = clockStateOf(entries, device.now());
  const place = placeAt(device.use === 'own' ? dice.pick(sites) : sites[0], null);
  const own = Number(device.use === 'own');
  switch (status) {
    case 'out':
      return own && entries.length > 0 && dice.chance(0.15)
        ? { type: 'confirm', entryId: entries.at(-1).id, breakMin: dice.below(20), note: 'Noted' }
        : { type: 'clock_in', place };
    case 'working':
      return {
        type: dice.weighted({ start_break: 4, clock_out: 4, leave: own, clock_in: 0.3 }),
        place,
      };
    case 'on_break':
      return { type: dice.weighted({ end_break: 6, clock_out: 1 }) };
    case 'travelling':
      return { type: dice.weighted({ arrive: 6, clock_out: 1 }), place };
    case 'forgotten':
      return {
        type: 'close',
        entryId: entry.id,
        clockOut: addMinutes(entry.clockIn, 1 + dice.below(600)),
      };
  }
}

export function someonePunches(company: Company, device: Device, tab: Tab): void {
  const { dice } = company;
  const people =
    device.use === 'crew'
      ? device.people.filter(() => dice.chance(0.8))
      : [dice.pick(device.people)];
  const requests = people.map((person) => ({
    person,
    action: chooseAction(company, device, tab.entriesOf(person)),
  }));
  // Not awaited: an app that is killed meanwhile never answers.
  void tap(company, device, tab, requests);
}
