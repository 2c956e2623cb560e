import { approvalRoutes } from '@timesheet/core/api/approvals';
import { onePage } from '../../db/paginate';
import { implement, type Feature } from '../../http/feature';
import { siteScope } from '../sites/scope';
import { readWeek } from './read-week';
import { remindClient, remindClientsWeekly } from './remind-clients';
import { byWeek, readClientBacklog, readWaitingDays } from './waiting';

export const approvals: Feature = {
  jobs: [remindClientsWeekly],
  handlers: [
    implement(approvalRoutes.week, (ctx, { query }) => readWeek(ctx, query)),
    implement(approvalRoutes.waitingWeeks, async ({ db, actor, company }) =>
      onePage(byWeek(await readWaitingDays(db, siteScope(actor, 'siteId')), company.weekStartsOn)),
    ),
    implement(approvalRoutes.backlog, async (ctx) => onePage(await readClientBacklog(ctx))),
    implement(approvalRoutes.remind, (ctx, { params }) => remindClient(ctx, params.id)),
  ],
};
