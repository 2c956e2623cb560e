import { unique } from '@timesheet/core/lists';
import { placeOf } from '@timesheet/core/shifts/place';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/format';
import { Chip, Dot } from '../../ui/Chip';
import { Row, Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useConcernText } from '../schedule/concern-text';
import { shiftHue } from '../schedule/shift-look';
import { useBoardText } from './text';
import type { Tile } from './tiles';

export function TileRow({
  tile,
  showsDate,
  onPress,
}: {
  tile: Tile;
  showsDate: boolean;
  onPress?: () => void;
}): ReactElement {
  const t = useBoardText();
  const format = useFormat();
  const theme = useTheme();
  const describe = useConcernText();
  const { shift, person, site, missionTitle, concerns } = tile;
  const times = format.timeRange(shift.start, shift.end, site.timeZone);
  const details = (
    <Stack gap="xs">
      <Text variant="caption" tone="secondary" tabular>
        {[showsDate && format.date(shift.workDate, 'day'), times, format.hours(shift.plannedMin)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Row>
        <Dot shape="square" color={shiftHue(theme, shift).border} />
        <Text variant="caption" tone="muted">
          {placeOf({ missionTitle, siteName: site.name })}
        </Text>
      </Row>
      <Row wrap gap="xs">
        {shift.state !== 'published' && <Chip label={t(shift.state)} />}
        {shift.state === 'published' && person?.unseen && (
          <Chip icon={EyeOff} label={t('notSeen')} />
        )}
        {unique(concerns.map((concern) => describe(concern).label)).map((label) => (
          <Chip key={label} tone="warning" icon={TriangleAlert} label={label} />
        ))}
      </Row>
    </Stack>
  );
  return <ListRow title={person?.name ?? t('openShift')} subtitle={details} onPress={onPress} />;
}
