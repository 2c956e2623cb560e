import { billingRoutes } from '@timesheet/core/api/billing';
import { clientRoutes } from '@timesheet/core/api/clients';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { statementRoutes } from '@timesheet/core/api/statements';
import { groupBy } from '@timesheet/core/lists';
import { addDays, weekOf } from '@timesheet/core/time/dates';
import { addMinutes } from '@timesheet/core/time/instants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { problemOf } from '../../../../../test/support/accounts';
import { addClient } from '../../../../../test/support/billing';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const FORTNIGHT = { from: '2026-12-28', to: '2027-01-10' };
const OVERTIME_AFTER_MIN = 400;

const upTo = (max) => fc.integer({ min: 0, max });
const day = upTo(13).map((offset) => addDays(FORTNIGHT.from, offset));
const job = { client: upTo(1), day, minutes: fc.integer({ min: 1, max: 700 }) };
const step = (type, fields, weight) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step('work', { ...job, worker: upTo(1) }, 6),
    step('correct', { ...job, pick: upTo(99), moves: fc.boolean() }, 3),
    step('reopen', { pick: upTo(99) }, 1),
    step('reprice', { client: upTo(1), day, tenThousandths: upTo(999_999) }, 2),
    step('issue', { day, days: upTo(13) }, 4),
    step('void', { pick: upTo(99) }, 2),
  ),
  { minLength: 20, maxLength: 35 },
);

const total = (items, field) => items.reduce((sum, item) => sum + item[field], 0);
const cents = (amount) => Math.round(Number(amount) * 100);

/** In whole numbers, apart from the product's own arithmetic. */
function priceInCents({ minutes, rate }) {
  const exact = Math.abs(minutes) * Math.round(Number(rate) * 10_000);
  return Math.sign(minutes) * Math.floor((exact + 3000) / 6000) + 0;
}

async function createAgency() {
  const firm = await createFirm(server);
  const { api } = firm.admin;
  const clerk = await firm.addPerson('payroll');
  const workers = [await firm.addPerson('employee'), await firm.addPerson('employee')];
  const clients = [await addClient(firm, 'A', '27.5'), await addClient(firm, 'B', '31.3333')];
  await clients[0].setTerms({
    weeklyOvertime: [{ afterMin: OVERTIME_AFTER_MIN, percent: 25 }],
    sundayPercent: 33,
  });

  const validated = async (query = {}) =>
    (await api(entryRoutes.list, { query: { status: 'validated', ...query } })).items;
  const statements = async () => (await api(statementRoutes.list, { query: {} })).items;
  const times = (date, minutes) => ({
    clockIn: `${date}T08:00:00Z`,
    clockOut: addMinutes(`${date}T08:00:00Z`, minutes),
  });
  const validate = async (entry) =>
    expect(['accepted', 'entry_overlap']).toContain(await problemOf(firm.validate(entry)));

  // Entries with equal times are listed by id, so random ids would give one seed several histories.
  let entryCount = 0;
  const createEntryId = () => `00000000-0000-4000-8000-${String(++entryCount).padStart(12, '0')}`;

  const actions = {
    work: async ({ worker, client, day: date, minutes }) =>
      validate(
        await firm.punch(workers[worker], {
          id: createEntryId(),
          siteId: clients[client].site.id,
          ...times(date, minutes),
        }),
      ),
    async reopen({ pick }) {
      const entries = await validated();
      const entry = entries[pick % entries.length];
      return (
        entry && api(decisionRoutes.reopen, { params: entry, body: { version: entry.version } })
      );
    },
    async correct({ pick, moves, client, day: date, minutes }) {
      const entry = await actions.reopen({ pick });
      if (!entry) return;
      const changes = moves
        ? { siteId: clients[client].site.id, ...times(date, minutes) }
        : times(entry.workDate, minutes);
      await validate(
        await api(entryRoutes.correct, {
          params: entry,
          body: { version: entry.version, reason: 'Checked', ...changes },
        }),
      );
    },
    reprice: ({ client, day: effectiveFrom, tenThousandths }) =>
      api(clientRoutes.update, {
        params: clients[client],
        body: { billRate: (tenThousandths / 10_000).toFixed(4), effectiveFrom },
      }),
    async issue({ day: from, days }) {
      const body = {
        from,
        to: addDays(from, days),
        clients: clients.map(({ id }) => ({ clientId: id })),
      };
      const endings = await Promise.all(
        [firm.admin, clerk].map((who) => problemOf(who.api(statementRoutes.issue, { body }))),
      );
      expect(endings.toSorted().join()).toMatch(/^(accepted|nothing_to_bill),nothing_to_bill$/);
    },
    async void({ pick }) {
      const inForce = (await statements()).filter(({ voidedAt }) => !voidedAt);
      const params = inForce[pick % inForce.length];
      if (params) await api(statementRoutes.void, { params, body: { reason: 'Wrong' } });
    },
  };
  return { api, clients, actions, validated, statements };
}

test('whatever is corrected, repriced, voided or issued twice at once, billed minutes equal validated ones', async () => {
  const property = fc.asyncProperty(steps, async (history) => {
    const { api, clients, actions, validated, statements } = await createAgency();
    for (const action of history) await actions[action.type](action);
    await actions.issue({ day: FORTNIGHT.from, days: 13 });

    const issued = await Promise.all(
      (await statements()).map((params) => api(statementRoutes.get, { params })),
    );
    expect(issued.map(({ number }) => number)).toEqual(
      issued.map((_, index) => issued.length - index),
    );
    for (const { lines, total: amount } of issued) {
      expect(lines.map((line) => cents(line.amount))).toEqual(lines.map(priceInCents));
      expect(cents(amount)).toBe(lines.reduce((sum, line) => sum + priceInCents(line), 0));
    }

    for (const client of clients) {
      const lines = issued
        .filter(({ clientId, voidedAt }) => clientId === client.id && !voidedAt)
        .flatMap((statement) => statement.lines);
      const billedMin = (kind) =>
        total(
          lines.filter((line) => line.kind === kind),
          'minutes',
        );
      const entries = await validated({ clientId: client.id });
      expect(billedMin('hours')).toBe(total(entries, 'workedMin'));

      const weeks = groupBy(entries, ({ userId, workDate }) => userId + weekOf(workDate, 1).from);
      const overtime = [...weeks.values()].map((week) => ({
        minutes: Math.max(0, total(week, 'workedMin') - OVERTIME_AFTER_MIN),
      }));
      expect(billedMin('overtime')).toBe(client === clients[0] ? total(overtime, 'minutes') : 0);
    }
    expect(
      (await api(billingRoutes.margin, { query: { ...FORTNIGHT, by: 'client' } })).total
        .unbilledMin,
    ).toBe(0);
  });
  await fc.assert(property, { numRuns: 15, endOnFailure: true });
}, 180_000);
