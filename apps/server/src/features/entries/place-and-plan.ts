import { notFound } from '@timesheet/core/api/error';
import { metresBetween, toPosition, type Position } from '@timesheet/core/sites/distance';
import { addMinutes } from '@timesheet/core/time/instants';
import { sql } from 'kysely';
import { prepared, type Db } from '../../db/transaction';
import type { EntryRow } from './entry-rows';

export interface EntrySite {
  position: Position | null;
  timeZone: string;
}

export async function findSite(db: Db, siteId: string): Promise<EntrySite> {
  const site = await db
    .selectFrom('sites')
    .select(['lat', 'lng', 'timeZone'])
    .where('id', '=', siteId)
    .$call(prepared)
    .executeTakeFirst();
  return site
    ? { position: toPosition(site.lat, site.lng), timeZone: site.timeZone }
    : notFound('siteId');
}

/** Measures what is not yet measured: a distance outlives its coordinates and a moved pin. */
export function withDistances(entry: EntryRow, site: EntrySite): EntryRow {
  const from = (position: Position | null): number | null =>
    position && site.position && metresBetween(position, site.position);
  return {
    ...entry,
    inDistanceM: entry.inDistanceM ?? from(entry.inPosition),
    outDistanceM: entry.outDistanceM ?? from(entry.outPosition),
  };
}

export async function assertMissionAtSite(
  db: Db,
  missionId: string,
  siteId: string,
): Promise<void> {
  const mission = db
    .selectFrom('missions')
    .select('id')
    .where('id', '=', missionId)
    .where('siteId', '=', siteId);
  if (!(await mission.executeTakeFirst())) notFound('missionId');
}

const DAY_MIN = 24 * 60;

/**
 * The person's published shift at that site: the one named, if it still starts within a day of the
 * clock-in, or with none named, the first that the entry overlaps.
 */
export async function findShiftLink(
  db: Db,
  { userId, siteId, clockIn, clockOut }: EntryRow,
  shiftId: string | null,
): Promise<Pick<EntryRow, 'shiftId' | 'missionId' | 'plan'> | null> {
  const shift = await db
    .selectFrom('shifts')
    .select(['id', 'missionId', 'startAt as start', 'endAt as end', 'breakMin', 'plannedMin'])
    .where('userId', '=', userId)
    .where('siteId', '=', siteId)
    .where('status', '=', 'published')
    .where(
      shiftId
        ? sql<boolean>`id = ${shiftId}
            AND start_at > ${addMinutes(clockIn, -DAY_MIN)} AND start_at < ${addMinutes(clockIn, DAY_MIN)}`
        : sql<boolean>`end_at > ${clockIn} AND start_at < ${clockOut ?? clockIn}`,
    )
    .orderBy('startAt')
    .$call(prepared)
    .executeTakeFirst();
  if (!shift) return null;
  const { id, missionId, ...plan } = shift;
  return { shiftId: id, missionId, plan };
}
