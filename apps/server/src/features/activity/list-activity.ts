import type { Activity, ActivityQuery } from '@timesheet/core/api/activity';
import { EntryChange } from '@timesheet/core/api/entry-events';
import type { Page } from '@timesheet/core/api/paging';
import { addDays } from '@timesheet/core/time/dates';
import { instantAt } from '@timesheet/core/time/zones';
import * as v from 'valibot';
import { actorNameOf } from '../../db/events';
import { equalsIfGiven } from '../../db/expressions';
import { paginate } from '../../db/paginate';
import type { Context } from '../../http/context';
import { withoutOtherSites } from '../entries/read-history';
import { atPlace } from '../sites/place-filter';
import { eventScope, isOfKind } from './scope';

export async function listActivity(
  { db, actor, company }: Context,
  query: ActivityQuery,
): Promise<Page<Activity>> {
  let events = db
    .selectFrom('events')
    .leftJoin('users', 'users.id', 'events.userId')
    .leftJoin('sites', 'sites.id', 'events.siteId')
    .leftJoin('missions', 'missions.id', 'events.missionId')
    .leftJoin('timeEntries', 'timeEntries.id', 'events.entryId')
    .select(['events.id', 'events.at', 'events.change', 'events.entryId', 'timeEntries.workDate'])
    .select([
      'events.actorId',
      actorNameOf('events.actorId').as('actorName'),
      'events.userId',
      'users.name as userName',
    ])
    .select(['sites.name as siteName', 'sites.timeZone'])
    .select(['events.missionId', 'missions.title as missionTitle'])
    .where(eventScope(actor))
    .where(isOfKind(query.kind))
    .where(atPlace('events', query))
    .where(equalsIfGiven('events.missionId', query.missionId))
    .where(equalsIfGiven('events.userId', query.userId));

  if (query.missionId) {
    // A mission's events are all at its site, by which they are indexed.
    const site = db.selectFrom('missions').select('siteId').where('id', '=', query.missionId);
    events = events.where('events.siteId', '=', site);
  }
  const startOf = (date: string): string => instantAt(date, '00:00', company.timeZone);
  if (query.from) events = events.where('events.at', '>=', startOf(query.from));
  if (query.to) events = events.where('events.at', '<', startOf(addDays(query.to, 1)));

  const page = await paginate(
    events,
    [
      ['events.at', 'at', 'instant'],
      ['events.id', 'id', 'number'],
    ],
    { ...query, order: 'desc' },
  );
  const items = page.items.map(({ change, ...event }) => ({
    ...event,
    change: v.is(EntryChange, change) ? withoutOtherSites(actor, change) : change,
  }));
  return { ...page, items };
}
