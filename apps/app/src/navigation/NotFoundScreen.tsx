import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { useReplace } from './hooks';
import { useNavigationText } from './text';

export function NotFoundScreen(): ReactNode {
  const t = useNavigationText();
  const replace = useReplace();
  return (
    <Screen title={t('notFound')}>
      <EmptyState
        icon={Compass}
        title={t('notFoundTitle')}
        message={t('notFoundMessage')}
        action={<Button variant="primary" label={t('goHome')} onPress={() => replace('home')} />}
      />
    </Screen>
  );
}
