import type {
  Dimension,
  StatisticsFilter,
  StatisticsQuery,
  StatisticsRow,
} from '@timesheet/core/api/dashboard';
import type { Page } from '@timesheet/core/api/paging';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { matches } from '../../db/expressions';
import { paginate, type SortKey } from '../../db/paginate';
import type { DB } from '../../db/schema.generated';
import type { Context } from '../../http/context';
import { figures, JOIN_SEGMENTS, partialSums, type Grain } from './sums';

const SUBJECTS: Record<Dimension, { grain: Grain; join: RawBuilder<unknown> }> = {
  person: {
    grain: ['user_id'],
    join: sql`LEFT JOIN users AS subject ON subject.id = sums.user_id`,
  },
  site: { grain: ['site_id'], join: sql`JOIN sites AS subject ON subject.id = sums.site_id` },
  client: {
    grain: ['site_id'],
    join: sql`JOIN sites ON sites.id = sums.site_id LEFT JOIN clients AS subject ON subject.id = sites.client_id`,
  },
  segment: { grain: ['site_id', 'mission_id'], join: JOIN_SEGMENTS },
};

type Line = StatisticsRow & { sortKey: string };

export function selectStatistics(
  ctx: Context,
  filter: StatisticsFilter,
  withPlan = true,
): SelectQueryBuilder<DB & { line: Line }, 'line', Line> {
  const { grain, join } = SUBJECTS[filter.by];
  const lines = sql<Line>`(
    SELECT subject.id, min(subject.name) AS name, ${figures(ctx, withPlan)},
      concat_ws('  ', min(subject.sort_name), subject.id) COLLATE "C" AS sort_key
    FROM ${partialSums(ctx, filter, grain, withPlan)} ${join}
    WHERE ${matches('subject.sortName', filter.search)}
    GROUP BY subject.id)`;
  return ctx.db.selectFrom(lines.as('line')).selectAll();
}

export function listStatistics(ctx: Context, query: StatisticsQuery): Promise<Page<StatisticsRow>> {
  const { order, cursor, limit } = query;
  const byName: SortKey<Line> = ['sortKey', 'sortKey', 'text'];
  const measure = order === 'hours' ? 'workedMin' : 'lateEntries';
  const lines = selectStatistics(ctx, query, query.plan);
  return order === 'name'
    ? paginate(lines, [byName], { cursor, limit })
    : paginate(lines, [[measure, measure, 'number'], byName], { cursor, limit, order: 'desc' });
}
