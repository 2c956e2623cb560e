import { ADMIN, EVERYONE, OFFICE, type Cases } from '../case';

const cases: Cases = async ({ client, segment, site }) => {
  const ofClient = { params: { id: client.id } };
  const ofSite = { params: { id: site.id } };
  const newSite = { name: 'Annex', address: '', clientId: client.id, segmentId: segment.id };

  return {
    'GET /health': { roles: 'anyone' },
    'GET /openapi.json': { roles: 'anyone' },
    'PATCH /company': { roles: ADMIN, input: { body: { name: 'Renamed' } } },
    'GET /company/set-up': { roles: ADMIN },

    'GET /clients': { roles: OFFICE },
    'GET /clients/:id': { roles: OFFICE, input: ofClient },
    'GET /clients/:id/rates': { roles: OFFICE, input: ofClient },
    'POST /clients': { roles: ADMIN, input: { body: { name: 'Kestrel', billRate: '30' } } },
    'PATCH /clients/:id': { roles: ADMIN, input: { ...ofClient, body: { billRate: '31' } } },

    'GET /cost-segments': { roles: OFFICE },
    'POST /cost-segments': { roles: ADMIN, input: { body: { name: 'Events', code: 'EV' } } },
    'PATCH /cost-segments/:id': {
      roles: ADMIN,
      input: { params: { id: segment.id }, body: { code: 'S2' } },
    },

    // An employee may punch at any site.
    'GET /sites': { roles: EVERYONE },
    'GET /sites/:id': { roles: EVERYONE, input: ofSite, sharedWith: ['employee'] },
    'POST /sites': { roles: ADMIN, input: { body: newSite } },
    'PATCH /sites/:id': { roles: ADMIN, input: { ...ofSite, body: newSite } },
    'GET /geocode': { roles: ADMIN, input: { query: { address: 'Lyon' } } },
  };
};
export default cases;
