import { randomUUID } from 'node:crypto';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import type { CallApi } from '@timesheet/core/api/route';
import { siteRoutes } from '@timesheet/core/api/sites';
import type { Role } from '@timesheet/core/roles';
import type { Db } from '@timesheet/server/db/transaction';
import { createTokens } from '@timesheet/server/http/tokens';
import { localApi } from '../../dev/local-api';
import type { TestServer } from './server';

export const SITE_POSITION = { lat: 45.75, lng: 4.85 };

export interface Member {
  id: string;
  name: string;
  email: string | null;
  token: string;
  api: CallApi;
}

/**
 * A company with an admin and a site. Its accounts are written straight to the database, which
 * saves hashing a password for each; sign-up and invites have their own tests.
 */
export async function createFirm(server: TestServer, columns = {}) {
  const id = randomUUID();
  const tokens = await createTokens(server.settings.jwtSecret, server.now);
  const inDatabase = <Result>(work: (db: Db) => Promise<Result>) =>
    server.database.inCompany(id, work);

  const addPerson = (role: Role, userColumns = {}): Promise<Member> =>
    inDatabase(async (db) => {
      const tag = randomUUID().slice(0, 8);
      const { clientId, ...user } = await db
        .insertInto('users')
        .values({
          role,
          name: `${role} ${tag}`,
          email: `${tag}@example.com`,
          passwordHash: '-',
          ...userColumns,
        })
        .returning(['id', 'name', 'email', 'clientId'])
        .executeTakeFirstOrThrow();
      const session = await db
        .insertInto('sessions')
        .values({ userId: user.id, createdAt: server.clock.now, renewedAt: server.clock.now })
        .returning('id')
        .executeTakeFirstOrThrow();
      const token = await tokens.sign({
        sub: user.id,
        sid: session.id,
        companyId: id,
        role,
        clientId,
      });
      return { ...user, token, api: localApi(server.app, token) };
    });

  await inDatabase((db) =>
    db
      .insertInto('companies')
      .values({ name: 'Test Firm', mode: 'agency', emailConfirmed: true, ...columns })
      .execute(),
  );
  const admin = await addPerson('admin');
  const addSite = (fields = {}) =>
    admin.api(siteRoutes.create, {
      body: { name: 'Depot', address: '1 Quay Road', ...SITE_POSITION, ...fields },
    });
  const site = await addSite();

  return {
    id,
    admin,
    site,
    addPerson,
    addSite,
    inDatabase,
    /** An upload from the site's pin. Give `id` to upload an entry again. */
    punch: (
      member: Member,
      {
        id: entryId = randomUUID(),
        ...body
      }: { id?: string; clockIn: string } & Record<string, unknown>,
    ) =>
      member.api(entryRoutes.punch, {
        params: { id: entryId },
        body: { siteId: site.id, inLat: SITE_POSITION.lat, inLng: SITE_POSITION.lng, ...body },
      }),
    validate: (entry: { id: string; version: number }, by = admin) =>
      by.api(decisionRoutes.validate, {
        params: { id: entry.id },
        body: { version: entry.version },
      }),
  };
}

export type Firm = Awaited<ReturnType<typeof createFirm>>;
