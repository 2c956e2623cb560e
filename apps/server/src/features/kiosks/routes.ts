import { kioskRoutes } from '@timesheet/core/api/kiosks';
import { byName, paginate } from '../../db/paginate';
import { done, implement, type Feature } from '../../http/feature';
import { listKioskPeople } from './kiosk-people';
import { issuePairingCode, pairKiosk, revokeKiosk } from './pairing';
import { issuePin, setPin } from './pins';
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
    implement(kioskRoutes.people, (ctx, { params, query }) =>
      listKioskPeople(ctx, params.id, query),
    ),
    implement(kioskRoutes.issuePin, async (ctx, { params, body }) => ({
      pin: await issuePin(ctx, params.id, body.siteId),
    })),
    implement(kioskRoutes.choosePin, (ctx, { body }) => done(setPin(ctx, ctx.actor.id, body.pin))),
    implement(kioskRoutes.pair, (services, { body }) => pairKiosk(services, body.code)),
    implement(kioskRoutes.state, readKioskState),
  ],
};
