import { clientRoutes } from '@timesheet/core/api/clients';
import { dashboardRoutes, DIMENSIONS } from '@timesheet/core/api/dashboard';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { missionRoutes } from '@timesheet/core/api/missions';
import { peopleRoutes } from '@timesheet/core/api/people';
import { segmentRoutes } from '@timesheet/core/api/segments';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { priceMinutes, sumMoney } from '@timesheet/core/money/amounts';
import { addDays } from '@timesheet/core/time/dates';
import { addMinutes } from '@timesheet/core/time/instants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

const day = fc.integer({ min: 0, max: 9 }).map((days) => addDays('2027-01-08', days));
// A range that holds all of January is answered from its monthly sums.
const rangeEnd = fc.oneof(
  day,
  fc.constantFrom('2026-12-20', '2027-01-01'),
  fc.constantFrom('2027-01-31', '2027-03-02'),
);
const RAISE_ON = '2027-01-12';
const COSTS = [['19.3775', '21.05'], ['27.50', '27.51'], []];

const workDays = fc.uniqueArray(
  fc.record({
    person: fc.nat(2),
    date: day,
    place: fc.nat(4),
    startMin: fc.integer({ min: 0, max: 840 }),
    plannedMin: fc.integer({ min: 1, max: 540 }),
    workedMin: fc.integer({ min: 1, max: 540 }),
    lateMin: fc.constantFrom(0, 20),
    shift: fc.constantFrom(
      'published',
      'published',
      'published',
      'planned',
      'cancelled',
      'open',
      'none',
    ),
    entry: fc.constantFrom('submitted', 'validated', 'rejected', 'moved', 'none'),
  }),
  { selector: ({ person, date }) => `${person} ${date}`, minLength: 18, maxLength: 24 },
);
type WorkDays = typeof workDays extends fc.Arbitrary<infer Value> ? Value : never;

async function buildCompany(currency: string, days: WorkDays) {
  const firm = await createFirm(server, { currency });
  const { api } = firm.admin;
  const client = await api(clientRoutes.create, { body: { name: 'Norda', billRate: '31.335' } });
  const segment = (code: string) => api(segmentRoutes.create, { body: { name: code, code } });
  const [docks, events] = [await segment('Docks'), await segment('Events')];
  const hub = await firm.addSite({ clientId: client.id, segmentId: docks.id });
  const far = await firm.addSite({ clientId: client.id, timeZone: 'Pacific/Auckland' });
  const mission = async (segmentId?: string) =>
    (await api(missionRoutes.create, { body: { siteId: hub.id, title: 'Loading', segmentId } })).id;
  const places = [
    { siteId: firm.site.id },
    { siteId: hub.id },
    { siteId: far.id },
    { siteId: hub.id, missionId: await mission() },
    { siteId: hub.id, missionId: await mission(events.id) },
  ];

  // The manager also works at sites that are not theirs.
  const people = [
    await firm.addPerson('employee'),
    await firm.addPerson('manager', { siteIds: [hub.id] }),
    await firm.addPerson('employee'),
  ];
  for (const [index, [first, raised]] of COSTS.slice(0, 2).entries()) {
    const params = { id: people[index]!.id };
    await api(peopleRoutes.update, { params, body: { hourlyCost: first } });
    await api(peopleRoutes.update, {
      params,
      body: { hourlyCost: raised, effectiveFrom: RAISE_ON },
    });
  }

  for (const work of days) {
    const [person, place] = [people[work.person]!, places[work.place]!];
    const start = addMinutes(`${work.date}T00:00:00.000Z`, work.startMin);
    let shiftId;
    if (work.shift !== 'none') {
      const status = work.shift === 'planned' ? 'planned' : 'published';
      const userId = work.shift === 'open' ? null : person.id;
      const { id } = await api(shiftRoutes.create, {
        body: {
          ...place,
          userId,
          start,
          end: addMinutes(start, work.plannedMin),
          breakMin: 0,
          status,
        },
      });
      if (work.shift === 'cancelled') await api(shiftRoutes.remove, { params: { id }, query: {} });
      if (work.shift === 'published') shiftId = id;
    }
    if (work.entry === 'none') continue;
    const clockIn = addMinutes(start, work.lateMin);
    const entry = await firm.punch(person, {
      siteId: place.siteId,
      shiftId,
      clockIn,
      clockOut: addMinutes(clockIn, work.workedMin),
    });
    if (work.entry === 'moved') {
      const [movedIn, movedOut] = [
        addMinutes(clockIn, -20 * 1440),
        addMinutes(clockIn, 77 - 20 * 1440),
      ];
      const body = {
        version: entry.version,
        reason: 'Wrong day',
        siteId: firm.site.id,
        missionId: null,
        clockIn: movedIn,
        clockOut: movedOut,
      };
      await api(entryRoutes.correct, { params: { id: entry.id }, body });
    }
    if (work.entry === 'validated') await firm.validate(entry);
    if (work.entry === 'rejected')
      await api(decisionRoutes.reject, {
        params: { id: entry.id },
        body: { version: entry.version, reason: 'Absent' },
      });
  }

  await api(clientRoutes.update, {
    params: { id: client.id },
    body: { billRate: '33', effectiveFrom: RAISE_ON },
  });

  return {
    viewers: [firm.admin, people[1]!, await firm.addPerson('payroll')],
    managersSiteId: hub.id,
    filters: [
      {},
      { siteId: hub.id },
      { clientId: client.id },
      { clientId: 'none' },
      { segmentId: docks.id },
      { segmentId: events.id },
      { segmentId: 'none' },
    ],
    placeOf: ({ siteId, missionId }: { siteId: string; missionId?: string | null }) => ({
      siteId,
      clientId: siteId === firm.site.id ? 'none' : client.id,
      segmentId:
        missionId === places[4]!.missionId ? events.id : siteId === hub.id ? docks.id : 'none',
    }),
    costOf: (userId: string | null, date: string) =>
      COSTS[people.findIndex(({ id }) => id === userId)]?.[date < RAISE_ON ? 0 : 1],
  };
}

const sum = (numbers: (number | undefined)[]) =>
  numbers.reduce<number>((total, number = 0) => total + number, 0);

test('totals equal the sums of the entries and shifts that the same viewer can list', async () => {
  const questions = fc.array(
    fc.record({ viewer: fc.nat(2), filter: fc.nat(6), ends: fc.tuple(rangeEnd, rangeEnd) }),
    { minLength: 10, maxLength: 10 },
  );
  const property = fc.asyncProperty(
    fc.constantFrom('EUR', 'JPY', 'KWD'),
    workDays,
    questions,
    async (currency, days, asked) => {
      const company = await buildCompany(currency, days);
      for (const { viewer, filter, ends } of asked) {
        const { api } = company.viewers[viewer]!;
        const place = company.filters[filter]!;
        const [from, to] = ends.toSorted() as typeof ends;
        const query = { from, to, ...place };

        const listed = (await api(entryRoutes.list, { query })).items;
        const entries = listed.filter(
          ({ status }) => status === 'submitted' || status === 'validated',
        );
        const shifts = (await api(shiftRoutes.list, { query: { from, to } })).items.filter(
          (shift) =>
            shift.status === 'published' &&
            Object.entries(place).every(
              ([key, id]) => Reflect.get(company.placeOf(shift), key) === id,
            ),
        );
        const remaining = shifts.filter(
          ({ id, end }) => end > server.clock.now && !entries.some(({ shiftId }) => shiftId === id),
        );
        const seesCostAt = (siteId: string) => viewer !== 1 || siteId === company.managersSiteId;
        const price = (some: typeof shifts) =>
          some
            .filter(({ siteId }) => seesCostAt(siteId))
            .map(({ plannedMin, userId, workDate }) =>
              priceMinutes(plannedMin, company.costOf(userId, workDate) ?? 0, currency),
            );
        const add = (amounts: (string | null | undefined)[]) => sumMoney(amounts, currency);
        const costs = {
          actualCost: add(entries.map(({ cost }) => cost)),
          forecastCost: add(price(shifts)),
        };
        const minutes = {
          workedMin: sum(entries.map(({ workedMin }) => workedMin)),
          plannedMin: sum(shifts.map(({ plannedMin }) => plannedMin)),
        };

        const dashboard = await api(dashboardRoutes.totals, { query });
        expect(dashboard).toMatchObject({
          ...costs,
          ...minutes,
          entryCount: entries.length,
          lateEntries: entries.filter(({ flags }) => flags.includes('late')).length,
          rebillAmount: add(entries.map(({ rebillAmount }) => rebillAmount)),
          projectedCost: add([costs.actualCost, ...price(remaining)]),
        });

        const costsOf = (rows: { actualCost: string; forecastCost?: string }[]) => ({
          actualCost: add(rows.map((row) => row.actualCost)),
          forecastCost: add(rows.map((row) => row.forecastCost)),
        });
        expect(costsOf(dashboard.days)).toEqual(costs);
        expect(costsOf(dashboard.segments)).toEqual(costs);
        for (const by of DIMENSIONS) {
          const { items } = await api(dashboardRoutes.statistics, { query: { ...query, by } });
          expect(costsOf(items)).toEqual(costs);
          expect({
            workedMin: sum(items.map((row) => row.workedMin)),
            plannedMin: sum(items.map((row) => row.plannedMin)),
          }).toEqual(minutes);
        }
      }
    },
  );
  await fc.assert(property, { numRuns: 6, endOnFailure: true });
}, 120_000);
