import { ApiError } from '@timesheet/core/api/error';
import type { NewSite } from '@timesheet/core/api/sites';
import type { Services } from '../../http/context';
import type { GeocodeMatch } from '../../ports/geocoder';

export async function lookUpAddress(
  { geocoder, log }: Services,
  address: string,
): Promise<GeocodeMatch | null> {
  try {
    return (await geocoder?.geocode(address)) ?? null;
  } catch (error) {
    log.warn(`The geocoder failed: ${String(error)}`);
    throw new ApiError('geocoder_unavailable');
  }
}

/** A site sent with no word on its pin gets its address's, and is saved even if none is found. */
export async function withPin(services: Services, site: NewSite): Promise<NewSite> {
  if (site.lat !== undefined || site.lng !== undefined || !site.address) return site;
  const match = await lookUpAddress(services, site.address).catch(() => null);
  return { ...site, lat: match?.lat, lng: match?.lng };
}
