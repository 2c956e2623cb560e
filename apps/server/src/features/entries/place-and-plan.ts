import { notFound } from '@timesheet/core/api/error';
import { metresBetween, toPosition, type Position } from '@timesheet/core/sites/distance';
import { sql } from 'kysely';
import { prepare } from '../../db/prepare';
import type { Db } from '../../db/transaction';
import type { EntryRow } from './entry-rows';

export interface EntrySite {
  position: Position | null;
  timeZone: string;
}

const selectSite = prepare((db, { id }: { id: string }) =>
  db.selectFrom('sites').select(['lat', 'lng', 'timeZone']).where('id', '=', id),
);

export async function findOptionalSite(db: Db, id: string): Promise<EntrySite | undefined> {
  const [site] = await selectSite(db, { id });
  return site && { position: toPosition(site.lat, site.lng), timeZone: site.timeZone };
}

export async function findSite(db: Db, id: string): Promise<EntrySite> {
  return (await findOptionalSite(db, id)) ?? notFound('siteId');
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

const selectShift = prepare(
  (db, { userId, siteId, shiftId, workDate, clockIn, clockOut }: EntryRow) =>
    db
      .selectFrom('shifts')
      .select(['id', 'missionId', 'startAt as start', 'endAt as end', 'breakMin', 'plannedMin'])
      .where('userId', '=', userId)
      .where('siteId', '=', siteId)
      .where(
        sql<boolean>`status = 'published' AND work_date BETWEEN ${workDate}::date - 2 AND ${workDate}::date + 2
        AND CASE WHEN ${shiftId}::uuid IS NULL
          THEN end_at > ${clockIn} AND start_at < coalesce(${clockOut}, ${clockIn}::timestamptz)
          ELSE id = ${shiftId} AND start_at - ${clockIn} BETWEEN '-24 hours' AND '24 hours' END`,
      )
      .orderBy('startAt'),
);

/**
 * The person's published shift at that site: the one named, if it still starts within a day of the
 * clock-in, or with none named, the first that the entry overlaps.
 */
export async function findShiftLink(
  db: Db,
  entry: EntryRow,
  shiftId: string | null,
): Promise<Pick<EntryRow, 'shiftId' | 'missionId' | 'plan'> | null> {
  const [shift] = await selectShift(db, { ...entry, shiftId });
  if (!shift) return null;
  const { id, missionId, ...plan } = shift;
  return { shiftId: id, missionId, plan };
}
