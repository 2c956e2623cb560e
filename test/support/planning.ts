import { shiftRoutes } from '@timesheet/core/api/shifts';
import { spanAt } from '@timesheet/core/time/zones';
import type { Firm, Member } from './firm';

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
