import { afterEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../support/server';
import { simulate } from './simulate';

const sabotage = vi.hoisted(() => ({ fault: '' }));
afterEach(() => void (sabotage.fault = ''));

vi.mock('../../packages/core/src/entries/punch', async (importOriginal) => {
  const real = await importOriginal();
  function mergePunches(known, upload) {
    const merged = real.mergePunches(known, upload);
    if (sabotage.fault === 'the merge lets the last upload’s clock-out win')
      merged.clockOut = upload.clockOut;
    if (sabotage.fault === 'the merge keeps only the last upload’s breaks')
      merged.breaks = upload.breaks;
    return merged;
  }
  return { ...real, mergePunches };
});

vi.mock('../../apps/app/src/sync/ledger', async (importOriginal) => {
  const real = await importOriginal();
  function createLedger(table, actorId) {
    if (sabotage.fault === 'the outbox shows a punch as saved when the disk is full') {
      const change = (prefixes, edit) =>
        table
          .change(prefixes, edit)
          .catch(async () => edit((await Promise.all(prefixes.map(table.list))).flat()));
      return real.createLedger({ ...table, change }, actorId);
    }
    const ledger = real.createLedger(table, actorId);
    if (sabotage.fault !== 'the outbox takes an old revision’s answer for the newest')
      return ledger;
    const unrevised = ({ put, remove }) => ({
      remove,
      put: put?.map((record) => ({ ...record, revision: 1 })),
    });
    return {
      ...ledger,
      change: (paths, edit) => ledger.change(paths, (stored) => unrevised(edit(stored))),
    };
  }
  return { ...real, createLedger };
});

vi.mock('../../apps/app/src/features/clock/punch-kind', async (importOriginal) => {
  const { punchKind } = await importOriginal();
  const send = (...request) =>
    punchKind.send(...request).catch((error) => {
      const isFooled =
        sabotage.fault === 'the outbox takes a web page for an answer' &&
        error.cause instanceof SyntaxError;
      return isFooled ? null : Promise.reject(error);
    });
  return { punchKind: { ...punchKind, send } };
});

const server = await startTestServer();
const QUICK = { seed: 1, punches: 1000 };

test('through every fault, no punch is lost or doubled and everyone can still clock', async () => {
  const tally = await simulate(server, QUICK);

  expect(tally['punches on the server, once each']).toBeGreaterThan(0.8 * QUICK.punches);
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      'lost request',
      'lost answer',
      'duplicated request',
      '500 after the commit',
      'Wi-Fi sign-in page',
      'killed before a commit',
      'killed after a commit',
      'full disk',
      'expired token',
      'wrong device clock',
      'correction',
      'period lock',
      'deactivation',
    ]),
  );
}, 180_000);

test('a seed gives the same run every time', async () => {
  const run = () => simulate(server, { seed: 77, punches: 1 });
  expect(await run()).toEqual(await run());
});

test.each([
  ['the merge lets the last upload’s clock-out win', 'not the merge of its punches'],
  ['the merge keeps only the last upload’s breaks', 'not the merge of its punches'],
  ['the outbox takes an old revision’s answer for the newest', /is lost|is stuck/],
  ['the outbox shows a punch as saved when the disk is full', 'shown as saved is lost'],
  ['the outbox takes a web page for an answer', 'shown as saved is lost'],
])(
  'the simulation fails when %s',
  async (fault, complaint) => {
    sabotage.fault = fault;
    await expect(simulate(server, QUICK)).rejects.toThrow(complaint);
  },
  180_000,
);
