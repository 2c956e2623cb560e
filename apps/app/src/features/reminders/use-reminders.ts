import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Reminder } from '../../platform/notifications';
import { usePlatform } from '../../platform/platform';
import { useClockOutReminders } from '../clock/use-clock-out-reminders';
import { useTaskReminders } from '../tasks/use-task-reminders';
import { usePermission } from './use-permission';

/** Gathers every feature's reminders, and keeps the device's notifications in step with them. */
export function useReminders(): Reminder[] {
  const { notifications } = usePlatform();
  const reminders = [useClockOutReminders(), useTaskReminders()].flat();
  const content = JSON.stringify(reminders);
  const permission = usePermission().data;

  const schedule = useEffectEvent(() => notifications.replace(reminders).catch(console.warn));
  useEffect(() => void schedule(), [content, permission]);

  // By the time the permission is known the navigator has mounted, and can follow a first tap.
  const isReady = permission !== undefined;
  const open = useEffectEvent(useLinkTo());
  useEffect(
    () => (isReady ? notifications.onOpen((path) => open(path)) : undefined),
    [notifications, isReady],
  );
  return reminders;
}
