import type { Notifications, Reminder } from '../notifications';

/** Timers stop while a computer sleeps, so a long one would ring late. */
const LONGEST_WAIT_MS = 30_000;
const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' } as const;

// Both are missing on plain HTTP, and an iPhone has notifications only for an installed app.
const workers = 'serviceWorker' in navigator ? navigator.serviceWorker : undefined;
const permission = (): NotificationPermission =>
  'Notification' in window ? Notification.permission : 'denied';

const openers = new Set<(path: string) => void>();
const shownByPage = new Set<Notification>();
let waiting: Reminder[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

const open = (path: string): void => openers.forEach((opener) => opener(path));

workers?.addEventListener('message', ({ data }: MessageEvent<{ reminderPath?: string }>) => {
  if (data.reminderPath) open(data.reminderPath);
});

async function show({ id, title, body, path }: Reminder): Promise<void> {
  if (permission() !== 'granted') return;
  // The tag makes one notification of those that several tabs show.
  const options = { body, tag: id, icon: '/icons/icon-192.png', data: path };
  // Android's browsers show notifications through a service worker only.
  const registration = await workers?.getRegistration();
  if (registration?.active) return registration.showNotification(title, options);

  const notification = new Notification(title, options);
  shownByPage.add(notification);
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    open(path);
  });
}

function ringWhatIsDue(): void {
  clearTimeout(timer);
  const now = Date.now();
  const due = waiting.filter(({ at, until }) => Date.parse(at) <= now && now < Date.parse(until));
  for (const reminder of due) show(reminder).catch(console.warn);
  waiting = waiting.filter(({ at }) => Date.parse(at) > now);
  const waits = waiting.map(({ at }) => Date.parse(at) - now);
  if (waits.length > 0) timer = setTimeout(ringWhatIsDue, Math.min(LONGEST_WAIT_MS, ...waits));
}

/** A page cannot schedule ahead, so these ring only while the app is open in some tab. */
export const notifications: Notifications = {
  permission: () => Promise.resolve(PERMISSIONS[permission()]),
  askPermission: () => Notification.requestPermission(),
  async replace(reminders) {
    const notYetRung = new Set(waiting.map(({ id }) => id));
    waiting = reminders.filter(({ id, at }) => notYetRung.has(id) || Date.parse(at) > Date.now());
    ringWhatIsDue();

    const shownByWorker = (await (await workers?.getRegistration())?.getNotifications?.()) ?? [];
    for (const shown of [...shownByPage, ...shownByWorker]) {
      if (reminders.some(({ id }) => id === shown.tag)) continue;
      shown.close();
      shownByPage.delete(shown);
    }
  },
  onOpen(opener) {
    openers.add(opener);
    return () => openers.delete(opener);
  },
};
