import { accountRoutes } from '@timesheet/core/api/accounts';
import { givePasswords, newAddress, PASSWORD, realAccounts } from '../../support/accounts';
import { ADMIN, EVERYONE, type Cases } from '../case';

const cases: Cases = async ({ server, firm }) => {
  const { signUp, invite, takeMail } = realAccounts(server);
  const { email } = (await signUp()).user;
  await server.api(accountRoutes.requestReset, { body: { email } });
  const [confirmation, reset] = [
    await takeMail(email, /^Confirm/),
    await takeMail(email, /^Reset/),
  ];
  const { code } = await invite(firm.admin);
  await givePasswords(firm);
  const password = PASSWORD;
  const open = (body?: object) => ({ roles: 'anyone' as const, input: { body } });

  return {
    'GET /auth/service': open(),
    'POST /auth/signup': open({ companyName: 'New', name: 'Ada', email: newAddress(), password }),
    'POST /auth/signin': open({ email, password }),
    'POST /auth/preview-invite': open({ code }),
    'POST /auth/accept-invite': open({ code, password }),
    'POST /auth/request-reset': open({ email: newAddress() }),
    'POST /auth/reset-password': open({ code: reset.code, password }),
    'POST /auth/confirm-email': open({ code: confirmation.code }),
    'POST /auth/resend-confirmation': { roles: ADMIN },
    'GET /auth/session': { roles: EVERYONE },
    'POST /auth/signout': { roles: EVERYONE, servesDeactivated: true },
    'POST /auth/change-password': {
      roles: EVERYONE,
      input: { body: { currentPassword: password, password } },
    },
    'PATCH /auth/profile': { roles: EVERYONE, input: { body: { language: 'fr' } } },
  };
};
export default cases;
