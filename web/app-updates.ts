import { SECOND } from '@ripieno/contract/durations';
import { APP_BASE, screenPath } from '@ripieno/contract/screen-paths';
import { ACTIVATE_MESSAGE } from './service-worker/messages.ts';
import { hasUnsavedWork } from './unsaved-work.ts';

// Activating a new service worker deletes the old release's files, so every tab has to reload.
// Each tab that is in use holds this lock in shared mode, and activation needs it exclusively.
const IN_USE_LOCK = 'ripieno-tab-in-use';

/** The browser delays activation while the old worker is busy, for minutes at worst. */
const ACTIVATION_TIMEOUT = 2 * SECOND;

/** Service workers and locks need a secure context. */
const isSupported = 'serviceWorker' in navigator && 'locks' in navigator;

/** Other screens hold state that a reload would lose, such as a part's page or an open file picker. */
function isTabIdle(): boolean {
  return document.hidden && location.pathname === APP_BASE + screenPath.home() && !hasUnsavedWork();
}

/** The returned function resolves once the lock is released. */
function acquireInUseLock(): () => Promise<void> {
  let signalRelease = (): void => {};
  const releaseSignal = new Promise<void>(resolve => (signalRelease = resolve));
  const request = navigator.locks.request(IN_USE_LOCK, { mode: 'shared' }, () => releaseSignal);
  return async () => {
    signalRelease();
    await request;
  };
}

/** Resolves to true if an update was waiting and no tab was in use. */
async function activateWaitingUpdate(): Promise<boolean> {
  const worker = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!worker) return false;
  return navigator.locks.request(IN_USE_LOCK, { ifAvailable: true }, lock => {
    if (lock) worker.postMessage(ACTIVATE_MESSAGE);
    return lock !== null;
  });
}

async function checkForUpdate(): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  // It rejects while offline. The next visibility change checks again.
  await registration?.update().catch(() => undefined);
}

export function registerServiceWorker(): void {
  if (isSupported)
    navigator.serviceWorker.register(`${APP_BASE}/service-worker.js`).catch(console.warn);
}

/** Resolves to true if a downloaded release took control within ACTIVATION_TIMEOUT. */
export async function activateUpdateAtLoad(): Promise<boolean> {
  if (!isSupported || !navigator.serviceWorker.controller) return false;
  const timeout = new Promise<boolean>(resolve => setTimeout(resolve, ACTIVATION_TIMEOUT, false));
  const controllerChange = new Promise<boolean>(resolve => {
    navigator.serviceWorker.addEventListener('controllerchange', () => resolve(true));
  });
  const activation = activateWaitingUpdate().then(isRequested => isRequested && controllerChange);
  return Promise.race([activation, timeout]);
}

/** Activates a downloaded release once all tabs are idle, and reloads this tab only while it is idle. */
export function watchForUpdates(): void {
  if (!isSupported) return;
  let hasController = navigator.serviceWorker.controller !== null;
  let isOutdated = false;
  let releaseLock = isTabIdle() ? undefined : acquireInUseLock();

  function handleControllerChange(): void {
    // The first worker to take control has the release that this tab already runs.
    isOutdated = hasController;
    hasController = true;
    if (isOutdated && isTabIdle()) location.reload();
  }

  async function handleVisibilityChange(): Promise<void> {
    if (!isTabIdle()) {
      releaseLock ??= acquireInUseLock();
      await checkForUpdate();
    } else if (isOutdated) {
      location.reload();
    } else {
      const release = releaseLock?.();
      releaseLock = undefined;
      await release;
      await activateWaitingUpdate();
    }
  }

  navigator.serviceWorker.addEventListener('controllerchange', handleControllerChange);
  document.addEventListener(
    'visibilitychange',
    () => void handleVisibilityChange().catch(console.warn),
  );
}
