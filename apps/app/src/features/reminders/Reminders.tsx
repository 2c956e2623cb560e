import { useLinkTo, useNavigationState } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Reminder } from '../../platform/notifications';
import { Button, IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { useNow } from '../clock/use-now';
import { useRemindersText } from './text';
import { useDismissed } from './use-dismissed';
import { useReminders } from './use-reminders';

const POLL_INTERVAL_MS = 5000;

function ReminderBar({ reminder, onDone }: { reminder: Reminder; onDone: () => void }): ReactNode {
  const t = useRemindersText();
  const styles = useStyles();
  const linkTo = useLinkTo();
  function open(): void {
    onDone();
    linkTo(reminder.path);
  }
  return (
    <Row role="alert" style={[styles.bar, { marginTop: useSafeAreaInsets().top }]}>
      <Icon icon={Bell} tone="brand" />
      <Row grow wrap style={styles.words}>
        <Text variant="label" weight="600" tone="brand">
          {reminder.title}
        </Text>
        <Text variant="label" weight="400" numberOfLines={1}>
          {reminder.body}
        </Text>
      </Row>
      <Button size="small" label={t('open')} onPress={open} />
      <IconButton size="small" variant="ghost" icon={X} label={t('dismiss')} onPress={onDone} />
    </Row>
  );
}

/** Shows a due reminder above the app, whether or not notifications are allowed. */
export function Reminders({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const now = useNow(POLL_INTERVAL_MS);
  const dismissed = useDismissed('dismissed reminders');
  const isHomeOpen = useNavigationState(({ routes, index }) => routes[index]?.name === 'home');
  const due = useReminders()
    // Home has its own banner for a reminder that links to it.
    .filter(({ path }) => !isHomeOpen || path !== '/app')
    .find(({ id, at, until }) => at <= now && now < until && !dismissed.has(id));
  const insets = useSafeAreaInsets();
  const underBar = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <View style={styles.app}>
      {due && <ReminderBar reminder={due} onDone={() => dismissed.add(due.id)} />}
      <SafeAreaInsetsContext value={due ? underBar : insets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = makeStyles(({ color, space }) => ({
  app: { flex: 1, backgroundColor: color.surface.canvas },
  bar: {
    padding: space.sm,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderColor: color.brand.border,
    backgroundColor: color.brand.soft,
  },
  words: { rowGap: 0 },
}));
