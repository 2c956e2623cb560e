import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { SyncState } from '../../sync/record';
import { Chip } from '../../ui/Chip';
import { useSyncText } from './text';

// A refusal is amber: red is for a validator's rejection.
export const SYNC_LOOKS = {
  pending: { tone: 'neutral', icon: CloudUpload },
  sent: { tone: 'success', icon: Check },
  refused: { tone: 'warning', icon: TriangleAlert },
} as const;

export function SyncChip({ state, short }: { state: SyncState; short?: boolean }): ReactNode {
  const t = useSyncText();
  return (
    <Chip {...SYNC_LOOKS[state]} label={t(short && state === 'pending' ? 'pendingShort' : state)} />
  );
}
