import { activateUpdateAtLoad, registerServiceWorker, watchForUpdates } from './app-updates.ts';
import { start } from './start.tsx';

/** Renders only after the update attempt, so that its reload cannot interrupt the user. */
async function launchApp(): Promise<void> {
  const isUpdated = await activateUpdateAtLoad().catch(console.warn);
  if (isUpdated) return location.reload();
  watchForUpdates();
  start({ cacheAppFiles: registerServiceWorker });
}

void launchApp();
