import { notFound } from '@timesheet/core/api/error';
import type { Page, PageRequest } from '@timesheet/core/api/paging';
import { timesheetRoutes, type PaidPeriod } from '@timesheet/core/api/timesheets';
import { datesOf } from '@timesheet/core/payroll/periods';
import { hasRole, PAYROLL } from '@timesheet/core/roles';
import { sql } from 'kysely';
import { paginate } from '../../db/paginate';
import type { Context } from '../../http/context';
import { implement, type Feature } from '../../http/feature';
import { getPeriod } from '../payroll/periods';
import { getSheet } from '../payroll/read-sheets';
import { getTimesheet, sheetForDates } from './read-timesheet';
import { timesheetPdf } from './timesheet-pdf';

function listPaidPeriods({ db, actor }: Context, page: PageRequest): Promise<Page<PaidPeriod>> {
  const periods = db
    .selectFrom('paySheets')
    .innerJoin('payPeriods', 'payPeriods.id', 'periodId')
    .select([
      'id',
      'startDate as start',
      'endDate as end',
      sql<PaidPeriod['minutes']>`figures -> 'minutes'`.as('minutes'),
    ])
    .where('userId', '=', actor.id);
  return paginate(periods, [['startDate', 'start', 'date']], { ...page, order: 'desc' });
}

export const timesheets: Feature = {
  handlers: [
    implement(timesheetRoutes.get, (ctx, { params, query }) =>
      getTimesheet(ctx, params.userId, query),
    ),
    implement(timesheetRoutes.paidPeriods, (ctx, { query }) => listPaidPeriods(ctx, query)),
    implement(timesheetRoutes.pdf, async (ctx, { params, query }) => {
      const { sheet } = await sheetForDates(ctx, params.userId, query);
      return timesheetPdf(ctx, sheet, { ...query, final: false });
    }),
    implement(timesheetRoutes.periodPdf, async (ctx, { params: { id, userId } }) => {
      const period = await getPeriod(ctx.db, id);
      if (!hasRole(ctx.actor, PAYROLL) && !(period.locked && userId === ctx.actor.id)) notFound();
      return timesheetPdf(ctx, await getSheet(ctx, period, userId), {
        ...datesOf(period),
        final: period.locked,
      });
    }),
  ],
};
