import { boardRoutes } from '@timesheet/core/api/board';
import { done, implement, type Feature } from '../../http/feature';
import { setBudget } from './budget';
import { readBoard } from './read-board';
import { printRota } from './rota';
import { listTemplates, removeTemplate, saveTemplate } from './templates';

export const board: Feature = {
  handlers: [
    implement(boardRoutes.get, (ctx, { query }) => readBoard(ctx, query)),
    implement(boardRoutes.rota, (ctx, { query }) => printRota(ctx, query)),
    implement(boardRoutes.setBudget, (ctx, { params, body }) =>
      done(setBudget(ctx, params.id, body.weeklyBudget)),
    ),
    implement(boardRoutes.templates, (ctx, { query }) => listTemplates(ctx, query)),
    implement(boardRoutes.saveTemplate, (ctx, { body }) => done(saveTemplate(ctx, body))),
    implement(boardRoutes.removeTemplate, (ctx, { params }) =>
      done(removeTemplate(ctx, params.id)),
    ),
  ],
};
