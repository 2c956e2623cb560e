// Part of the service worker: a tap on a reminder opens its screen, in an open tab if there is one.
self.addEventListener('notificationclick', (event) => {
  const path = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([tab]) => {
      tab?.postMessage({ reminderPath: path });
      return tab ? tab.focus() : self.clients.openWindow(path);
    }),
  );
});
