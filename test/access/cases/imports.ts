import { ADMIN, OFFICE, PLANNERS, type Cases } from '../case';
import { FORTNIGHT } from '../world';

const OPEN_SHIFT = 'Name,Date,Start,End\nOpen shift,2027-01-20,9:00,17:00';

const cases: Cases = async ({ site }) => {
  const named = { body: Buffer.from('Name\nKestrel') };

  return {
    'POST /imports': {
      roles: PLANNERS,
      input: {
        body: {
          kind: 'shifts',
          source: { pasted: OPEN_SHIFT },
          answers: { site: site.id },
          confirm: true,
        },
      },
      skipped: ({ saved, openQuestionCount }) => !saved && openQuestionCount === 1,
    },
    'POST /imports/people': { roles: ADMIN, input: named },
    'POST /imports/sites': { roles: ADMIN, input: named },
    'POST /imports/clients': { roles: ADMIN, input: named },
    'POST /imports/shifts': {
      roles: PLANNERS,
      input: { query: { siteId: site.id }, body: Buffer.from(OPEN_SHIFT) },
    },
    'GET /imports/template.csv': { roles: PLANNERS, input: { query: { kind: 'shifts' } } },

    'GET /exports/people.csv': { roles: OFFICE },
    'GET /exports/sites.csv': { roles: OFFICE },
    'GET /exports/clients.csv': { roles: OFFICE },
    'GET /exports/shifts.csv': {
      roles: PLANNERS,
      input: { query: { ...FORTNIGHT, siteId: site.id } },
    },
  };
};
export default cases;
