import { absenceRoutes } from '@timesheet/core/api/absences';
import { boardRoutes } from '@timesheet/core/api/board';
import { noticeRoutes } from '@timesheet/core/api/notices';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { spanAt } from '@timesheet/core/time/zones';
import { createFirm, type Firm, type Member } from './firm';
import type { TestServer } from './server';

/** The week after the test server's "now". */
export const NEXT_WEEK = { from: '2027-01-18', to: '2027-01-24' };

/** `when` is a UTC date and two times: `'2027-01-18 09:00 17:00'`. */
export function shiftValues(firm: Firm, person: { id: string } | null, when: string, more = {}) {
  const [date = '', start = '', end = ''] = when.split(' ');
  return {
    userId: person?.id ?? null,
    siteId: firm.site.id,
    missionId: null,
    ...spanAt(date, start, end, 'UTC'),
    breakMin: 0,
    note: '',
    ...more,
  };
}

export function planShift(firm: Firm, person: { id: string } | null, when: string, more = {}) {
  return firm.admin.api(shiftRoutes.create, { body: shiftValues(firm, person, when, more) });
}

export async function shiftsSeenBy(viewer: Member, query = {}) {
  return (await viewer.api(shiftRoutes.list, { query: { ...NEXT_WEEK, limit: 5000, ...query } }))
    .items;
}

/** How each of some simultaneous calls ended: `ok`, or its problem. */
export async function endings(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'ok' : String(result.reason.problem)))
    .sort();
}

/** A firm with a manager and two employees. */
export async function createCrew(server: TestServer, company = {}) {
  const firm = await createFirm(server, company);
  return {
    firm,
    manager: await firm.addPerson('manager', { name: 'Max' }),
    ana: await firm.addPerson('employee', { name: 'Ana', contractMin: 35 * 60 }),
    ben: await firm.addPerson('employee', { name: 'Ben', contractMin: 35 * 60 }),
  };
}

export function boardOf(planner: Member, query = {}) {
  return planner.api(boardRoutes.get, { query: { ...NEXT_WEEK, ...query } });
}

export async function noticesOf(person: Member) {
  return (await person.api(noticeRoutes.list, { query: {} })).items.map(({ content }) => content);
}

/** Paid leave of 7 hours each working day. It is approved at once if `by` is a planner. */
export function addAbsence(by: Member, person: Member, from: string, to = from) {
  return by.api(absenceRoutes.create, {
    body: {
      userId: person.id,
      kind: 'paid_leave',
      from,
      to,
      weekdays: [1, 2, 3, 4, 5],
      dailyMin: 420,
    },
  });
}

export function addMission(firm: Firm, siteId = firm.site.id) {
  return firm.inDatabase((db) =>
    db
      .insertInto('missions')
      .values({ siteId, title: 'Loading' })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
}
