import type { boardRoutes, ShiftTemplate } from '@timesheet/core/api/board';
import { notFound } from '@timesheet/core/api/error';
import type { NamedListRequest, Page } from '@timesheet/core/api/paging';
import type { ParsedInput } from '@timesheet/core/api/route';
import { spanAt } from '@timesheet/core/time/zones';
import { matches } from '../../db/expressions';
import { byName, paginate } from '../../db/paginate';
import type { Context } from '../../http/context';
import { checkValues, toError } from '../shifts/check-edit';
import { readReferences } from '../shifts/references';
import { siteScope } from '../sites/scope';

export function listTemplates(
  { db, actor }: Context,
  query: NamedListRequest,
): Promise<Page<ShiftTemplate>> {
  const templates = db
    .selectFrom('shiftTemplates as template')
    .innerJoin('sites', 'sites.id', 'template.siteId')
    .leftJoin('missions', (join) =>
      join.onRef('missions.id', '=', 'template.missionId').on('missions.active', '=', true),
    )
    .select([
      'template.id',
      'template.name',
      'template.sortName',
      'startTime',
      'endTime',
      'breakMin',
    ])
    .select([
      'template.siteId',
      'sites.name as siteName',
      'missions.id as missionId',
      'title as missionTitle',
    ])
    .where('sites.active', '=', true)
    .where(siteScope(actor, 'template.siteId'))
    .where(matches('template.sortName', query.search));
  return paginate(templates, byName('template'), query);
}

export async function saveTemplate(
  ctx: Context,
  template: ParsedInput<typeof boardRoutes.saveTemplate>['body'],
): Promise<void> {
  const times = spanAt(ctx.now.slice(0, 10), template.startTime, template.endTime, 'UTC');
  const shift = { ...template, ...times, userId: null, note: '' };
  const fault = checkValues(ctx.actor, shift, await readReferences(ctx, [shift]));
  if (fault) throw toError(fault);
  await ctx.db.insertInto('shiftTemplates').values(template).execute();
}

export async function removeTemplate({ db, actor }: Context, id: string): Promise<void> {
  const removal = db
    .deleteFrom('shiftTemplates')
    .where('id', '=', id)
    .where(siteScope(actor, 'siteId'));
  if (!(await removal.returning('id').executeTakeFirst())) notFound();
}
