import { setTimeout } from 'node:timers/promises';
import type { GeocodeMatch, Geocoder } from '@timesheet/server/ports/geocoder';
import * as v from 'valibot';

/** Nominatim ranks streets 26 and 27, and houses above them. */
const HOUSE_RANK = 28;
const MAX_WAITING = 3;
const MAX_REMEMBERED = 1000;
const USUAL_PAUSE_MS = 60_000;

const degrees = (max: number): v.GenericSchema<string, number> =>
  v.pipe(v.string(), v.decimal(), v.transform(Number), v.minValue(-max), v.maxValue(max));

const Places = v.array(
  v.object({ lat: degrees(90), lon: degrees(180), place_rank: v.optional(v.number(), 0) }),
);

interface NominatimOptions {
  /** The service's root. Its query, such as a key, is sent with every search. */
  url: string;
  userAgent: string;
  /** The public service allows one request a second. */
  intervalMs?: number;
  timeoutMs?: number;
}

/** Retry-After holds either seconds or a date. */
function resumeAt(retryAfter: string | null): number {
  if (retryAfter && /^\d+$/.test(retryAfter)) return Date.now() + Number(retryAfter) * 1000;
  return Date.parse(retryAfter ?? '') || Date.now() + USUAL_PAUSE_MS;
}

export function createNominatim(options: NominatimOptions): Geocoder {
  const { url, userAgent, intervalMs = 1000, timeoutMs = 5000 } = options;
  const remembered = new Map<string, GeocodeMatch | null>();
  let nextTurn = 0;

  // Someone is waiting at a form, where placing the pin by hand beats a long queue.
  async function takeTurn(): Promise<void> {
    const waitMs = Math.max(0, nextTurn - Date.now());
    if (waitMs > MAX_WAITING * intervalMs) throw new Error('Its rate limit is reached');
    nextTurn = Date.now() + waitMs + intervalMs;
    await setTimeout(waitMs);
  }

  async function search(address: string): Promise<GeocodeMatch | null> {
    const target = new URL(url);
    target.pathname = target.pathname.replace(/(\/search)?\/?$/, '/search');
    const query = { q: address, format: 'jsonv2', limit: '1' };
    for (const [name, value] of Object.entries(query)) target.searchParams.set(name, value);

    const response = await fetch(target, {
      headers: { 'user-agent': userAgent },
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    if (response.status === 429) nextTurn = resumeAt(response.headers.get('retry-after'));
    if (!response.ok) throw new Error(`It answered ${response.status}`);
    const places = v.safeParse(v.pipe(v.string(), v.parseJson(), Places), body);
    if (!places.success) throw new Error('Its answer is not a list of places');

    const [best] = places.output;
    if (!best) return null;
    return { lat: best.lat, lng: best.lon, approximate: best.place_rank < HOUSE_RANK };
  }

  return {
    async geocode(address) {
      const known = remembered.get(address);
      if (known !== undefined) return known;
      await takeTurn();
      const match = await search(address);
      if (remembered.size >= MAX_REMEMBERED) remembered.clear();
      remembered.set(address, match);
      return match;
    },
  };
}
