import { activityRoutes } from '@timesheet/core/api/activity';
import { implement, type Feature } from '../../http/feature';
import { listActivity } from './list-activity';

export const activity: Feature = {
  handlers: [implement(activityRoutes.list, (ctx, { query }) => listActivity(ctx, query))],
};
