import { clientRoutes, type Client } from '@timesheet/core/api/clients';
import type { CallApi } from '@timesheet/core/api/route';
import { segmentRoutes, type Segment } from '@timesheet/core/api/segments';
import { siteRoutes, type NewSite, type Site } from '@timesheet/core/api/sites';

export interface Places {
  clients: Record<'norda' | 'bellerive' | 'kestrel', Client>;
  segments: Record<'logistics' | 'events' | 'hospitality' | 'food', Segment>;
  sites: Record<'corbas' | 'gerland' | 'bellerive' | 'expo' | 'office', Site>;
}

export async function seedPlaces(admin: CallApi): Promise<Places> {
  const client = (name: string, billRate: string): Promise<Client> =>
    admin(clientRoutes.create, { body: { name, billRate } });
  const segment = (name: string, code: string): Promise<Segment> =>
    admin(segmentRoutes.create, { body: { name, code } });
  const site = (body: NewSite, owner?: Client, usualSegment?: Segment): Promise<Site> =>
    admin(siteRoutes.create, {
      body: { ...body, clientId: owner?.id, segmentId: usualSegment?.id },
    });

  const clients = {
    norda: await client('Norda Logistics', '28.50'),
    bellerive: await client('Bellerive Hotels', '26.80'),
    kestrel: await client('Kestrel Events', '32.00'),
  };
  const segments = {
    logistics: await segment('Logistics', 'LOG'),
    events: await segment('Events', 'EVT'),
    hospitality: await segment('Hospitality', 'HOS'),
    food: await segment('Food production', 'FOOD'),
  };
  const sites = {
    corbas: await site(
      { name: 'Corbas Hub', address: '18 rue des Frênes, Corbas', lat: 45.6742, lng: 4.9221 },
      clients.norda,
      segments.logistics,
    ),
    gerland: await site(
      { name: 'Gerland Plant', address: '64 rue de Gerland, Lyon', lat: 45.7338, lng: 4.8385 },
      clients.norda,
      segments.food,
    ),
    bellerive: await site(
      { name: 'Hôtel Bellerive', address: '9 quai Tilsitt, Lyon', lat: 45.7571, lng: 4.8279 },
      clients.bellerive,
      segments.hospitality,
    ),
    expo: await site(
      { name: 'Expo Hall 4', address: 'Boulevard de l’Europe, Chassieu', lat: 45.7318, lng: 4.949 },
      clients.kestrel,
      segments.events,
    ),
    office: await site({
      name: 'Tessier office',
      address: '27 cours Lafayette, Lyon',
      lat: 45.7636,
      lng: 4.8447,
    }),
  };
  return { clients, segments, sites };
}
