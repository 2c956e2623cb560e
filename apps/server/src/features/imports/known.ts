/** The records that a file can name, through the same lists, and so the same scope, as the screens. */
import type { Client } from '@timesheet/core/api/clients';
import type { Person } from '@timesheet/core/api/people';
import type { Site } from '@timesheet/core/api/sites';
import type { Named } from '@timesheet/core/imports/directory';
import type { Context } from '../../http/context';
import { listClients } from '../clients/read-clients';
import { missionScope } from '../missions/scope';
import { listPeople } from '../people/read-people';
import { listSites } from '../sites/read-sites';

const ALL = { limit: 10_000_000 };

export async function knownPeople(ctx: Context, filter: { staff?: true } = {}): Promise<Person[]> {
  return (await listPeople(ctx, { ...ALL, ...filter })).items;
}

export async function knownSites(ctx: Context): Promise<Site[]> {
  return (await listSites(ctx, ALL)).items;
}

export async function knownClients(ctx: Context): Promise<Client[]> {
  return (await listClients(ctx, ALL)).items;
}

export function knownSegments({ db }: Context): Promise<Named[]> {
  return db.selectFrom('segments').select(['id', 'name', 'code', 'active']).execute();
}

export function knownMissions({ db, actor }: Context): Promise<(Named & { siteId: string })[]> {
  return db
    .selectFrom('missions')
    .select(['id', 'title as name', 'siteId', 'active'])
    .where(missionScope(actor))
    .execute();
}
