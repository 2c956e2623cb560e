import type { Language } from '@timesheet/core/languages';
import { byId, unique } from '@timesheet/core/lists';
import type { ZoneOf } from '@timesheet/core/shifts/placing';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Actor, CompanyContext } from '../../http/context';
import { hasSite } from '../sites/scope';

interface Links {
  userId: string | null;
  siteId: string;
  missionId?: string | null;
}

/** The staff, sites and missions that some shifts or entries name. */
export interface References {
  people: Map<string, { name: string; email: string | null; language: Language; active: boolean }>;
  sites: Map<string, { name: string; timeZone: string; active: boolean }>;
  missions: Map<string, { siteId: string; active: boolean }>;
  zoneOf: ZoneOf;
}

/** Someone who has only been added, or imported, hears nothing until they are invited. */
const emailOnceInvited = sql<string | null>`CASE WHEN password_hash IS NOT NULL
  OR EXISTS (SELECT FROM one_time_codes WHERE user_id = users.id AND purpose = 'invite') THEN email END`;

export async function readReferences(
  { db, company }: CompanyContext,
  shifts: Links[],
): Promise<References> {
  const collectIds = (link: keyof Links): string[] =>
    unique(shifts.map((shift) => shift[link])).filter((id) => id != null);
  const people = await db
    .selectFrom('users')
    .select(['id', 'name', 'language', 'active', emailOnceInvited.as('email')])
    .where(isAnyOf('id', collectIds('userId')))
    .where('role', '<>', 'client')
    .execute();
  const missions = await db
    .selectFrom('missions')
    .select(['id', 'siteId', 'active'])
    .where(isAnyOf('id', collectIds('missionId')))
    .execute();
  const sites = byId(
    await db
      .selectFrom('sites')
      .select(['id', 'name', 'timeZone', 'active'])
      .where(isAnyOf('id', collectIds('siteId')))
      .execute(),
  );
  return {
    people: byId(people),
    missions: byId(missions),
    sites,
    zoneOf: (siteId) => sites.get(siteId)?.timeZone ?? company.timeZone,
  };
}

/** The first field that names a record that does not exist, or that the actor cannot use. */
export function findMissingReference(
  actor: Actor,
  { userId, siteId, missionId }: Links,
  { people, sites, missions }: References,
): keyof Links | null {
  if (!sites.has(siteId) || !hasSite(actor, siteId)) return 'siteId';
  if (userId && !people.has(userId)) return 'userId';
  if (missionId && missions.get(missionId)?.siteId !== siteId) return 'missionId';
  return null;
}
