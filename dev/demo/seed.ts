import { addDays, weekOf } from '@timesheet/core/time/dates';
import { toInstant } from '@timesheet/core/time/instants';
import { dateIn, instantAt } from '@timesheet/core/time/zones';
import type { Database } from '@timesheet/server/db/database';
import { createServer } from '@timesheet/server/server';
import { createMailbox } from '../mailbox';
import { sourceScripts } from '../source-scripts';
import { seedAgency } from './agency';
import { ZONE } from './cast';
import type { Deed, Demo } from './demo';
import { seedBilling } from './billing';
import { seedEntries } from './entries';
import { seedFieldDay } from './field-day';
import { seedMessages } from './messages';
import { seedNewcomers } from './newcomers';
import { seedPlanning } from './planning';
import { seedPayroll } from './payroll';
import { seedShifts } from './shifts';

const WEEKS_OF_HISTORY = 6;

/** In order. Outside `demo.play`, the server's clock stands at `demo.now`. */
const STEPS: ((demo: Demo) => Promise<void>)[] = [
  seedShifts,
  seedEntries,
  seedMessages,
  seedNewcomers,
  seedPlanning,
  seedFieldDay,
  seedBilling,
  // Last, since it locks the past weeks.
  seedPayroll,
];

/** Lives the agency's last weeks through the API, on a server of its own. Returns the company's id. */
export async function seedDemo(database: Database, now = toInstant(Date.now())): Promise<string> {
  const today = dateIn(now, ZONE);
  const thisWeek = weekOf(today, 1);
  const firstDay = addDays(thisWeek.from, -7 * WEEKS_OF_HISTORY);
  const clock = { now: instantAt(addDays(firstDay, -14), '10:00', ZONE) };
  const server = await createServer({
    database,
    mailer: createMailbox(),
    geocoder: null,
    scripts: sourceScripts,
    now: () => new Date(clock.now),
    settings: { jwtSecret: crypto.randomUUID(), publicUrl: 'http://demo.example' },
  });

  async function play(deeds: Deed[]): Promise<void> {
    const past = deeds.filter(({ at }) => at <= now);
    for (const { at, run } of past.sort((a, b) => a.at.localeCompare(b.at))) {
      clock.now = at;
      await run();
    }
    clock.now = now;
  }

  try {
    const agency = await seedAgency({ server, database, clock }, now);
    for (const step of STEPS) await step({ ...agency, now, today, thisWeek, firstDay, play });
    return agency.companyId;
  } finally {
    await server.close();
  }
}
