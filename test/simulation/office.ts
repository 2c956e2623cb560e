import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { ApiError } from '@timesheet/core/api/error';
import { kioskRoutes } from '@timesheet/core/api/kiosks';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { peopleRoutes } from '@timesheet/core/api/people';
import { addDays } from '@timesheet/core/time/dates';
import { addMinutes } from '@timesheet/core/time/instants';
import type { Company } from './company';

async function withRecentEntry({ firm, dice }: Company, route, changesTo = (_entry) => ({})) {
  const { items } = await firm.admin.api(entryRoutes.list, { query: { order: 'desc', limit: 12 } });
  const entry = dice.pick(items);
  const body = entry && { version: entry.version, reason: 'Checked', ...changesTo(entry) };
  return entry && firm.admin.api(route, { params: { id: entry.id }, body });
}

/** Each resolves to something falsy when it found nothing to do. */
const DEEDS = {
  correction: (company: Company) =>
    withRecentEntry(company, entryRoutes.correct, ({ clockIn }) =>
      company.dice.chance(0.5)
        ? { clockIn: addMinutes(clockIn, -5.5) }
        : { clockOut: addMinutes(clockIn, 60.5) },
    ),
  validation: (company: Company) => withRecentEntry(company, decisionRoutes.validate),
  rejection: (company: Company) => withRecentEntry(company, decisionRoutes.reject),
  async 'period lock'(company: Company) {
    const { api } = company.firm.admin;
    const body = {
      start: company.firstUnlockedDate,
      end: addDays(company.server.clock.now.slice(0, 10), -company.dice.below(2)),
    };
    if (body.end < body.start) return null;
    const { id } = await api(payPeriodRoutes.create, { body });
    company.firstUnlockedDate = addDays(body.end, 1);
    return api(payPeriodRoutes.lock, { params: { id }, body: {} });
  },
  async deactivation({ firm, workers: [{ id }], shutOut }: Company) {
    if (shutOut.has(id)) return null;
    shutOut.add(id);
    return firm.admin.api(peopleRoutes.update, { params: { id }, body: { active: false } });
  },
  async 'kiosk revocation'({ firm, kiosk: { id }, shutOut }: Company) {
    if (shutOut.has(id)) return null;
    shutOut.add(id);
    return firm.admin.api(kioskRoutes.revoke, { params: { id } });
  },
};

/** What the office does while punches are still on their way. */
export async function officeActs(company: Company) {
  const deed = company.dice.weighted({
    correction: 10,
    validation: 10,
    rejection: 4,
    'period lock': 2,
    deactivation: 1.5,
    'kiosk revocation': 0.6,
  });
  try {
    if (await DEEDS[deed](company)) company.count(deed);
  } catch (error) {
    // It picks entries blindly, and many cannot be changed.
    if (!(error instanceof ApiError && [400, 409].includes(error.status))) throw error;
  }
}
