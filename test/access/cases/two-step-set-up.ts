import { authenticatorOf, givePasswords, PASSWORD } from '../../support/accounts';
import { EVERYONE, type Cases } from '../case';

const cases: Cases = async ({ server, firm, callers }) => {
  await givePasswords(firm);
  const codeOf = {};
  for (const role of EVERYONE)
    codeOf[role] = (await authenticatorOf(callers[role]))(server.clock.now);

  return {
    'POST /auth/two-step/start': {
      roles: EVERYONE,
      input: { body: { currentPassword: PASSWORD } },
    },
    'POST /auth/two-step/enable': {
      roles: EVERYONE,
      input: ({ role }) => ({ body: { secondFactor: codeOf[role] } }),
    },
  };
};
export default cases;
