import { privacyRoutes } from '@timesheet/core/api/privacy';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useOnline } from '../../api/use-api';
import { useDownload } from '../../api/use-download';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/Button';
import { toastError } from '../../ui/toast';
import { usePrivacyText } from './text';

export function ArchiveButton(): ReactNode {
  const t = usePrivacyText();
  const { saveFrom } = usePlatform().files;
  const isOnline = useOnline();
  const { download, isPending } = useDownload({ onError: toastError });
  const route = privacyRoutes.companyArchive;
  return (
    <Button
      icon={Download}
      label={t('archiveAction')}
      loading={isPending}
      onPress={() => (saveFrom && isOnline ? saveFrom(route.path) : download(route))}
    />
  );
}
