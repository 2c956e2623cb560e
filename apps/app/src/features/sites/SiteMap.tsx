import { lazy, Suspense, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/QueryState';
import { makeStyles } from '../../ui/theme';
import type { MapProps } from './map/pins';
import { useSitesText } from './text';

function MapNotLoaded(_props: MapProps): ReactNode {
  return <EmptyState title={useSitesText()('mapNotLoaded')} />;
}

// The map weighs more than the rest of the app, so it is not kept for offline use.
const MapCanvas = lazy(() =>
  import('./map/MapCanvas').then(
    (loaded) => ({ default: loaded.MapCanvas }),
    () => ({ default: MapNotLoaded }),
  ),
);

export function SiteMap({ style, ...map }: MapProps & { style: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[useStyles().frame, style]}>
      <Suspense fallback={<Loading />}>
        <MapCanvas {...map} />
      </Suspense>
    </View>
  );
}

const useStyles = makeStyles(({ color, radius }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.border.default,
    backgroundColor: color.surface.subtle,
  },
}));
