import { dashboardRoutes } from '@timesheet/core/api/dashboard';
import { onePage } from '../../db/paginate';
import { implement, type Feature } from '../../http/feature';
import { readBacklog } from './read-backlog';
import { readDashboard } from './read-dashboard';
import { readPremiums } from './read-premiums';
import { readRightNow } from './read-right-now';
import { listStatistics } from './read-statistics';
import { statisticsFile } from './statistics-file';

export const dashboard: Feature = {
  handlers: [
    implement(dashboardRoutes.totals, (ctx, { query }) => readDashboard(ctx, query)),
    implement(dashboardRoutes.premiums, (ctx, { query }) => readPremiums(ctx, query)),
    implement(dashboardRoutes.statistics, (ctx, { query }) => listStatistics(ctx, query)),
    implement(dashboardRoutes.statisticsFile, (ctx, { query }) => statisticsFile(ctx, query)),
    implement(dashboardRoutes.rightNow, (ctx, { query }) => readRightNow(ctx, query)),
    implement(dashboardRoutes.backlog, async (ctx) => onePage(await readBacklog(ctx))),
  ],
};
