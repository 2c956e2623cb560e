import { OFFICE, type Cases } from '../case';
import { FORTNIGHT } from '../world';

const cases: Cases = async ({ site, client, segment, employee }) => {
  const place = { siteId: site.id, clientId: client.id, segmentId: segment.id };
  const query = { ...FORTNIGHT, ...place };
  const byPerson = { query: { ...query, by: 'person' } };
  return {
    'GET /dashboard': { roles: OFFICE, input: { query } },
    'GET /dashboard/now': { roles: [...OFFICE, 'client'], input: { query: place } },
    'GET /dashboard/backlog': { roles: OFFICE },
    'GET /statistics': { roles: OFFICE, input: byPerson },
    'GET /statistics.csv': { roles: OFFICE, input: byPerson },
    'GET /activity': { roles: OFFICE, input: { query: { ...query, userId: employee.id } } },
  };
};
export default cases;
