import { notFound } from '@timesheet/core/api/error';
import type {
  MissionDetail,
  MissionProgress,
  MissionQuery,
  Round,
} from '@timesheet/core/api/missions';
import type { Page, PageRequest } from '@timesheet/core/api/paging';
import { hasRole, OFFICE } from '@timesheet/core/roles';
import { sql } from 'kysely';
import { equalsIfGiven, matches } from '../../db/expressions';
import { byName, paginate } from '../../db/paginate';
import type { Context } from '../../http/context';
import { atPlace } from '../sites/place-filter';
import { readTasks } from './read-tasks';
import { missionScope } from './scope';

type MissionRow = Omit<MissionDetail, 'tasks'>;

const progressOfMission = sql<MissionProgress>`(
  SELECT jsonb_build_object(
    'workedMin', (SELECT coalesce(sum(worked_min), 0) FROM month_sums WHERE month_sums.mission_id = missions.id),
    'taskCount', count(*) FILTER (WHERE NOT repeats),
    'doneCount', count(*) FILTER (WHERE NOT repeats AND done),
    'repeatingCount', count(*) FILTER (WHERE repeats))
  FROM tasks LEFT JOIN task_ticks ON task_id = tasks.id AND shift_id IS NULL
  WHERE tasks.mission_id = missions.id)`;

export function listMissions(
  { db, actor }: Context,
  query: MissionQuery & { id?: string },
): Promise<Page<MissionRow>> {
  const inOffice = hasRole(actor, OFFICE);
  const missions = db
    .selectFrom('missions')
    .innerJoin('sites', 'sites.id', 'missions.siteId')
    .leftJoin('segments', 'segments.id', 'missions.segmentId')
    .select(['missions.id', 'missions.title', 'missions.sortName', 'missions.active'])
    .select(['missions.instructions', 'missions.siteId', 'sites.name as siteName'])
    .select(['sites.address as siteAddress', 'sites.lat', 'sites.lng', 'sites.timeZone'])
    .$if(inOffice, (qb) =>
      qb.select(['missions.plannedMin', 'missions.segmentId', 'segments.name as segmentName']),
    )
    .$if(inOffice && query.progress === true, (qb) => qb.select(progressOfMission.as('progress')))
    .where(missionScope(actor))
    .where(equalsIfGiven('missions.id', query.id))
    .where(atPlace('missions', query))
    .where(equalsIfGiven('missions.active', query.active))
    .where(matches('missions.sortName', query.search));
  return paginate(missions, byName('missions'), query);
}

export async function findMission(ctx: Context, id: string, progress = false): Promise<MissionRow> {
  return (await listMissions(ctx, { id, progress, limit: 1 })).items[0] ?? notFound();
}

export async function getMission(ctx: Context, id: string): Promise<MissionDetail> {
  const mission = await findMission(ctx, id, true);
  const tasksOf = await readTasks(ctx.db, [id], []);
  return { ...mission, tasks: tasksOf(id, null) };
}

export async function listRounds(
  ctx: Context,
  missionId: string,
  page: PageRequest,
): Promise<Page<Round>> {
  await findMission(ctx, missionId);
  const doneTaskIds = sql<string[]>`
    ARRAY(SELECT task_id FROM task_ticks WHERE shift_id = shifts.id AND done)`;
  const rounds = ctx.db
    .selectFrom('shifts')
    .innerJoin('users', 'users.id', 'shifts.userId')
    .select(['shifts.id', 'shifts.startAt as start', 'shifts.endAt as end', 'shifts.workDate'])
    .select(['users.name as userName', doneTaskIds.as('doneTaskIds')])
    .where('shifts.missionId', '=', missionId)
    .where('shifts.status', '=', 'published')
    .where('shifts.startAt', '<=', ctx.now);
  return paginate(
    rounds,
    [
      ['shifts.startAt', 'start', 'instant'],
      ['shifts.id', 'id', 'id'],
    ],
    { ...page, order: 'desc' },
  );
}
