import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useErrorText } from '../i18n/error-text';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Stack } from './Layout';
import { useTheme } from './theme';
import { useKitText } from './words';

export function Loading(): ReactNode {
  return (
    <Stack justify="center" padding="xxxl" style={{ flexGrow: 1 }}>
      <ActivityIndicator aria-label={useKitText()('loading')} color={useTheme().color.text.muted} />
    </Stack>
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  /** Shown in place of an empty list. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data, however old, and otherwise says why there is none. */
export function QueryState<Data>({ query, empty, children }: QueryStateProps<Data>): ReactNode {
  const t = useKitText();
  const errorText = useErrorText();
  const { data, error, isPaused } = query;
  if (data !== undefined) {
    return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
  }
  if (isPaused)
    return <EmptyState icon={WifiOff} title={t('offlineTitle')} message={t('offlineMessage')} />;
  if (!error) return <Loading />;
  const retry = <Button label={t('retry')} onPress={() => void query.refetch()} />;
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('failedTitle')}
      message={errorText(error)}
      action={retry}
    />
  );
}
