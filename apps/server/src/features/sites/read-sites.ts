import { notFound } from '@timesheet/core/api/error';
import type { Page } from '@timesheet/core/api/paging';
import type { Site, SiteQuery } from '@timesheet/core/api/sites';
import { hasRole, OFFICE } from '@timesheet/core/roles';
import { equalsIfGiven, matches } from '../../db/expressions';
import { byName, paginate } from '../../db/paginate';
import type { Context } from '../../http/context';
import { siteScope } from './scope';

export function listSites(
  { db, actor }: Context,
  query: SiteQuery & { id?: string },
): Promise<Page<Site>> {
  const seesClients = actor.role !== 'employee';
  const sites = db
    .selectFrom('sites')
    .leftJoin('clients', 'clients.id', 'sites.clientId')
    .leftJoin('segments', 'segments.id', 'sites.segmentId')
    .select(['sites.id', 'sites.name', 'sites.sortName', 'sites.address', 'sites.active'])
    .select(['sites.lat', 'sites.lng', 'sites.radiusM', 'sites.timeZone'])
    .$if(seesClients, (qb) => qb.select(['sites.clientId', 'clients.name as clientName']))
    .$if(hasRole(actor, OFFICE), (qb) =>
      qb.select(['sites.segmentId', 'segments.name as segmentName']),
    )
    .where(siteScope(actor, 'sites.id'))
    .where(equalsIfGiven('sites.id', query.id))
    .where(equalsIfGiven('sites.clientId', seesClients ? query.clientId : undefined))
    .where(equalsIfGiven('sites.active', query.active))
    .where(matches('sites.sortName', query.search));
  return paginate(sites, byName('sites'), query);
}

export async function getSite(ctx: Context, id: string): Promise<Site> {
  return (await listSites(ctx, { id, limit: 1 })).items[0] ?? notFound();
}
