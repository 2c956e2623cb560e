import type { Entry, EntryFilter, EntrySummary } from '@timesheet/core/api/entries';
import { notFound } from '@timesheet/core/api/error';
import type { Page, PageRequest } from '@timesheet/core/api/paging';
import { only } from '@timesheet/core/lists';
import { hasRole, OFFICE, STAFF } from '@timesheet/core/roles';
import { sql, type RawBuilder, type Selection, type SelectQueryBuilder } from 'kysely';
import { actorNameOf } from '../../db/events';
import { paginate } from '../../db/paginate';
import type { DB } from '../../db/schema.generated';
import { prepare } from '../../db/prepare';
import type { Db } from '../../db/transaction';
import type { Actor, Context } from '../../http/context';
import { hasSite } from '../sites/scope';
import { entryIsLocked, greatestDistanceM } from './entry-rows';
import { entryFilter, entryScope } from './scope';

const SHOWN_COLUMNS = [
  'timeEntries.id',
  'kind',
  'userId',
  'siteId',
  'missionId',
  'shiftId',
  'plan',
  'workDate',
  'clockIn',
  'clockOut',
  'breaks',
  'breakMin',
  'breakSource',
  'workedMin',
  'timeEntries.note',
  'inPosition',
  'outPosition',
  'inDistanceM',
  'outDistanceM',
  'cost',
  'rebillAmount',
  'flags',
  'status',
  'decidedBy',
  'rejectReason',
  'proposal',
  'carried',
  'timeEntries.version',
] as const;

type NamedRow = Selection<DB, 'timeEntries', (typeof SHOWN_COLUMNS)[number]> &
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
    .select(SHOWN_COLUMNS)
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

/** The only function that decides which of an entry's fields an actor sees. */
function presentEntry(actor: Actor, row: NamedRow): Entry {
  // A deactivated user can still upload, and the response must not expose stored data to them.
  const seesMoney = actor.active && hasRole(actor, OFFICE) && hasSite(actor, row.siteId);
  const seesPosition = actor.active && hasRole(actor, STAFF);
  const showCoordinate = (value: number | undefined): number | null | undefined =>
    seesPosition ? (value ?? null) : undefined;
  return {
    id: row.id,
    kind: row.kind,
    userId: row.userId,
    userName: row.userName,
    siteId: row.siteId,
    siteName: row.siteName,
    timeZone: row.timeZone,
    radiusM: row.radiusM,
    missionId: row.missionId,
    missionTitle: row.missionTitle,
    shiftId: row.shiftId,
    plan: row.plan,
    workDate: row.workDate,
    clockIn: row.clockIn,
    clockOut: row.clockOut,
    breaks: row.breaks,
    breakMin: row.breakMin,
    breakSource: row.breakSource,
    workedMin: row.workedMin,
    inDistanceM: row.inDistanceM,
    outDistanceM: row.outDistanceM,
    status: row.status,
    flags: row.flags,
    version: row.version,
    proposal: row.proposal,
    deciderName: row.deciderName,
    punchedByName: row.punchedByName,
    locked: row.locked,
    carried: row.carried,
    note: (actor.role !== 'kiosk' && row.note?.value) || null,
    rejectReason: actor.role === 'kiosk' ? null : row.rejectReason,
    distanceM: greatestDistanceM(row),
    validatedBy: row.status === 'validated' ? row.decidedBy : null,
    paid: row.locked && row.status === 'validated',
    inLat: showCoordinate(row.inPosition?.lat),
    inLng: showCoordinate(row.inPosition?.lng),
    outLat: showCoordinate(row.outPosition?.lat),
    outLng: showCoordinate(row.outPosition?.lng),
    cost: seesMoney ? row.cost : undefined,
    rebillAmount: seesMoney ? row.rebillAmount : undefined,
  };
}

const selectById = prepare((db, { id }: { id: string }) =>
  selectEntries(db).where('timeEntries.id', '=', id),
);

/** The response to a punch. It skips `entryScope`, so the caller must have run `checkAuthority`. */
export async function getAuthorisedEntry({ db, actor }: Context, id: string): Promise<Entry> {
  return presentEntry(actor, only(await selectById(db, { id })));
}

export async function getEntry(ctx: Context, id: string): Promise<Entry> {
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
  return rows.map((row) => presentEntry(actor, row));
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
  return { items: items.map((row) => presentEntry(actor, row)), nextCursor };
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
