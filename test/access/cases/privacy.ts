import { givePasswords, PASSWORD } from '../../support/accounts';
import { ADMIN, EVERYONE, type Cases } from '../case';

const cases: Cases = async ({ firm, employee }) => {
  await givePasswords(firm);
  const proof = { currentPassword: PASSWORD };

  return {
    'GET /company/archive.zip': { roles: ADMIN },
    'GET /auth/my-data.zip': { roles: EVERYONE },
    // It writes on a connection of its own, which could not be rolled back.
    'POST /users/:id/anonymise': {
      roles: ADMIN,
      input: { params: { id: employee.id }, body: proof },
      refusals: { admin: 'person_still_active' },
    },
    'POST /company/close': {
      roles: ADMIN,
      input: { body: { ...proof, companyName: 'Test Firm' } },
    },
  };
};
export default cases;
