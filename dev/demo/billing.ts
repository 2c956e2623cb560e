import { billingRoutes, type BillingTerms } from '@timesheet/core/api/billing';
import { statementRoutes } from '@timesheet/core/api/statements';
import { NO_SURCHARGES } from '@timesheet/core/billing/surcharges';
import { addDays, datesIn, weekdayOf, weekOf } from '@timesheet/core/time/dates';
import { instantAt } from '@timesheet/core/time/zones';
import { ZONE } from './cast';
import type { Demo } from './demo';

/** Each week is billed on the Thursday after it. Last week is left for the visitor to issue. */
export async function seedBilling({
  people,
  clients,
  missions,
  firstDay,
  thisWeek,
  play,
}: Demo): Promise<void> {
  const { api } = people.claire;
  const setTerms = (
    { id }: { id: string },
    orderReference: string,
    surcharges: Partial<BillingTerms>,
  ): Promise<unknown> =>
    api(billingRoutes.setTerms, {
      params: { id },
      body: { ...NO_SURCHARGES, ...surcharges, orderReference },
    });

  await setTerms(clients.norda, 'PO-448120', {
    weeklyOvertime: [{ afterMin: 35 * 60, percent: 25 }],
    nightPercent: 20,
    sundayPercent: 50,
  });
  await setTerms(clients.bellerive, 'BH/7731', { sundayPercent: 25, holidayPercent: 100 });
  await api(billingRoutes.setSpecialRate, {
    params: clients.bellerive,
    body: {
      subject: 'mission',
      subjectId: missions.banquet.id,
      amount: '29.40',
      effectiveFrom: firstDay,
    },
  });

  const everyClient = Object.values(clients).map(({ id }) => ({ clientId: id }));
  const mondays = datesIn({ from: firstDay, to: addDays(thisWeek.from, -8) }).filter(
    (date) => weekdayOf(date) === 1,
  );
  await play(
    mondays.map((monday) => ({
      at: instantAt(addDays(monday, 10), '14:20', ZONE),
      run: () =>
        people.sophie.api(statementRoutes.issue, {
          body: { ...weekOf(monday, 1), clients: everyClient },
        }),
    })),
  );
}
