/**
 * Drives the app's outbox against the server and PostgreSQL, through a network and devices that
 * fail in every way we know. A run is a series of small companies. Each lives a few chaotic days,
 * then its network heals and its records are checked. One thing happens at a time, chosen by seeded
 * dice, so a failure comes back at the same seed.
 */
import { setImmediate as appsReact } from 'node:timers/promises';
import { clockStateOf, placeAt } from '@timesheet/core/clock/local-entry';
import { addMinutes, MINUTE_MS, toInstant } from '@timesheet/core/time/instants';
import { createTokens } from '@timesheet/server/http/tokens';
import type { TestServer } from '../support/server';
import { createCompany, type Company } from './company';
import { MISHAPS, type Device } from './device';
import { createDice, type Dice } from './dice';
import { someonePunches, tap } from './field';
import { createNetwork } from './network';
import { officeActs } from './office';
import {
  ensure,
  entriesOnServer,
  verifyMerges,
  verifyNobodyPaidTwice,
  verifyNothingLost,
} from './verify';

export interface Stage {
  server: TestServer;
  dice: Dice;
  count: (happening: string, times?: number) => void;
}

const PUNCHES_PER_COMPANY = 200;
const FIRST_MORNING = '2027-01-11T06:00:00.000Z';
const CLOCK_ERRORS_MIN = [0, 0, 0, 0, 7, -7, 180, -180, 24 * 60, -24 * 60];

function passTime({ server }: Company, ms: number) {
  server.clock.now = toInstant(Date.parse(server.clock.now) + ms);
}

async function expiredCopyOf({ server }: Company, token: string) {
  const { jwtSecret } = server.settings;
  const claims = await (await createTokens(jwtSecret, server.now)).verify(token);
  return (await createTokens(jwtSecret, () => new Date(0))).sign(claims);
}

async function somethingHappens(company: Company) {
  const { dice, count, network } = company;
  const device = dice.pick(company.devices);
  const { state } = device;
  device.reopenKilledTabs();
  await appsReact();
  const tab = dice.pick(device.tabs);

  const happening = dice.weighted({
    network: 130,
    retry: 25,
    punch: 20,
    refresh: 8,
    signal: 6,
    office: 3,
    mishap: 2,
    kill: 1,
    token: 1.5,
    clock: 1,
  });
  switch (happening) {
    case 'network':
      return network.advance();
    case 'retry':
      return device.fireTimers();
    case 'punch':
      passTime(company, 1 + dice.below(dice.pick([2000, 30 * MINUTE_MS, 150 * MINUTE_MS])));
      return someonePunches(company, device, tab);
    case 'refresh':
      return void tab.refresh();
    case 'signal':
      state.isOnline = dice.chance(0.7);
      return state.isOnline ? void tab.outbox.flush() : count('loss of signal');
    case 'office':
      return officeActs(company);
    case 'mishap':
      return void (state.mishap = dice.pick(MISHAPS));
    case 'kill':
      count('killed between two steps');
      return tab.kill();
    case 'token':
      if (state.token !== device.owner.token) return signIn(company, device);
      if (dice.chance(0.7)) return undefined;
      state.token = await expiredCopyOf(company, state.token);
      return count('expired token');
    case 'clock':
      state.clockErrorMs = dice.pick(CLOCK_ERRORS_MIN) * MINUTE_MS;
      return count('wrong device clock', Number(state.clockErrorMs !== 0));
  }
}

/** Signing in starts the app afresh. */
function signIn({ shutOut }: Company, device: Device) {
  if (shutOut.has(device.owner.id)) return;
  device.state.token = device.owner.token;
  for (const tab of device.tabs) tab.kill();
  device.reopenKilledTabs();
}

/** Nobody presses anything: the outboxes' own timers must get everything through. */
async function waitUntilQuiet({ network, devices }: Company) {
  for (let turn = 0; ; turn++) {
    await appsReact();
    ensure(turn < 100_000, 'The devices never stop sending', turn);
    if (!network.isIdle()) await network.advance();
    else if (devices.some((device) => device.hasTimers()))
      devices.forEach((device) => device.fireTimers());
    else return;
  }
}

async function heal(company: Company) {
  company.network.heal();
  for (const device of company.devices) {
    Object.assign(device.state, { isOnline: true, clockErrorMs: 0, mishap: null });
    if (device.state.token !== device.owner.token) signIn(company, device);
    device.reopenKilledTabs();
  }
  await waitUntilQuiet(company);
}

/** On each of their devices in turn, a worker ends what it shows as running, and clocks in. */
async function verifyEveryoneCanClock(company: Company) {
  for (const device of company.devices) {
    if (device.use !== 'own' || company.shutOut.has(device.owner.id)) continue;
    const [[tab], [person]] = [device.tabs, device.people];
    const shown = () => clockStateOf(tab.entriesOf(person), device.now());
    void tab.refresh();
    await waitUntilQuiet(company);

    for (let taps = 0; shown().status !== 'out'; taps++) {
      const { status, entry } = shown();
      ensure(taps < 10, 'A worker cannot clock out', entry);
      passTime(company, 1000);
      const action =
        status === 'forgotten'
          ? { type: 'close', entryId: entry.id, clockOut: addMinutes(entry.clockIn, 480) }
          : { type: 'clock_out' };
      await tap(company, device, tab, [{ person, action }]);
    }
    passTime(company, 1000);
    await tap(company, device, tab, [
      { person, action: { type: 'clock_in', place: placeAt(company.sites[0], null) } },
    ]);
    await waitUntilQuiet(company);

    const open = (await entriesOnServer(company)).find(
      ({ userId, status }) => userId === person.id && status === 'open',
    );
    ensure(open?.clockIn === device.now(), 'A worker cannot clock in', { open, shown: shown() });
  }
}

async function liveOneCompany(stage: Stage, punches: number) {
  stage.server.clock.now = FIRST_MORNING;
  const company = await createCompany(stage, createNetwork(stage));
  try {
    while (company.promised.size < punches) {
      await somethingHappens(company);
      await appsReact();
    }
    await heal(company);
    const { onServer, received } = await verifyNothingLost(company);
    stage.count('punches shown as saved', company.promised.size);
    stage.count('punches on the server, once each', onServer);
    stage.count('punches on a device with a reason', company.promised.size - onServer);
    await verifyMerges(company, received);
    await verifyEveryoneCanClock(company);
    await verifyNobodyPaidTwice(company);
  } finally {
    for (const device of company.devices) device.scrap();
  }
}

interface Run {
  seed: number;
  punches: number;
  onProgress?: (done: number) => void;
}

/** Returns how often each thing happened, or throws at the first broken promise. */
export async function simulate(server: TestServer, { seed, punches, onProgress }: Run) {
  const tally: Record<string, number> = { 'punches shown as saved': 0 };
  const count = (happening: string, times = 1) =>
    void (tally[happening] = (tally[happening] ?? 0) + times);
  // Each company has the next seed, so a failure deep in a long run can be replayed alone.
  for (let next = seed; tally['punches shown as saved'] < punches; next++) {
    await liveOneCompany(
      { server, count, dice: createDice(String(next)) },
      PUNCHES_PER_COMPANY,
    ).catch((cause) => {
      throw new Error(
        `${cause.message}\nReplay it with --seed ${next} --punches ${PUNCHES_PER_COMPANY}`,
        { cause },
      );
    });
    onProgress?.(tally['punches shown as saved']);
  }
  return tally;
}
