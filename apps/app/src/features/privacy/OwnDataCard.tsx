import { privacyRoutes } from '@timesheet/core/api/privacy';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useDownload } from '../../api/use-download';
import { Button } from '../../ui/Button';
import { toastError } from '../../ui/toast';
import { ActionCard } from './ActionCard';
import { usePrivacyText } from './text';

export function OwnDataCard(): ReactNode {
  const t = usePrivacyText();
  const { download, isPending } = useDownload({ onError: toastError });
  return (
    <ActionCard title={t('own')} hint={t('ownHint')}>
      <Button
        icon={Download}
        label={t('ownAction')}
        loading={isPending}
        onPress={() => download(privacyRoutes.ownArchive)}
      />
    </ActionCard>
  );
}
