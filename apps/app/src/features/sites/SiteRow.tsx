import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { defineText } from '../../i18n/define-text';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { toastError } from '../../ui/toast';

const DIRECTIONS_URL = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

const useText = defineText('site-row', {
  en: { directions: 'Directions' },
  fr: { directions: 'Itinéraire' },
});

interface Place {
  siteName: string;
  siteAddress: string;
  lat?: number | null;
  lng?: number | null;
}

/** A site's name and address, with the way there in the device's map app. */
export function SiteRow({
  place: { siteName, siteAddress, lat, lng },
}: {
  place: Place;
}): ReactNode {
  const t = useText();
  const destination = lat == null ? siteAddress : `${lat},${lng}`;
  const openDirections = (): void =>
    void Linking.openURL(DIRECTIONS_URL + encodeURIComponent(destination)).catch(toastError);
  return (
    <ListRow
      icon={MapPin}
      title={siteName}
      subtitle={siteAddress || undefined}
      actions={
        destination !== '' && (
          <IconButton icon={Navigation} label={t('directions')} onPress={openDirections} />
        )
      }
    />
  );
}
