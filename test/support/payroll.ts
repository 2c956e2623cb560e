import { absenceRoutes, type AbsenceKind } from '@timesheet/core/api/absences';
import { entryRoutes } from '@timesheet/core/api/entries';
import { payExportRoutes, type CsvOptions } from '@timesheet/core/api/pay-exports';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { peopleRoutes } from '@timesheet/core/api/people';
import type { DownloadedFile } from '@timesheet/core/api/route';
import { addDays } from '@timesheet/core/time/dates';
import { spanAt } from '@timesheet/core/time/zones';
import { parse } from 'csv-parse/sync';
import { createFirm, type Member } from './firm';

type Known = { id: string };

export const on = ({ id }: Known) => ({ params: { id } });
export const textOf = ({ bytes }: DownloadedFile) => Buffer.from(bytes).toString();

/** A firm with a payroll clerk. `columns` sets the company's `rules` or `timeZone`. */
export async function createPayrollFirm(server: Parameters<typeof createFirm>[0], columns = {}) {
  const firm = await createFirm(server, columns);
  const clerk = await firm.addPerson('payroll');

  /** `when` is a local date and two times: `'2026-06-01 09:00 17:00'`. */
  const submitted = (member: Member, when: string, more = {}) => {
    const [date = '', from = '', to = ''] = when.split(' ');
    const { start, end } = spanAt(date, from, to, firm.site.timeZone);
    return firm.punch(member, { clockIn: start, clockOut: end, ...more });
  };
  const validated = async (member: Member, when: string, more = {}) =>
    firm.validate(await submitted(member, when, more));
  const csv = async (period: Known, query: Partial<CsvOptions> = {}) =>
    textOf(await clerk.api(payExportRoutes.csv, { ...on(period), query }));

  return {
    ...firm,
    clerk,
    submitted,
    validated,
    csv,
    async hire(name: string, hourlyCost: string | null = '20.00', userColumns = {}) {
      const member = await firm.addPerson('employee', { name, ...userColumns });
      if (hourlyCost)
        await firm.admin.api(peopleRoutes.update, { ...on(member), body: { hourlyCost } });
      return member;
    },
    async validatedDays(member: Member, first: string, days: number, times: string, more = {}) {
      for (let day = 0; day < days; day++)
        await validated(member, `${addDays(first, day)} ${times}`, more);
    },
    away: (member: Known, date: string, kind: AbsenceKind = 'paid_leave') =>
      firm.admin.api(absenceRoutes.create, {
        body: {
          userId: member.id,
          kind,
          from: date,
          to: date,
          weekdays: [1, 2, 3, 4, 5, 6, 7],
          dailyMin: 420,
        },
      }),
    reread: (entry: Known) => firm.admin.api(entryRoutes.get, on(entry)),
    period: (start: string, end: string) =>
      clerk.api(payPeriodRoutes.create, { body: { start, end } }),
    lock: (period: Known, body = {}) => clerk.api(payPeriodRoutes.lock, { ...on(period), body }),
    sheet: ({ id }: Known, member: Known) =>
      clerk.api(payPeriodRoutes.sheet, { params: { id, userId: member.id } }),
    rows: async (period: Known, query: Partial<CsvOptions> = {}) =>
      parse<Record<string, string>>(await csv(period, query), { bom: true, columns: true }),
  };
}
