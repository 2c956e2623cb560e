import { clientRoutes } from '@timesheet/core/api/clients';
import { only } from '@timesheet/core/lists';
import { implement, type Feature } from '../../http/feature';
import { getClient, listClients } from './read-clients';
import { createClients, updateClients } from './save-clients';

export const clients: Feature = {
  handlers: [
    implement(clientRoutes.list, (ctx, { query }) => listClients(ctx, query)),
    implement(clientRoutes.get, (ctx, { params }) => getClient(ctx, params.id)),
    implement(clientRoutes.create, async (ctx, { body }) =>
      getClient(ctx, only(await createClients(ctx, [body]))),
    ),
    implement(clientRoutes.update, async (ctx, { params, body }) => {
      await updateClients(ctx, [{ ...body, id: params.id }]);
      return getClient(ctx, params.id);
    }),
  ],
};
