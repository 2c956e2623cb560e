import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useGo } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ActionCard } from './ActionCard';
import { ArchiveButton } from './ArchiveButton';
import { CloseCompanyDialog } from './CloseCompanyDialog';
import { usePrivacyText } from './text';

export function CompanyDataScreen(): ReactNode {
  const t = usePrivacyText();
  const go = useGo();
  const [isClosing, setClosing] = useState(false);
  return (
    <Screen narrow title={t('title')}>
      <ActionCard title={t('archive')} hint={t('archiveHint')}>
        <ArchiveButton />
      </ActionCard>
      <ActionCard title={t('import')} hint={t('importHint')}>
        <Button icon={Upload} label={t('importAction')} onPress={() => go('import')} />
      </ActionCard>
      <ActionCard title={t('leavers')} hint={t('leaversHint')}>
        <Button label={t('leaversAction')} onPress={() => go('people')} />
      </ActionCard>
      <ActionCard title={t('close')} hint={t('closeHint')}>
        <Button variant="dangerOutline" label={t('close')} onPress={() => setClosing(true)} />
      </ActionCard>
      {isClosing && <CloseCompanyDialog onClose={() => setClosing(false)} />}
    </Screen>
  );
}
