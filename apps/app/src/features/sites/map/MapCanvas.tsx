import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  ViewAnnotation,
  type CameraRef,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTheme } from '../../../ui/theme';
import { dotsOf, FRAME_PADDING, geofencesOf, useBounds } from './layers';
import { PinMark } from './PinMark';
import { pinsToMark, type MapProps } from './pins';
import { useMapStyle } from './use-map-style';

export function MapCanvas({ pins, focus, onPinPress, onPlace }: MapProps): ReactNode {
  const ink = useTheme().color.brand.solid;
  const camera = useRef<CameraRef>(null);
  const [isReady, setReady] = useState(false);
  const bounds = useBounds(focus);
  useEffect(() => {
    if (isReady) camera.current?.fitBounds(bounds, { padding: FRAME_PADDING, duration: 400 });
  }, [bounds, isReady]);
  const place = ([lng, lat]: LngLat): void => onPlace?.({ lat, lng });

  return (
    <Map
      mapStyle={useMapStyle()}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingMap={() => setReady(true)}
      onPress={(event) => place(event.nativeEvent.lngLat)}
    >
      <Camera ref={camera} initialViewState={{ bounds, padding: FRAME_PADDING }} />
      <GeoJSONSource id="geofences" data={geofencesOf(pins)}>
        <Layer type="fill" paint={{ 'fill-color': ink, 'fill-opacity': 0.12 }} />
        <Layer type="line" paint={{ 'line-color': ink, 'line-width': 1.5 }} />
      </GeoJSONSource>
      <GeoJSONSource
        id="dots"
        data={dotsOf(pins)}
        onPress={(event) => onPinPress?.(String(event.nativeEvent.features[0]?.properties?.id))}
      >
        <Layer type="circle" paint={{ 'circle-color': ink, 'circle-radius': 4 }} />
      </GeoJSONSource>
      {pinsToMark(pins, focus).map((pin) => (
        <ViewAnnotation
          key={`${pin.id} ${pin.name}`}
          title={pin.name}
          lngLat={[pin.lng, pin.lat]}
          anchor="bottom"
          draggable={onPlace !== undefined}
          onPress={() => onPinPress?.(pin.id)}
          onDragEnd={(event) => place(event.nativeEvent.lngLat)}
        >
          <PinMark name={pin.name} />
        </ViewAnnotation>
      ))}
    </Map>
  );
}
