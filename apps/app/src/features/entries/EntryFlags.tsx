import type { Entry } from '@timesheet/core/api/entries';
import type { EntryFlag } from '@timesheet/core/entries/flags';
import { minutesBetween } from '@timesheet/core/time/instants';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Chip } from '../../ui/Chip';
import type { IconType } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { LabourWarnings } from '../labour/LabourWarnings';
import { useFlagText } from './flag-text';

const ICONS: Partial<Record<EntryFlag, IconType>> = {
  off_site: MapPin,
  no_location: MapPinOff,
  late: Clock,
  over_plan: Clock,
  too_long: Clock,
  open_break: Coffee,
  partial_break: Coffee,
  manual: Pencil,
  edited: Pencil,
};

type Flagged = Pick<Entry, 'flags' | 'distanceM' | 'clockIn' | 'plan' | 'warnings'>;

export function FlagChip({ flag, entry }: { flag: EntryFlag; entry: Flagged }): ReactNode {
  const t = useFlagText();
  const format = useFormat();
  const { distanceM, plan, clockIn } = entry;
  const words = [
    t(flag),
    flag === 'off_site' && format.distance(distanceM),
    flag === 'late' && plan && format.minutes(Math.floor(minutesBetween(plan.start, clockIn))),
  ];
  return (
    <Chip
      label={words.filter(Boolean).join(' ')}
      icon={ICONS[flag] ?? TriangleAlert}
      tone={flag === 'edited' || flag === 'manual' ? 'neutral' : 'warning'}
    />
  );
}

export function EntryFlags({ entry }: { entry: Flagged }): ReactNode {
  if (entry.flags.length === 0 && !entry.warnings?.length) return null;
  return (
    <Row wrap gap="xs" style={{ flexShrink: 1 }}>
      {entry.flags.map((flag) => (
        <FlagChip key={flag} flag={flag} entry={entry} />
      ))}
      <LabourWarnings compact warnings={entry.warnings} />
    </Row>
  );
}
