import { randomUUID } from 'node:crypto';
import { ApiError, notFound } from '@timesheet/core/api/error';
import { DEFAULT_RADIUS_M, type NewSite, type SiteChanges } from '@timesheet/core/api/sites';
import { equalsIfGiven, inBatches } from '../../db/expressions';
import { lockPrices } from '../../db/locks';
import type { Context } from '../../http/context';
import { repriceEntries } from '../rates/reprice-entries';

/** Returns the new ids, in order. */
export async function createSites(
  { db, company, announce }: Context,
  sites: NewSite[],
): Promise<string[]> {
  const rows = sites.map((site) => ({
    ...site,
    id: randomUUID(),
    radiusM: site.radiusM ?? DEFAULT_RADIUS_M,
    timeZone: site.timeZone ?? company.timeZone,
  }));
  for (const batch of inBatches(rows)) await db.insertInto('sites').values(batch).execute();

  const siteIds = rows.map(({ id }) => id);
  announce('sites', { siteIds });
  return siteIds;
}

async function assertNoHistory({ db }: Context, siteId: string): Promise<void> {
  const validated = await db
    .selectFrom('timeEntries')
    .select('id')
    .where('siteId', '=', siteId)
    .where('status', '=', 'validated')
    .limit(1)
    .executeTakeFirst();
  if (validated) throw new ApiError('site_has_history', { field: 'clientId' });
}

export async function updateSite(ctx: Context, id: string, changes: SiteChanges): Promise<void> {
  const { db, announce } = ctx;
  if (changes.clientId !== undefined) await lockPrices(db);
  const site =
    (await db.selectFrom('sites').select('clientId').where('id', '=', id).executeTakeFirst()) ??
    notFound();
  const movesClient = changes.clientId !== undefined && changes.clientId !== site.clientId;
  if (movesClient && site.clientId) await assertNoHistory(ctx, id);

  await db
    .updateTable('sites')
    .set({ id, ...changes })
    .where('id', '=', id)
    .execute();
  if (movesClient) await repriceEntries(ctx, equalsIfGiven('sites.id', id));
  announce('sites', { siteIds: [id] });
}
