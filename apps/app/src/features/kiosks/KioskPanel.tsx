import { kioskRoutes, type Kiosk, type PairingCode } from '@timesheet/core/api/kiosks';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { DetailPanel } from '../../ui/DetailPanel';
import { Fact } from '../../ui/ListRow';
import { toastError } from '../../ui/toast';
import { useKiosksText } from './admin-text';
import { KioskStatus } from './KioskStatus';
import { SitePins } from './SitePins';

interface KioskPanelProps {
  kiosk: Kiosk;
  onCode: (issued: PairingCode) => void;
  onClose: () => void;
  children: ReactNode;
}

export function KioskPanel({ kiosk, onCode, onClose, children }: KioskPanelProps): ReactNode {
  const t = useKiosksText();
  const params = { id: kiosk.id };
  const newCode = useApiMutation(kioskRoutes.newCode, { onSuccess: onCode, onError: toastError });
  const revoke = useApiMutation(kioskRoutes.revoke, { onError: toastError });
  async function askToRevoke(): Promise<void> {
    const question = { title: t('revokeTitle', { name: kiosk.name }), message: t('revokeMessage') };
    if (await confirm({ ...question, confirmLabel: t('revoke'), danger: true }))
      revoke.mutate({ params });
  }
  const footer = !kiosk.revokedAt && (
    <>
      <Button
        variant="dangerOutline"
        label={t('revoke')}
        loading={revoke.isPending}
        onPress={() => void askToRevoke()}
      />
      <Button
        label={t('newCode')}
        loading={newCode.isPending}
        onPress={() => newCode.mutate({ params })}
      />
    </>
  );
  return (
    <DetailPanel title={kiosk.name} onClose={onClose} footer={footer}>
      <Fact label={kiosk.siteName}>
        <KioskStatus kiosk={kiosk} />
      </Fact>
      {!kiosk.revokedAt && <SitePins key={kiosk.siteId} siteId={kiosk.siteId} />}
      {children}
    </DetailPanel>
  );
}
