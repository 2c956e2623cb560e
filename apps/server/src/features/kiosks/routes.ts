import { kioskRoutes } from '@timesheet/core/api/kiosks';
import { sql } from 'kysely';
import { matches } from '../../db/expressions';
import { byName, paginate } from '../../db/paginate';
import { done, implement, type Feature } from '../../http/feature';
import { findSite } from '../entries/place-and-plan';
import { issuePairingCode, pairKiosk, revokeKiosk } from './pairing';
import { issuePin, selectKioskPeople, setPin } from './pins';
import { readKioskState } from './read-state';

export const kiosks: Feature = {
  handlers: [
    implement(kioskRoutes.list, ({ db }, { query }) => {
      const all = db
        .selectFrom('kiosks')
        .innerJoin('sites', 'sites.id', 'kiosks.siteId')
        .selectAll('kiosks')
        .select('sites.name as siteName');
      return paginate(all, byName('kiosks'), query);
    }),
    implement(kioskRoutes.create, async (ctx, { body }) => {
      const { id } = await ctx.db
        .insertInto('kiosks')
        .values(body)
        .returning('id')
        .executeTakeFirstOrThrow();
      return issuePairingCode(ctx, id);
    }),
    implement(kioskRoutes.newCode, (ctx, { params }) => issuePairingCode(ctx, params.id)),
    implement(kioskRoutes.revoke, (ctx, { params }) => done(revokeKiosk(ctx, params.id))),
    implement(kioskRoutes.people, async (ctx, { params, query }) => {
      await findSite(ctx.db, params.id);
      const people = selectKioskPeople(ctx, params.id)
        .select(sql<boolean>`pin_hash IS NOT NULL`.as('hasPin'))
        .where(matches('sortName', query.search));
      return paginate(people, byName('users'), query);
    }),
    implement(kioskRoutes.issuePin, async (ctx, { params, body }) => ({
      pin: await issuePin(ctx, params.id, body.siteId),
    })),
    implement(kioskRoutes.choosePin, (ctx, { body }) => done(setPin(ctx, ctx.actor.id, body.pin))),
    implement(kioskRoutes.pair, (services, { body }) => pairKiosk(services, body.code)),
    implement(kioskRoutes.state, readKioskState),
  ],
};
