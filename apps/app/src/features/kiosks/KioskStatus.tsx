import type { Kiosk } from '@timesheet/core/api/kiosks';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import { useKiosksText } from './admin-text';

export function KioskStatus({ kiosk }: { kiosk: Kiosk }): ReactNode {
  const t = useKiosksText();
  if (kiosk.revokedAt) return <Chip label={t('revoked')} />;
  return kiosk.lastSeenAt ? (
    <Chip tone="success" label={t('paired')} />
  ) : (
    <Chip tone="warning" label={t('unpaired')} />
  );
}
