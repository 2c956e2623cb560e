import { billingRoutes } from '@timesheet/core/api/billing';
import { clientRoutes } from '@timesheet/core/api/clients';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { statementRoutes } from '@timesheet/core/api/statements';
import { NO_SURCHARGES } from '@timesheet/core/billing/surcharges';
import { only } from '@timesheet/core/lists';
import type { DateRange } from '@timesheet/core/time/dates';
import { spanAt } from '@timesheet/core/time/zones';
import type { Firm, Member } from './firm';
import { planShift } from './planning';

/** The weeks before and of the test server's "now". */
export const LAST_WEEK = { from: '2027-01-04', to: '2027-01-10' };
export const THIS_WEEK = { from: '2027-01-11', to: '2027-01-17' };

/** A client with one site. `when` is a date and two times there: `'2027-01-04 09:00 17:00'`. */
export async function addClient(firm: Firm, name: string, billRate?: string, siteFields = {}) {
  const { api } = firm.admin;
  const { id } = await api(clientRoutes.create, { body: { name, billRate } });
  const site = await firm.addSite({ name: `${name} yard`, clientId: id, ...siteFields });

  function punch(worker: Member, when: string, more = {}) {
    const [date = '', from = '', to = ''] = when.split(' ');
    const { start, end } = spanAt(date, from, to, site.timeZone);
    return firm.punch(worker, { siteId: site.id, clockIn: start, clockOut: end, ...more });
  }

  return {
    id,
    name,
    site,
    punch,
    /** Planned first, so that it has no flag. */
    async punchAsPlanned(worker: Member, when: string, more = {}) {
      const place = { siteId: site.id, ...more };
      const shift = await planShift(firm, worker, when, place);
      return punch(worker, when, { ...place, shiftId: shift.id });
    },
    work: async (worker: Member, when: string, more = {}) =>
      firm.validate(await punch(worker, when, more)),
    addUser: (columns = {}) => firm.addPerson('client', { clientId: id, ...columns }),
    setTerms: (terms: object) =>
      api(billingRoutes.setTerms, {
        params: { id },
        body: { ...NO_SURCHARGES, orderReference: '', ...terms },
      }),
    async issue(range: DateRange, order = {}) {
      const { items } = await api(statementRoutes.issue, {
        body: { ...range, clients: [{ clientId: id, ...order }] },
      });
      return api(statementRoutes.get, { params: only(items) });
    },
  };
}

/** Reopens a validated entry, corrects it and validates it again. */
export async function correctValidated(firm: Firm, { id }: { id: string }, changes: object) {
  const { api } = firm.admin;
  const params = { id };
  const seen = await api(entryRoutes.get, { params });
  const { version } = await api(decisionRoutes.reopen, { params, body: { version: seen.version } });
  return firm.validate(
    await api(entryRoutes.correct, { params, body: { version, reason: 'Checked', ...changes } }),
  );
}
