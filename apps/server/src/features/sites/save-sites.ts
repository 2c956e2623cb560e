import { randomUUID } from 'node:crypto';
import { ApiError, notFound } from '@timesheet/core/api/error';
import { DEFAULT_RADIUS_M, type NewSite, type SiteChanges } from '@timesheet/core/api/sites';
import { byId } from '@timesheet/core/lists';
import { inBatches, isAnyOf } from '../../db/expressions';
import { lockPrices } from '../../db/locks';
import { patchRows } from '../../db/patch-rows';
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

async function firstWithHistory({ db }: Context, siteIds: string[]): Promise<string | undefined> {
  const validated = await db
    .selectFrom('timeEntries')
    .select('siteId')
    .where(isAnyOf('siteId', siteIds))
    .where('status', '=', 'validated')
    .limit(1)
    .executeTakeFirst();
  return validated?.siteId;
}

/** A refusal's `index` is the position of the update at fault. */
export async function updateSites(
  ctx: Context,
  updates: (SiteChanges & { id: string })[],
): Promise<void> {
  const { db, announce } = ctx;
  const siteIds = updates.map(({ id }) => id);
  const givenClient = updates.filter(({ clientId }) => clientId !== undefined);
  if (givenClient.length > 0) await lockPrices(db);
  const sites = byId(
    await db.selectFrom('sites').select(['id', 'clientId']).where(isAnyOf('id', siteIds)).execute(),
  );
  if (sites.size < updates.length) notFound();

  const moved = givenClient.flatMap(({ id, clientId }) =>
    clientId === sites.get(id)?.clientId ? [] : id,
  );
  const stuck = await firstWithHistory(
    ctx,
    moved.filter((id) => sites.get(id)?.clientId),
  );
  if (stuck)
    throw new ApiError('site_has_history', { field: 'clientId', index: siteIds.indexOf(stuck) });

  await patchRows(db, 'sites', updates);
  if (moved.length > 0) await repriceEntries(ctx, isAnyOf('sites.id', moved));
  announce('sites', { siteIds });
}
