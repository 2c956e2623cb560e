import * as system from 'expo-notifications';
import type { NotificationPermission, Notifications, Reminder } from '../notifications';

/** iOS keeps no more than this. */
const MAX_PENDING = 64;
const CHANNEL = 'reminders';

// While the app is open its own banner shows the reminder.
system.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function permission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await system.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android asks for permission only once the app has a channel. */
const ensureChannel = (): Promise<unknown> =>
  system.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders · Rappels',
    importance: system.AndroidImportance.HIGH,
  });

async function replace(reminders: Reminder[]): Promise<void> {
  const wanted = new Set(reminders.map(({ id }) => id));
  const pending = await system.getAllScheduledNotificationsAsync();
  for (const { identifier } of pending) {
    if (!wanted.has(identifier)) await system.cancelScheduledNotificationAsync(identifier);
  }
  for (const { request } of await system.getPresentedNotificationsAsync()) {
    if (!wanted.has(request.identifier)) await system.dismissNotificationAsync(request.identifier);
  }
  if ((await permission()) !== 'granted') return;

  await ensureChannel();
  const soonest = reminders
    .filter(({ at }) => Date.parse(at) > Date.now())
    .sort((a, b) => a.at.localeCompare(b.at))
    .slice(0, MAX_PENDING);
  for (const { id, at, title, body, path } of soonest) {
    const known = pending.find(({ identifier }) => identifier === id)?.content;
    if (known?.title === title && known.body === body) continue;
    await system.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: {
        type: system.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL,
      },
    });
  }
}

let latestReplacement = Promise.resolve();

export const notifications: Notifications = {
  permission,
  askPermission: () => ensureChannel().then(() => system.requestPermissionsAsync()),
  replace(reminders) {
    // One at a time, or a slow earlier list could bring back what a sign-out has cleared.
    const run = (): Promise<void> => replace(reminders);
    return (latestReplacement = latestReplacement.then(run, run));
  },
  onOpen(open) {
    function follow(response: system.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      system.clearLastNotificationResponse();
      open(path);
    }
    follow(system.getLastNotificationResponse());
    const taps = system.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  },
};
