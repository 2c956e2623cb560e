/** Stands for expo-notifications: what the system keeps pending, shows, and reports of taps. */
export const centre = {
  status: 'undetermined',
  /** What the person answers when asked. */
  answer: 'granted',
  pending: new Map(),
  shown: new Map(),
  lastTap: null as object | null,
  tapListeners: new Set<(response: object) => void>(),

  reset(answer: string) {
    Object.assign(centre, { status: 'undetermined', answer, pending: new Map(), shown: new Map() });
  },
  /** Shows what is due by then, as the system does with the app closed. */
  reach(instant: string) {
    for (const [id, request] of centre.pending) {
      if (request.trigger.date > new Date(instant)) continue;
      centre.pending.delete(id);
      centre.shown.set(id, request);
    }
    return [...centre.shown.values()];
  },
  tap(request: object) {
    const response = (centre.lastTap = { notification: { request } });
    for (const listener of centre.tapListeners) listener(response);
  },
};

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({
    granted: centre.status === 'granted',
    canAskAgain: centre.status !== 'denied',
  }),
  requestPermissionsAsync: async () => void (centre.status = centre.answer),
  scheduleNotificationAsync: async (request) => centre.pending.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => centre.pending.delete(id),
  getAllScheduledNotificationsAsync: async () => [...centre.pending.values()],
  getPresentedNotificationsAsync: async () =>
    [...centre.shown.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (id) => centre.shown.delete(id),
  getLastNotificationResponse: () => centre.lastTap,
  clearLastNotificationResponse: () => void (centre.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    centre.tapListeners.add(listener);
    return { remove: () => centre.tapListeners.delete(listener) };
  },
};
