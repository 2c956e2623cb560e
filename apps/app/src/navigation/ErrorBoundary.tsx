import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useNavigationText } from './text';

function Crashed(): ReactNode {
  const t = useNavigationText();
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('crashTitle')}
      message={t('crashMessage')}
      action={
        <Button variant="primary" label={t('reload')} onPress={() => void reloadAppAsync()} />
      }
    />
  );
}

/** A screen that fails, or whose code cannot be fetched, leaves the menu and the outbox running. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? <Crashed /> : this.props.children;
  }
}
