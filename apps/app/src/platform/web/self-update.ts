const CHECK_EVERY_MS = 60 * 60_000;
/** Longer than a punch waits for its position. */
const HIDDEN_QUIET_MS = 30_000;
const VISIBLE_QUIET_MS = 10 * 60_000;
const LOOK_EVERY_MS = 1000;

/** Returns a test for "reloading now would lose nothing and surprise nobody". */
function watchActivity(): () => boolean {
  let lastUse = -Infinity;
  const editedFields = new Set<Element>();
  for (const type of ['pointerdown', 'keydown', 'click']) {
    window.addEventListener(type, () => (lastUse = performance.now()), true);
  }
  window.addEventListener(
    'input',
    ({ target }) => {
      for (const field of editedFields) if (!field.isConnected) editedFields.delete(field);
      if (target instanceof Element) editedFields.add(target);
    },
    true,
  );

  return () =>
    performance.now() - lastUse > (document.hidden ? HIDDEN_QUIET_MS : VISIBLE_QUIET_MS) &&
    !document.querySelector('[role=dialog], [role=alertdialog]') &&
    ![...editedFields].some((field) => field.isConnected);
}

/** Installs the service worker that starts the app offline, and takes new releases when idle. */
export async function keepInstalledAndUpdated(): Promise<void> {
  const isQuiet = watchActivity();
  const { serviceWorker } = navigator;
  const registration = await serviceWorker.register('/sw.js');
  // The first worker to take over serves this very release. Any later one serves another.
  let ownWorker = serviceWorker.controller;
  serviceWorker.addEventListener(
    'controllerchange',
    () => (ownWorker ??= serviceWorker.controller),
  );

  const checkForRelease = (): void => {
    // Offline this fails, and the next check will do.
    registration.update().catch(() => undefined);
  };
  setInterval(checkForRelease, CHECK_EVERY_MS);
  document.addEventListener('visibilitychange', checkForRelease);

  const looking = setInterval(() => {
    if (!isQuiet()) return;
    registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
    if (serviceWorker.controller === ownWorker) return;
    clearInterval(looking);
    location.reload();
  }, LOOK_EVERY_MS);
}
