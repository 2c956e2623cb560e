import {
  Map,
  Marker,
  NavigationControl,
  ScaleControl,
  setWorkerUrl,
  type GeoJSONSource,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { EmptyState } from '../../../ui/EmptyState';
import { PALETTES } from '../../../ui/palette';
import { useTheme } from '../../../ui/theme';
import { useSitesText } from '../text';
import { dotsOf, FRAME_PADDING, geofencesOf, useBounds } from './layers';
import { PinMark } from './PinMark';
import { pinsToMark, type MapProps, type Pin } from './pins';
import { useMapStyle } from './use-map-style';

// Copied to public/ by metro.config.js. Bundled, the style sheet would weigh on every first load.
setWorkerUrl('/map/maplibre-gl-worker.mjs');
const STYLE_SHEET = '/map/maplibre-gl.css';

function PinMarker({
  map,
  pin,
  onPinPress,
  onPlace,
}: Omit<MapProps, 'pins' | 'focus'> & { map: Map; pin: Pin }): ReactNode {
  const t = useSitesText();
  const [marker] = useState(
    () =>
      new Marker({
        element: document.createElement('div'),
        anchor: 'bottom',
        draggable: !!onPlace,
      }),
  );
  const element = marker.getElement();
  const dropped = useEffectEvent(() => onPlace?.(marker.getLngLat().wrap()));
  const pressed = useEffectEvent((event: Event) => {
    event.stopPropagation();
    onPinPress?.(pin.id);
  });
  const label = t('pinOf', { name: pin.name });

  useEffect(() => void marker.setLngLat([pin.lng, pin.lat]), [marker, pin.lat, pin.lng]);
  useEffect(() => {
    const drag = marker.addTo(map).on('dragend', () => dropped());
    marker.getElement().onclick = (event) => pressed(event);
    return () => {
      drag.unsubscribe();
      marker.remove();
    };
  }, [map, marker]);
  useEffect(() => {
    // The list and the coordinates field do by keyboard all that a pin does.
    Object.assign(marker.getElement(), { role: 'img', ariaLabel: label });
  }, [map, marker, label]);
  return createPortal(<PinMark name={pin.name} />, element);
}

function drawSites(map: Map, pins: readonly Pin[], ink: string): void {
  const sources = { geofences: geofencesOf(pins), dots: dotsOf(pins) };
  if (map.getSource('dots')) {
    for (const [id, data] of Object.entries(sources))
      void map.getSource<GeoJSONSource>(id)?.setData(data);
    return;
  }
  for (const [id, data] of Object.entries(sources)) map.addSource(id, { type: 'geojson', data });
  map
    .addLayer({
      id: 'geofences',
      source: 'geofences',
      type: 'fill',
      paint: { 'fill-color': ink, 'fill-opacity': 0.12 },
    })
    .addLayer({
      id: 'geofence-edges',
      source: 'geofences',
      type: 'line',
      paint: { 'line-color': ink, 'line-width': 1.5 },
    })
    .addLayer({
      id: 'dots',
      source: 'dots',
      type: 'circle',
      paint: { 'circle-color': ink, 'circle-radius': 4 },
    });
}

export function MapCanvas({ pins, focus, ...handlers }: MapProps): ReactNode {
  const t = useSitesText();
  const ink = useTheme().color.brand.solid;
  const style = useMapStyle();
  const bounds = useBounds(focus);
  const frame = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);
  const [styledMap, setStyledMap] = useState<Map | null>(null);
  const [lacksWebGl, setLacksWebGl] = useState(false);

  const latest = useEffectEvent(() => ({ ...handlers, bounds }));
  useEffect(() => {
    if (!frame.current) return undefined;
    try {
      const created = new Map({
        container: frame.current,
        style,
        bounds: latest().bounds,
        fitBoundsOptions: { padding: FRAME_PADDING },
        dragRotate: false,
        attributionControl:
          typeof style === 'string'
            ? { compact: true }
            : { compact: false, customAttribution: t('noStreets') },
        locale: {
          'Map.Title': t('map'),
          'NavigationControl.ZoomIn': t('zoomIn'),
          'NavigationControl.ZoomOut': t('zoomOut'),
        },
      });
      created
        .addControl(new NavigationControl({ showCompass: false }))
        .addControl(new ScaleControl());
      created.on('style.load', () => setStyledMap(created));
      created.on('click', (event) => latest().onPlace?.(event.lngLat.wrap()));
      created.on('click', 'dots', (event) =>
        latest().onPinPress?.(String(event.features?.[0]?.properties.id)),
      );
      setMap(created);
      return () => created.remove();
    } catch {
      setLacksWebGl(true);
      return undefined;
    }
  }, [style, t]);
  useEffect(() => {
    if (styledMap?.getStyle()) drawSites(styledMap, pins, ink);
  }, [styledMap, pins, ink]);
  useEffect(
    () => void map?.resize().fitBounds(bounds, { padding: FRAME_PADDING, duration: 400 }),
    [map, bounds],
  );

  if (lacksWebGl) return <EmptyState title={t('noMap')} />;
  return (
    <div ref={frame} style={{ position: 'absolute', inset: 0, color: PALETTES.light.text.primary }}>
      <link rel="stylesheet" href={STYLE_SHEET} precedence="map" />
      {map &&
        pinsToMark(pins, focus).map((pin) => (
          <PinMarker key={pin.id} map={map} pin={pin} {...handlers} />
        ))}
    </div>
  );
}
