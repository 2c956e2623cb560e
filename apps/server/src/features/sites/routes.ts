import { siteRoutes } from '@timesheet/core/api/sites';
import { only } from '@timesheet/core/lists';
import { implement, type Feature } from '../../http/feature';
import { lookUpAddress, withPin } from './locate';
import { getSite, listSites } from './read-sites';
import { createSites, updateSites } from './save-sites';

export const sites: Feature = {
  handlers: [
    implement(siteRoutes.list, (ctx, { query }) => listSites(ctx, query)),
    implement(siteRoutes.get, (ctx, { params }) => getSite(ctx, params.id)),
    implement(siteRoutes.create, async (ctx, { body }) =>
      getSite(ctx, only(await createSites(ctx, [await withPin(ctx.services, body)]))),
    ),
    implement(siteRoutes.update, async (ctx, { params, body }) => {
      await updateSites(ctx, [{ ...body, id: params.id }]);
      return getSite(ctx, params.id);
    }),
    implement(siteRoutes.geocode, async ({ services }, { query }) => ({
      match: await lookUpAddress(services, query.address),
    })),
  ],
};
