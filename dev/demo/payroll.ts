import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { payExportRoutes } from '@timesheet/core/api/pay-exports';
import { payPeriodRoutes, type PayPeriod } from '@timesheet/core/api/pay-periods';
import { ruleSetRoutes } from '@timesheet/core/api/rule-sets';
import { STATUTORY_RULES } from '@timesheet/core/labour/statutory-rules';
import { addDays, type LocalDate } from '@timesheet/core/time/dates';
import { addMinutes } from '@timesheet/core/time/instants';
import { instantAt } from '@timesheet/core/time/zones';
import { ZONE } from './cast';
import type { Deed, Demo } from './demo';

/** Sophie closes a week on the next Thursday. */
function closing({ people: { sophie } }: Demo, period: PayPeriod, isExported: boolean): Deed {
  return {
    at: instantAt(addDays(period.end, 4), '14:20', ZONE),
    async run() {
      await sophie.api(payPeriodRoutes.lock, { params: period, body: { carry: true } });
      if (isExported) await sophie.api(payExportRoutes.csv, { params: period, query: {} });
    },
  };
}

/** Farid was called back one day, and his phone sent it only once the week was locked. */
function latePunch({ people: { farid, claire } }: Demo, period: PayPeriod): Deed {
  return {
    at: instantAt(addDays(period.end, 5), '11:05', ZONE),
    async run() {
      const {
        items: [first],
      } = await farid.api(entryRoutes.list, {
        query: { from: period.start, to: period.end, limit: 1 },
      });
      if (!first?.clockOut) return;
      const { siteId, inLat, inLng } = first;
      const entry = await farid.api(entryRoutes.punch, {
        params: { id: crypto.randomUUID() },
        body: {
          siteId,
          inLat,
          inLng,
          clockIn: addMinutes(first.clockOut, 90),
          clockOut: addMinutes(first.clockOut, 210),
          note: 'Called back for a late delivery.',
        },
      });
      await claire.api(decisionRoutes.validate, {
        params: entry,
        body: { version: entry.version },
      });
    },
  };
}

export async function seedPayroll(demo: Demo): Promise<void> {
  const { claire, sophie, hana } = demo.people;
  await claire.api(ruleSetRoutes.save, {
    params: { name: 'france' },
    body: { ...STATUTORY_RULES.france, nightPercent: 20 },
  });
  const codes = {
    regular: 'HS-HN',
    ot125: 'HS-HS25',
    ot150: 'HS-HS50',
    night: 'EV-HNuit',
    sunday: 'EV-HDimanche',
    holiday: 'EV-HFerie',
    paidLeave: 'AB-300',
  };
  await sophie.api(payExportRoutes.saveSettings, {
    params: { preset: 'silae' },
    body: { codes, identifiers: {} },
  });

  const addWeek = (start: LocalDate): Promise<PayPeriod> =>
    sophie.api(payPeriodRoutes.create, { body: { start, end: addDays(start, 6) } });
  const lastLocked = addDays(demo.thisWeek.from, -14);
  for (let start = demo.firstDay; start < lastLocked; start = addDays(start, 7)) {
    await demo.play([closing(demo, await addWeek(start), true)]);
  }
  const undoable = await addWeek(lastLocked);
  await demo.play([closing(demo, undoable, false), latePunch(demo, undoable)]);

  await sophie.api(payPeriodRoutes.addCorrection, {
    params: await addWeek(addDays(lastLocked, 7)),
    body: {
      userId: hana.id,
      date: addDays(lastLocked, 1),
      category: 'regular',
      minutes: 90,
      reason: 'Safety briefing at the agency, not clocked',
    },
  });
  await addWeek(demo.thisWeek.from);
}
