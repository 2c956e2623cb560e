import type { Presence, RightNow } from '@timesheet/core/api/dashboard';
import type { PlaceFilter } from '@timesheet/core/api/fields';
import { groupBy } from '@timesheet/core/lists';
import { addDays } from '@timesheet/core/time/dates';
import { dateIn, instantAt } from '@timesheet/core/time/zones';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../http/context';
import { entryScope } from '../entries/scope';
import { shiftScope } from '../shifts/scope';
import { shiftIsUnpunched } from '../shifts/unpunched';
import { atPlace } from '../sites/place-filter';

const MAX_PEOPLE = 300;

type Headcount = Omit<RightNow, 'sites'>;

interface Row extends Presence {
  siteId: string;
  siteName: string;
  clientName: string | null;
  timeZone: string;
  atSite: Headcount;
  inAll: Headcount;
}

function unpunchedShifts(
  { actor, company, now }: Context,
  filter: PlaceFilter,
): RawBuilder<unknown> {
  const today = dateIn(now, company.timeZone);
  return sql`
    SELECT id, CASE WHEN end_at > ${now} THEN 'awaited' ELSE 'missed' END, user_id, site_id, start_at
    FROM shifts
    WHERE ${shiftScope(actor, { from: addDays(today, -2), to: addDays(today, 2) })}
      AND ${atPlace('shifts', filter)} AND status = 'published' AND user_id IS NOT NULL
      AND end_at > ${instantAt(today, '00:00', company.timeZone)}
      AND ${shiftIsUnpunched(now, addDays(today, -3))}`;
}

const headcountOver = (window: RawBuilder<unknown>): RawBuilder<Headcount> => sql`json_build_object(
  'clockedIn', count(*) FILTER (WHERE state = 'in') OVER (${window}),
  'awaited', count(*) FILTER (WHERE state = 'awaited') OVER (${window}),
  'missed', count(*) FILTER (WHERE state = 'missed') OVER (${window}))`;

export async function readRightNow(ctx: Context, filter: PlaceFilter): Promise<RightNow> {
  const { rows } = await sql<Row>`
    WITH presence (id, state, user_id, site_id, since) AS (
      SELECT id, 'in', user_id, site_id, clock_in FROM time_entries
      WHERE clock_out IS NULL AND ${entryScope(ctx.actor)} AND ${atPlace('timeEntries', filter)}
      UNION ALL ${unpunchedShifts(ctx, filter)})
    SELECT presence.*, users.name AS user_name,
      sites.name AS site_name, sites.time_zone, clients.name AS client_name,
      ${headcountOver(sql`PARTITION BY site_id`)} AS at_site, ${headcountOver(sql``)} AS in_all
    FROM presence
    JOIN users ON users.id = user_id
    JOIN sites ON sites.id = site_id
    LEFT JOIN clients ON clients.id = sites.client_id
    ORDER BY state <> 'awaited', state <> 'missed', sites.sort_name, users.sort_name, presence.id
    LIMIT ${MAX_PEOPLE}`.execute(ctx.db);

  const sites = [...groupBy(rows, (row) => row.siteId)].flatMap(([id, people]) =>
    people.slice(0, 1).map(({ siteName, clientName, timeZone, atSite }) => ({
      id,
      name: siteName,
      clientName,
      timeZone,
      ...atSite,
      people,
    })),
  );
  return { clockedIn: 0, awaited: 0, missed: 0, ...rows[0]?.inAll, sites };
}
