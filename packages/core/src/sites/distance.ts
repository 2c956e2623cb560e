import { distance } from '@turf/distance';

export interface Position {
  lat: number;
  lng: number;
}

export function metresBetween(a: Position, b: Position): number {
  return Math.round(distance([a.lng, a.lat], [b.lng, b.lat], { units: 'meters' }));
}

/** Half a pair of coordinates is no position. */
export function toPosition(
  lat: number | null | undefined,
  lng: number | null | undefined,
): Position | null {
  return lat == null || lng == null ? null : { lat, lng };
}
