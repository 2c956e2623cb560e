import type { ClockPerson } from '@timesheet/core/api/clock';
import type { NamedListRequest, Page } from '@timesheet/core/api/paging';
import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import { matches } from '../../db/expressions';
import { byName, paginate } from '../../db/paginate';
import type { DB } from '../../db/schema.generated';
import type { Context } from '../../http/context';
import { worksAt } from '../clock/read-roster';
import { findSite } from '../entries/place-and-plan';

type KioskPeople = SelectQueryBuilder<
  Omit<DB, 'kioskPins'> & { kioskPins: Nullable<DB['kioskPins']> },
  'users' | 'kioskPins',
  { id: string; name: string; sortName: string; pinHash: string | null }
>;

/** A kiosk may stand at a client's gate, so it knows that site's people and no others. */
export function selectKioskPeople(ctx: Context, siteId: string): KioskPeople {
  return ctx.db
    .selectFrom('users')
    .leftJoin('kioskPins', 'kioskPins.userId', 'users.id')
    .select(['id', 'name', 'sortName', 'pinHash'])
    .where('active', '=', true)
    .where(sql<boolean>`(${worksAt(ctx, siteId)} OR ${siteId} = ANY(kiosk_pins.site_ids))`);
}

export async function listKioskPeople(
  ctx: Context,
  siteId: string,
  query: NamedListRequest,
): Promise<Page<ClockPerson & { hasPin: boolean }>> {
  await findSite(ctx.db, siteId);
  const people = selectKioskPeople(ctx, siteId)
    .select(sql<boolean>`pin_hash IS NOT NULL`.as('hasPin'))
    .where(matches('sortName', query.search));
  return paginate(people, byName('users'), query);
}
