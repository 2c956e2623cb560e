import { notFound } from '@timesheet/core/api/error';
import type { Contact } from '@timesheet/core/api/messages';
import type { NamedListRequest, Page } from '@timesheet/core/api/paging';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import { sql, type RawBuilder } from 'kysely';
import { equalsIfGiven, matches } from '../../db/expressions';
import { byName, paginate } from '../../db/paginate';
import type { Actor, Context } from '../../http/context';
import { clientScope } from '../sites/scope';

/** Staff reach each other. A client user reaches, and is reached by, those who plan their sites. */
function contactScope(actor: Actor): RawBuilder<boolean> {
  if (actor.role === 'client') {
    return sql`(role = 'admin' OR (role = 'manager' AND (site_ids IS NULL
      OR site_ids && ARRAY(SELECT id FROM sites WHERE sites.client_id = ${actor.clientId}))))`;
  }
  return hasRole(actor, PLANNERS)
    ? sql`(role <> 'client' OR ${clientScope(actor, 'users.clientId')})`
    : sql`role <> 'client'`;
}

export function listContacts(
  { db, actor }: Context,
  query: NamedListRequest & { id?: string; staff?: boolean },
): Promise<Page<Contact>> {
  const contacts = db
    .selectFrom('users')
    .select(['id', 'name', 'sortName', 'role'])
    .$if(actor.role !== 'client', (qb) => qb.select('phone'))
    .where('active', '=', true)
    .where('id', '<>', actor.id)
    .where(contactScope(actor))
    .$if(!!query.staff, (qb) => qb.where('role', '<>', 'client'))
    .where(equalsIfGiven('id', query.id))
    .where(matches('sortName', query.search));
  return paginate(contacts, byName('users'), query);
}

export async function getContact(ctx: Context, id: string): Promise<Contact> {
  return (await listContacts(ctx, { id, limit: 1 })).items[0] ?? notFound();
}
