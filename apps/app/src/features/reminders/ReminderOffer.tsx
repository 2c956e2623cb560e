import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { toast, toastError } from '../../ui/toast';
import { useClockOutReminders } from '../clock/use-clock-out-reminders';
import { useTaskReminders } from '../tasks/use-task-reminders';
import { useRemindersText } from './text';
import { useDismissed } from './use-dismissed';
import { usePermission } from './use-permission';

/** Asks for notifications only of someone who has something to be reminded of. */
export function ReminderOffer({ dismissible = false }: { dismissible?: boolean }): ReactNode {
  const t = useRemindersText();
  const { notifications } = usePlatform();
  const permission = usePermission();
  const dismissed = useDismissed('dismissed offers');
  const isUseful = [...useClockOutReminders(), ...useTaskReminders()].some(
    ({ until }) => Date.parse(until) > Date.now(),
  );
  const isDeclined = dismissible && dismissed.has('reminders');
  if (!isUseful || isDeclined || permission.data !== 'undetermined') return null;

  async function ask(): Promise<void> {
    await notifications.askPermission();
    dismissed.add('reminders');
    toast(t((await permission.refetch()).data === 'granted' ? 'granted' : 'refused'));
  }
  return (
    <Banner
      icon={Bell}
      message={t('offer')}
      action={
        <Row wrap>
          <Button label={t('accept')} onPress={() => void ask().catch(toastError)} />
          {dismissible && (
            <Button
              variant="ghost"
              label={t('decline')}
              onPress={() => dismissed.add('reminders')}
            />
          )}
        </Row>
      }
    />
  );
}
