import { circle } from '@turf/circle';
import type { FeatureCollection, Polygon } from 'geojson';
import { useMemo } from 'react';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';
import { useSession } from '../../../session/session';
import type { Palette } from '../../../ui/palette';
import { useTheme } from '../../../ui/theme';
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

/** The atlas is drawn on a sphere. On a plane, a coast that crosses 180° would span the world. */
function unwrap(ring: number[][]): void {
  let previous = ring[0]?.[0] ?? 0;
  for (const point of ring) {
    const lng = point[0] ?? 0;
    previous = point[0] = lng - 360 * Math.round((lng - previous) / 360);
  }
}

function readCountries(): FeatureCollection {
  const world = atlas as unknown as Topology<{ countries: GeometryCollection }>;
  const countries = feature(world, world.objects.countries);
  for (const { geometry } of countries.features) {
    if (geometry.type === 'MultiPolygon') geometry.coordinates.flat().forEach(unwrap);
  }
  return countries;
}

/** The part of a style that the browser's and the phone's MapLibre type alike. */
interface BaseStyle {
  version: 8;
  sources: Record<'globe' | 'countries', { type: 'geojson'; data: FeatureCollection | Polygon }>;
  layers: [
    { id: string; type: 'background'; paint: { 'background-color': string } },
    ...{
      id: string;
      type: 'fill';
      source: string;
      maxzoom?: number;
      paint: { 'fill-color': string };
    }[],
    { id: string; type: 'line'; source: string; paint: { 'line-color': string } },
  ];
}

// prettier-ignore
const GLOBE: Polygon = { type: 'Polygon', coordinates: [[[-180, -90], [180, -90], [180, 90], [-180, 90], [-180, -90]]] };

function bundledBase(color: Palette): BaseStyle {
  return {
    version: 8,
    sources: {
      globe: { type: 'geojson', data: GLOBE },
      countries: { type: 'geojson', data: readCountries() },
    },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': color.surface.subtle } },
      // Closer in, these rough coasts would put a harbour's sites under water.
      {
        id: 'sea',
        type: 'fill',
        source: 'globe',
        maxzoom: 9,
        paint: { 'fill-color': color.mission.blue.fill },
      },
      {
        id: 'land',
        type: 'fill',
        source: 'countries',
        paint: { 'fill-color': color.surface.subtle },
      },
      {
        id: 'borders',
        type: 'line',
        source: 'countries',
        paint: { 'line-color': color.border.strong },
      },
    ],
  };
}

/** The operator's street map, or else coasts and borders that need no network. */
export function useMapStyle(): string | BaseStyle {
  const { mapStyleUrl } = useSession().service;
  const { color } = useTheme();
  return useMemo(() => mapStyleUrl ?? bundledBase(color), [mapStyleUrl, color]);
}
