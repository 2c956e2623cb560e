import { securityRoutes } from '@timesheet/core/api/security';
import { decodeJwt } from 'jose';
import { authenticatorOf, givePasswords, PASSWORD } from '../../support/accounts';
import { ADMIN, EVERYONE, type Cases } from '../case';

const cases: Cases = async ({ server, firm, callers, employee }) => {
  await givePasswords(firm);
  const recoveryCodeOf = {};
  for (const role of EVERYONE) {
    const secondFactor = (await authenticatorOf(callers[role]))(server.clock.now);
    const { recoveryCodes } = await callers[role].api(securityRoutes.enableTwoStep, {
      body: { secondFactor },
    });
    recoveryCodeOf[role] = recoveryCodes[0];
  }
  const withBothFactors = {
    roles: EVERYONE,
    input: ({ role }) => ({
      body: { currentPassword: PASSWORD, secondFactor: recoveryCodeOf[role] },
    }),
  };

  return {
    'GET /auth/devices': { roles: EVERYONE },
    'POST /auth/devices/sign-out': {
      roles: EVERYONE,
      input: ({ token }) => ({
        body: { currentPassword: PASSWORD, deviceId: decodeJwt(token).sid },
      }),
    },
    'POST /auth/two-step/recovery-codes': withBothFactors,
    'POST /auth/two-step/disable': withBothFactors,
    'DELETE /users/:id/two-step': { roles: ADMIN, input: { params: { id: employee.id } } },
    'DELETE /users/:id/sessions': { roles: ADMIN, input: { params: { id: employee.id } } },
  };
};
export default cases;
