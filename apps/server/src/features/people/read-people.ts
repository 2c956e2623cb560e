import { notFound } from '@timesheet/core/api/error';
import type { Page } from '@timesheet/core/api/paging';
import type { Headcount, InviteState, PeopleQuery, Person } from '@timesheet/core/api/people';
import type { Instant } from '@timesheet/core/time/instants';
import { dateIn } from '@timesheet/core/time/zones';
import { sql, type RawBuilder } from 'kysely';
import { equalsIfGiven } from '../../db/expressions';
import { byName, paginate } from '../../db/paginate';
import { twoStepEnabled } from '../../http/authenticate';
import type { Actor, Context } from '../../http/context';
import { hourlyCostOn } from '../rates/rate-on';
import { clientScope, personScope } from '../sites/scope';

const isStaff = sql<boolean>`(users.role <> 'client')`;

const inviteStateAt = (now: Instant): RawBuilder<InviteState> => sql`CASE
  WHEN users.password_hash IS NOT NULL THEN 'joined'
  ELSE coalesce((
    SELECT CASE WHEN expires_at > ${now} THEN 'invited' ELSE 'expired' END
    FROM one_time_codes WHERE user_id = users.id AND purpose = 'invite'), 'not_invited')
  END`;

/** A manager may plan anyone, so sees all the staff, but only their own clients' users. */
function visibleTo(actor: Actor): RawBuilder<boolean> {
  return sql`(${isStaff} OR ${clientScope(actor, 'users.clientId')})`;
}

/** Every word, in any order. */
function matchesSearch(search = ''): RawBuilder<boolean> {
  const searched = sql`concat_ws(' ', users.sort_name, users.email, users.sign_in_name, lower(users.payroll_number))`;
  const hasWords = (search.match(/\S+/g) ?? []).map(
    (word) => sql`strpos(${searched}, fold(${word})) > 0`,
  );
  return sql`(${sql.join([sql`true`, ...hasWords], sql` AND `)})`;
}

function shownTo(actor: Actor, { inScope, ...person }: Person & { inScope: boolean }): Person {
  const { id, role } = person;
  return {
    ...person,
    hourlyCost: inScope && role !== 'client' ? person.hourlyCost : undefined,
    siteIds: actor.siteIds && id !== actor.id ? undefined : person.siteIds,
    twoStepEnabled: actor.role === 'admin' ? person.twoStepEnabled : undefined,
  };
}

export async function listPeople(
  { db, actor, company, now }: Context,
  query: PeopleQuery & { id?: string },
): Promise<Page<Person>> {
  const inviteState = inviteStateAt(now);
  const people = db
    .selectFrom('users')
    .select([
      'id',
      'name',
      'sortName',
      'role',
      'active',
      'email',
      'phone',
      'signInName',
      'language',
    ])
    .select(['clientId', 'siteIds', 'payrollNumber', 'contractMin'])
    .select([
      sql<string | null>`(SELECT name FROM clients WHERE id = users.client_id)`.as('clientName'),
      hourlyCostOn(dateIn(now, company.timeZone), sql.ref('users.id')).as('hourlyCost'),
      personScope(actor, 'users.id').as('inScope'),
      inviteState.as('inviteState'),
      sql<boolean>`users.anonymised_at IS NOT NULL`.as('anonymised'),
      twoStepEnabled.as('twoStepEnabled'),
    ])
    .where(visibleTo(actor))
    .where(matchesSearch(query.search))
    .where(equalsIfGiven('id', query.id))
    .where(equalsIfGiven('role', query.role))
    .where(equalsIfGiven('active', query.active))
    .where(equalsIfGiven('clientId', query.clientId))
    .$if(query.staff !== undefined, (some) => some.where(isStaff, '=', query.staff === true))
    .$if(query.inviteState !== undefined, (some) =>
      some.where(sql<boolean>`${inviteState} = ${query.inviteState}`),
    );
  const { items, nextCursor } = await paginate(people, byName('users'), query);
  return { items: items.map((person) => shownTo(actor, person)), nextCursor };
}

export async function getPerson(ctx: Context, id: string): Promise<Person> {
  return (await listPeople(ctx, { id, limit: 1 })).items[0] ?? notFound();
}

export function countPeople({ db }: Context): Promise<Headcount> {
  const isInvited = sql`id IN (SELECT user_id FROM one_time_codes WHERE purpose = 'invite')`;
  return db
    .selectFrom('users')
    .select([
      sql<number>`count(*)`.as('active'),
      sql<number>`count(*) FILTER (WHERE password_hash IS NULL AND NOT ${isInvited})`.as(
        'notInvited',
      ),
      sql<number>`count(*) FILTER (WHERE password_hash IS NULL AND ${isInvited})`.as('awaited'),
    ])
    .where('active', '=', true)
    .executeTakeFirstOrThrow();
}
