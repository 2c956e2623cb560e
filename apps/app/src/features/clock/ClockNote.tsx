import { minutesBetween } from '@timesheet/core/time/instants';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useOnline } from '../../api/use-api';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { Icon, type IconType } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text, type TextTone } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useClockText } from './text';
import type { Clock } from './use-clock';

/** The position is read only at a punch, so "You are on site" soon stops being known. */
const LOCATION_RESULT_VISIBLE_MIN = 15;

function Line({
  icon,
  tone,
  children,
}: {
  icon?: IconType;
  tone: TextTone;
  children: ReactNode;
}): ReactNode {
  const { isPhone, space } = useTheme();
  return (
    <Row role="status" justify="center" style={{ flexShrink: 1, paddingHorizontal: space.sm }}>
      {icon && <Icon icon={icon} tone={tone} size={isPhone ? 20 : 14} />}
      <Text
        variant={isPhone && !icon ? 'micro' : 'caption'}
        weight={tone === 'success' || tone === 'warning' ? '600' : '400'}
        tone={tone}
      >
        {children}
      </Text>
    </Row>
  );
}

export function OfflineNote(): ReactNode {
  const t = useClockText();
  return (
    !useOnline() && (
      <Line icon={WifiOff} tone="secondary">
        <Text weight="600" tone="primary">
          {t('offline')}
        </Text>{' '}
        {t('offlineHint')}
      </Line>
    )
  );
}

/** Before a punch it says when location is read; after one, what came of it. */
export function LocationNote({ clock }: { clock: Clock }): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const { running, status, isLocating, now } = clock;
  if (!useSession().company.locationEnabled) return null;
  if (!running || (status !== 'working' && status !== 'on_break')) {
    return <Line tone="muted">{t('locationUse')}</Line>;
  }

  if (minutesBetween(running.clockIn, now) > LOCATION_RESULT_VISIBLE_MIN) return null;
  if (running.distanceM !== null) {
    const values = { distance: format.distance(running.distanceM), site: running.siteName };
    return running.flags.includes('off_site') ? (
      <Line icon={MapPin} tone="warning">
        {t('offSite', values)}
      </Line>
    ) : (
      <Line icon={LocateFixed} tone="success">
        {t('onSite', values)}
      </Line>
    );
  }
  if (isLocating)
    return (
      <Line icon={LocateFixed} tone="muted">
        {t('locating')}
      </Line>
    );
  return (
    running.flags.includes('no_location') && (
      <Line icon={MapPinOff} tone="warning">
        {t('noLocation')}
      </Line>
    )
  );
}
