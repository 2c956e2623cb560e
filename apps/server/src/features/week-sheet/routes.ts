import { weekSheetRoutes } from '@timesheet/core/api/week-sheet';
import { implement, type Feature } from '../../http/feature';
import { fillSheet } from './fill-sheet';
import { readSheet } from './read-sheet';

export const weekSheet: Feature = {
  handlers: [
    implement(weekSheetRoutes.read, (ctx, { query }) => readSheet(ctx, query)),
    implement(weekSheetRoutes.fill, (ctx, { body }) => fillSheet(ctx, body)),
  ],
};
