import { circle } from '@turf/circle';
import type { FeatureCollection, Polygon } from 'geojson';
import { useMemo } from 'react';
import type { Pin } from './pins';

type Bounds = [west: number, south: number, east: number, north: number];

const WORLD: Bounds = [-130, -45, 150, 65];
export const FRAME_PADDING = { top: 64, right: 56, bottom: 32, left: 56 };

export function geofencesOf(pins: readonly Pin[]): FeatureCollection<Polygon> {
  const features = pins.map(({ lat, lng, radiusM }) =>
    circle([lng, lat], radiusM, { units: 'meters' }),
  );
  return { type: 'FeatureCollection', features };
}

export function dotsOf(pins: readonly Pin[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: pins.map(({ id, lat, lng }) => ({
      type: 'Feature',
      properties: { id },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  };
}

function boundsOf(pins: readonly Pin[]): Bounds {
  if (pins.length === 0) return WORLD;
  return geofencesOf(pins)
    .features.flatMap(({ geometry }) => geometry.coordinates.flat())
    .reduce<Bounds>(
      ([west, south, east, north], [lng = 0, lat = 0]) => [
        Math.min(west, lng),
        Math.min(south, lat),
        Math.max(east, lng),
        Math.max(north, lat),
      ],
      [180, 90, -180, -90],
    );
}

/** The same array for as long as the box is the same, so that a refetch does not move the view. */
export function useBounds(pins: readonly Pin[]): Bounds {
  const [west, south, east, north] = boundsOf(pins);
  return useMemo(() => [west, south, east, north], [west, south, east, north]);
}
