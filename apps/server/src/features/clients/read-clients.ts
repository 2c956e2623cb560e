import type { Client } from '@timesheet/core/api/clients';
import { notFound } from '@timesheet/core/api/error';
import type { NamedListRequest, Page } from '@timesheet/core/api/paging';
import { dateIn } from '@timesheet/core/time/zones';
import { sql } from 'kysely';
import { equalsIfGiven, matches } from '../../db/expressions';
import { byName, paginate } from '../../db/paginate';
import type { Context } from '../../http/context';
import { billRateOn } from '../rates/rate-on';
import { clientScope } from '../sites/scope';

export function listClients(
  { db, actor, company, now }: Context,
  query: NamedListRequest & { id?: string },
): Promise<Page<Client>> {
  const clients = db
    .selectFrom('clients')
    .selectAll()
    .select([
      billRateOn(dateIn(now, company.timeZone), { clientId: sql.ref('clients.id') }).as('billRate'),
      sql<number>`(SELECT count(*) FROM sites WHERE client_id = clients.id)`.as('siteCount'),
    ])
    .where(clientScope(actor, 'clients.id'))
    .where(equalsIfGiven('id', query.id))
    .where(equalsIfGiven('active', query.active))
    .where(matches('sortName', query.search));
  return paginate(clients, byName('clients'), query);
}

export async function getClient(ctx: Context, id: string): Promise<Client> {
  return (await listClients(ctx, { id, limit: 1 })).items[0] ?? notFound();
}
