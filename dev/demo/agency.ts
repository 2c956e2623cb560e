import { accountRoutes } from '@timesheet/core/api/accounts';
import { peopleRoutes, type NewPerson } from '@timesheet/core/api/people';
import type { Instant } from '@timesheet/core/time/instants';
import type { Database } from '@timesheet/server/db/database';
import type { Server } from '@timesheet/server/server';
import { localApi } from '../local-api';
import { COMPANY_NAME, emailOf, FACES, PASSWORD, PROFILES, ZONE, type PersonKey } from './cast';
import type { Agency, DemoPerson } from './demo';
import { seedMissions } from './missions';
import { seedPlaces, type Places } from './places';
import { weeklyMinutes } from './rota';

export interface Stage {
  server: Server;
  database: Database;
  clock: { now: Instant };
}

const KEYS = Object.keys(PROFILES) as PersonKey[];

function describePerson(key: PersonKey, { clients, sites }: Places): NewPerson {
  const number = String(KEYS.indexOf(key) + 10);
  // A range that the French regulator keeps for fiction.
  const person = { ...PROFILES[key], email: emailOf(key), phone: `+33 6 39 98 00 ${number}` };
  if (person.role === 'client') return { ...person, clientId: clients.norda.id };
  return {
    ...person,
    payrollNumber: `10${number}`,
    contractMin: weeklyMinutes(key),
    siteIds: key === 'nadia' ? [sites.bellerive.id, sites.expo.id] : null,
  };
}

/** Founds the agency at the stage's time, then moves the clock to `now` and signs everyone in. */
export async function seedAgency(stage: Stage, now: Instant): Promise<Agency> {
  const visitor = localApi(stage.server);
  const founder = await visitor(accountRoutes.signUp, {
    body: {
      companyName: COMPANY_NAME,
      mode: 'agency',
      timeZone: ZONE,
      name: PROFILES[FACES.admin].name,
      email: emailOf(FACES.admin),
      password: PASSWORD,
    },
  });
  const companyId = founder.company.id;
  const admin = localApi(stage.server, founder.token);
  // Not through its mail, which any other server on this database might be the one to send.
  await stage.database.inCompany(companyId, (db) =>
    db.updateTable('companies').set({ emailConfirmed: true }).execute(),
  );
  const places = await seedPlaces(admin);
  const missions = await seedMissions(admin, places);

  async function hire(key: PersonKey): Promise<unknown> {
    const body = describePerson(key, places);
    if (key === FACES.admin) return admin(peopleRoutes.update, { params: founder.user, body });
    const { code } = await admin(peopleRoutes.invite, { body });
    return visitor(accountRoutes.acceptInvite, { body: { code, password: PASSWORD } });
  }

  async function signIn(key: PersonKey): Promise<[PersonKey, DemoPerson]> {
    const body = { email: emailOf(key), password: PASSWORD, companyId };
    const { user, token } = await visitor(accountRoutes.signIn, { body });
    return [key, { id: user.id, name: user.name, api: localApi(stage.server, token) }];
  }

  await Promise.all(KEYS.map(hire));
  stage.clock.now = now;
  const people = Object.fromEntries(await Promise.all(KEYS.map(signIn))) as Agency['people'];
  return { ...places, companyId, people, missions };
}
