import type { FeatureCollection, Polygon } from 'geojson';
import { useMemo } from 'react';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';
import { useSession } from '../../../session/session';
import type { Palette } from '../../../ui/palette';
import { useTheme } from '../../../ui/theme';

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
