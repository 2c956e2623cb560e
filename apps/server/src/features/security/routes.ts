import { ApiError } from '@timesheet/core/api/error';
import { securityRoutes } from '@timesheet/core/api/security';
import { recordEvents } from '../../db/events';
import type { Context } from '../../http/context';
import { done, implement, type Feature } from '../../http/feature';
import { endSessions } from '../accounts/sessions';
import { getPerson } from '../people/read-people';
import { listDevices, signOutDevices } from './devices';
import {
  disableTwoStep,
  enableTwoStep,
  removeTwoStep,
  renewRecoveryCodes,
  startTwoStep,
} from './two-step';

/** For their own account an admin, like anyone, has to give the password. */
async function assertSomeoneElse(ctx: Context, id: string): Promise<void> {
  if (id === ctx.actor.id) throw new ApiError('forbidden');
  await getPerson(ctx, id);
}

export const security: Feature = {
  handlers: [
    implement(securityRoutes.devices, (ctx, { query }) => listDevices(ctx, query)),
    implement(securityRoutes.signOutDevices, (ctx, { body }) => done(signOutDevices(ctx, body))),
    implement(securityRoutes.startTwoStep, (ctx, { body }) => startTwoStep(ctx, body)),
    implement(securityRoutes.enableTwoStep, (ctx, { body }) =>
      enableTwoStep(ctx, body.secondFactor),
    ),
    implement(securityRoutes.renewRecoveryCodes, (ctx, { body }) => renewRecoveryCodes(ctx, body)),
    implement(securityRoutes.disableTwoStep, (ctx, { body }) => done(disableTwoStep(ctx, body))),
    implement(securityRoutes.resetTwoStep, async (ctx, { params: { id } }) => {
      await assertSomeoneElse(ctx, id);
      return done(removeTwoStep(ctx, id));
    }),
    implement(securityRoutes.signOutPerson, async (ctx, { params: { id } }) => {
      await assertSomeoneElse(ctx, id);
      await recordEvents(ctx, [{ userId: id, change: { type: 'account.signed_out_everywhere' } }]);
      return done(endSessions(ctx, id));
    }),
  ],
};
