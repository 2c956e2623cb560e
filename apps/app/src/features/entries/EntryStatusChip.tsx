import type { EntryStatus } from '@timesheet/core/entries/assess';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import type { IconType } from '../../ui/Icon';
import type { Tone } from '../../ui/theme';
import { useEntriesText } from './text';

export const STATUS_LOOKS: Record<EntryStatus, { tone: Tone; icon: IconType }> = {
  open: { tone: 'success', icon: Clock },
  submitted: { tone: 'neutral', icon: Hourglass },
  validated: { tone: 'success', icon: Check },
  rejected: { tone: 'danger', icon: X },
};

export function EntryStatusChip({ status }: { status: EntryStatus }): ReactNode {
  return <Chip label={useEntriesText()(status)} {...STATUS_LOOKS[status]} />;
}
