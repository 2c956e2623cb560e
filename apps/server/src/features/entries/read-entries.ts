import type { Entry, EntryFilter, EntrySummary } from '@timesheet/core/api/entries';
import { notFound } from '@timesheet/core/api/error';
import type { Page, PageRequest } from '@timesheet/core/api/paging';
import { hasRole, OFFICE, STAFF } from '@timesheet/core/roles';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { actorNameOf } from '../../db/events';
import { paginate } from '../../db/paginate';
import type { DB } from '../../db/schema.generated';
import { prepare } from '../../db/prepare';
import type { Db } from '../../db/transaction';
import type { Actor, Context } from '../../http/context';
import { hasSite } from '../sites/scope';
import { entryIsLocked, greatestDistanceM, type EntryRow } from './entry-rows';
import { entryFilter, entryScope } from './scope';

type NamedRow = EntryRow &
  Pick<
    Entry,
    | 'userName'
    | 'siteName'
    | 'timeZone'
    | 'radiusM'
    | 'missionTitle'
    | 'deciderName'
    | 'punchedByName'
    | 'locked'
  >;

function selectEntries(db: Db): SelectQueryBuilder<DB, 'timeEntries' | 'sites', NamedRow> {
  return db
    .selectFrom('timeEntries')
    .innerJoin('sites', 'sites.id', 'timeEntries.siteId')
    .selectAll('timeEntries')
    .select([
      'sites.name as siteName',
      'sites.timeZone',
      'sites.radiusM',
      sql<string>`(SELECT name FROM users WHERE id = time_entries.user_id)`.as('userName'),
      sql<string | null>`(SELECT name FROM users WHERE id = time_entries.decided_by)`.as(
        'deciderName',
      ),
      sql<string | null>`(SELECT title FROM missions WHERE id = time_entries.mission_id)`.as(
        'missionTitle',
      ),
      actorNameOf('timeEntries.punchedBy').as('punchedByName'),
      entryIsLocked.as('locked'),
    ]);
}

/** The one place that decides which of an entry's fields an actor sees. */
function present(actor: Actor, row: NamedRow): Entry {
  // Someone who has left can still upload, and the answer must not be a way to look things up.
  const seesMoney = actor.active && hasRole(actor, OFFICE) && hasSite(actor, row.siteId);
  const coordinate = (value: number | undefined): number | null | undefined =>
    actor.active && hasRole(actor, STAFF) ? (value ?? null) : undefined;
  // In place: copying a row this wide costs as much as reading it.
  return Object.assign(row, {
    note: (actor.role !== 'kiosk' && row.note?.value) || null,
    rejectReason: actor.role === 'kiosk' ? null : row.rejectReason,
    distanceM: greatestDistanceM(row),
    validatedBy: row.status === 'validated' ? row.decidedBy : null,
    paid: row.locked && row.status === 'validated',
    inLat: coordinate(row.inPosition?.lat),
    inLng: coordinate(row.inPosition?.lng),
    outLat: coordinate(row.outPosition?.lat),
    outLng: coordinate(row.outPosition?.lng),
    cost: seesMoney ? row.cost : undefined,
    rebillAmount: seesMoney ? row.rebillAmount : undefined,
  });
}

const selectOwn = prepare((db, { id, userId }: { id: string; userId: string }) =>
  selectEntries(db).where('timeEntries.id', '=', id).where('timeEntries.userId', '=', userId),
);

export async function getEntry(ctx: Context, id: string): Promise<Entry> {
  // The answer to nearly every punch.
  const [own] = await selectOwn(ctx.db, { id, userId: ctx.actor.id });
  if (own && hasRole(ctx.actor, STAFF)) return present(ctx.actor, own);
  const [entry = notFound()] = await findEntries(ctx, sql`time_entries.id = ${id}`);
  return entry;
}

/** Every entry that meets a condition, which the caller keeps narrow. */
export async function findEntries(
  { db, actor }: Context,
  condition: RawBuilder<boolean>,
): Promise<Entry[]> {
  const rows = await selectEntries(db)
    .where(entryScope(actor))
    .where(condition)
    .orderBy('timeEntries.clockIn')
    .execute();
  return rows.map((row) => present(actor, row));
}

export async function listEntries(
  { db, actor }: Context,
  query: EntryFilter & PageRequest & { order: 'asc' | 'desc' },
): Promise<Page<Entry>> {
  const { items, nextCursor } = await paginate(
    selectEntries(db).where(entryScope(actor)).where(entryFilter(query)),
    [
      ['timeEntries.workDate', 'workDate', 'date'],
      ['timeEntries.clockIn', 'clockIn', 'instant'],
      ['timeEntries.id', 'id', 'id'],
    ],
    query,
  );
  return { items: items.map((row) => present(actor, row)), nextCursor };
}

export async function summariseEntries(
  { db, actor }: Context,
  filter: EntryFilter,
): Promise<EntrySummary> {
  const groups = await db
    .selectFrom('timeEntries')
    .select([
      'status',
      sql<boolean>`flags <> '{}'`.as('flagged'),
      sql<number>`count(*)`.as('count'),
      sql<number>`count(*) FILTER (WHERE 'conflict' = ANY(flags))`.as('conflicts'),
      sql<number>`sum(worked_min)`.as('workedMin'),
    ])
    .where(entryScope(actor))
    .where(entryFilter(filter))
    .groupBy(['status', 'flagged'])
    .execute();
  return { groups };
}
