import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { MAX_PAGE_SIZE } from '@timesheet/core/api/paging';
import { groupBy } from '@timesheet/core/lists';
import type { Company } from './company';
import { punchesIn } from './field';

export function ensure(holds: unknown, promise: string, evidence: unknown): void {
  if (!holds) throw new Error(`${promise}: ${JSON.stringify(evidence)}`);
}

export async function entriesOnServer({ firm }: Company) {
  return (await firm.admin.api(entryRoutes.list, { query: { limit: MAX_PAGE_SIZE } })).items;
}

async function readHistory({ firm }: Company) {
  const events = await firm.inDatabase((db) =>
    db
      .selectFrom('events')
      .select(['entryId', 'change'])
      .where('entryId', 'is not', null)
      .execute(),
  );
  const ofType = (type: string) => events.filter(({ change }) => change.type === type);
  const punchesOf = (type: string): string[] =>
    ofType(type).flatMap(({ entryId, change }) =>
      change.facts.filter(({ at }) => at).map((fact) => `${entryId} ${fact.type} ${fact.at}`),
    );
  return {
    received: punchesOf('entry.punched'),
    conflicts: new Set(punchesOf('entry.conflict')),
    correctedIds: new Set(ofType('entry.corrected').map(({ entryId }) => entryId)),
  };
}

/** The punches that may rest on a device, since it shows a reason for which it cannot send them. */
async function heldWithReason({ devices, shutOut }: Company) {
  const held = new Set<string>();
  for (const { owner, recordsOnDisk, state: device } of devices) {
    // Deactivated, and the token that could still upload has expired.
    const cannotSignIn = shutOut.has(owner.id) && device.token !== owner.token;
    for (const record of await recordsOnDisk()) {
      if (record.state === 'sent') continue;
      const reasons = {
        period_locked: true,
        entry_already_open: record.payload.clockOut === null,
        punched_after_revocation: shutOut.has(owner.id),
      };
      ensure(
        cannotSignIn || reasons[record.refusal?.problem],
        'A record is stuck on its device',
        record,
      );
      for (const one of punchesIn(record.payload)) held.add(one);
    }
  }
  return held;
}

/** Checks the server's records against what the screens showed, without using the merge rule. */
export async function verifyNothingLost(company: Company) {
  const { received, conflicts, correctedIds } = await readHistory(company);
  const held = await heldWithReason(company);
  const receipts = groupBy(received, (one) => one);
  for (const one of company.promised) {
    ensure(receipts.has(one) || held.has(one), 'A punch that was shown as saved is lost', one);
  }
  for (const [one, copies] of receipts)
    ensure(copies.length === 1, 'A punch is on the server twice', one);

  const counted = new Set((await entriesOnServer(company)).flatMap(punchesIn));
  for (const one of received) {
    const isAccountedFor =
      counted.has(one) || conflicts.has(one) || correctedIds.has(one.split(' ')[0]);
    ensure(isAccountedFor, 'A punch arrived, and neither counts nor is shown as a conflict', one);
  }
  return { onServer: [...company.promised].filter((one) => receipts.has(one)).length, received };
}

/** Where the office has not stepped in, an entry holds its earliest times and every break. */
export async function verifyMerges(company: Company, received: string[]) {
  const touched = await company.firm.inDatabase((db) =>
    db
      .selectFrom('events')
      .select('entryId')
      .where('type', 'not in', ['entry.punched', 'entry.conflict'])
      .execute(),
  );
  const touchedIds = new Set(touched.map(({ entryId }) => entryId));
  const byEntry = groupBy(received.toSorted(), (one) => one.split(' ')[0]);
  for (const entry of await entriesOnServer(company)) {
    if (entry.locked || touchedIds.has(entry.id)) continue;
    const times = (type: string) =>
      byEntry
        .get(entry.id)
        .filter((one) => one.includes(type))
        .map((one) => one.split(' ')[2]);
    const expected = [times('clock_in')[0], times('clock_out')[0], ...times('break_start')];
    const stored = [entry.clockIn, entry.clockOut, ...entry.breaks.map(({ start }) => start)];
    ensure(stored.join() === expected.join(), 'An entry is not the merge of its punches', {
      stored,
      expected,
    });
  }
}

export async function verifyNobodyPaidTwice(company: Company) {
  const entries = await entriesOnServer(company);
  await company.firm.admin.api(decisionRoutes.validateMany, {
    body: { entries: entries.map(({ id, version }) => ({ id, version })) },
  });
  const validated = (await entriesOnServer(company)).filter(
    ({ status, workedMin }) => status === 'validated' && workedMin > 0,
  );
  for (const own of groupBy(validated, ({ userId }) => userId).values()) {
    for (const [place, entry] of own.slice(1).entries()) {
      ensure(own[place].clockOut <= entry.clockIn, 'Someone is paid twice for the same time', [
        own[place],
        entry,
      ]);
    }
  }
}
