import { accountRoutes } from '@timesheet/core/api/accounts';
import { ApiError } from '@timesheet/core/api/error';
import { done, implement, type Feature } from '../../http/feature';
import { updatePeople } from '../people/update-people';
import { confirmEmail, mailCode, mailResetLinks, requestReset } from './mailed-codes';
import { getAccount } from './read-account';
import { describeService, renewSession, replacingSession, signOut } from './sessions';
import { changePassword, previewInvite, setPasswordByCode } from './set-password';
import { signIn } from './sign-in';
import { signUp } from './sign-up';
import { sweepAccounts } from './sweep';

export const accounts: Feature = {
  handlers: [
    implement(accountRoutes.service, (services) => Promise.resolve(describeService(services))),
    implement(accountRoutes.signUp, (services, { body }, http) =>
      replacingSession(services, http, signUp(services, body, http)),
    ),
    implement(accountRoutes.signIn, (services, { body }, http) =>
      replacingSession(services, http, signIn(services, body, http)),
    ),
    implement(accountRoutes.previewInvite, (services, { body }) =>
      previewInvite(services, body.code),
    ),
    implement(accountRoutes.acceptInvite, (services, { body }, http) =>
      replacingSession(services, http, setPasswordByCode(services, 'invite', body, http)),
    ),
    implement(accountRoutes.requestReset, (services, { body }) =>
      done(requestReset(services, body.email)),
    ),
    implement(accountRoutes.resetPassword, (services, { body }, http) =>
      replacingSession(services, http, setPasswordByCode(services, 'reset', body, http)),
    ),
    implement(accountRoutes.confirmEmail, (services, { body }) =>
      done(confirmEmail(services, body.code)),
    ),
    implement(accountRoutes.resendConfirmation, async (ctx) => {
      if (!(await mailCode(ctx, 'confirm', ctx.actor.id))) throw new ApiError('rate_limited');
      return {};
    }),
    implement(accountRoutes.session, (ctx, _input, http) => renewSession(ctx, http)),
    implement(accountRoutes.signOut, (ctx, _input, http) => done(signOut(ctx, http))),
    implement(accountRoutes.changePassword, (ctx, { body }) => done(changePassword(ctx, body))),
    implement(accountRoutes.updateProfile, async (ctx, { body }) => {
      await updatePeople(ctx, [{ ...body, id: ctx.actor.id }]);
      return getAccount(ctx, ctx.actor.id);
    }),
  ],
  jobs: [mailResetLinks, sweepAccounts],
};
