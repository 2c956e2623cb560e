import { notFound } from '@timesheet/core/api/error';
import { placeOf } from '@timesheet/core/shifts/place';
import { addDays } from '@timesheet/core/time/dates';
import { ICalAlarmType, ICalCalendar } from 'ical-generator';
import { withCompany, type Services } from '../../http/context';
import type { Download } from '../../http/download';
import { hashCode } from '../accounts/codes';
import { selectShifts } from '../shifts/read-shifts';

const PAST_DAYS = 60;
const REFRESH_SECONDS = 3600;

export async function writeFeed(services: Services, key: string): Promise<Download> {
  const feed = await services.database.acrossCompanies((db) =>
    db
      .selectFrom('calendarFeeds as feed')
      .innerJoin('users', (join) =>
        join.onRef('users.companyId', '=', 'feed.companyId').onRef('users.id', '=', 'feed.userId'),
      )
      .select(['feed.companyId', 'userId', 'reminderMin'])
      .where('tokenHash', '=', hashCode(key))
      .where('users.active', '=', true)
      .executeTakeFirst(),
  );
  const { companyId, userId, reminderMin } = feed ?? notFound();

  return withCompany(services, companyId, async ({ db, company, now }) => {
    const shifts = await selectShifts(db)
      .where('shifts.userId', '=', userId)
      .where('shifts.status', '=', 'published')
      .where('shifts.workDate', '>=', addDays(now.slice(0, 10), -PAST_DAYS))
      .orderBy('shifts.startAt')
      .execute();
    const events = shifts.map((shift) => ({
      id: shift.id,
      sequence: shift.version,
      stamp: new Date(now),
      start: new Date(shift.start),
      end: new Date(shift.end),
      summary: placeOf(shift),
      location: shift.siteAddress || null,
      description: shift.note === '' ? null : shift.note,
      alarms:
        reminderMin === null ? [] : [{ type: ICalAlarmType.display, trigger: reminderMin * 60 }],
    }));
    const calendar = new ICalCalendar({ name: company.name, ttl: REFRESH_SECONDS, events });
    return { name: 'shifts.ics', type: 'text/calendar; charset=utf-8', body: calendar.toString() };
  });
}
