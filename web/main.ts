import { registerServiceWorker, watchForUpdates } from './app-updates.ts';
import { start } from './start.tsx';

watchForUpdates().catch(console.warn);
start({ cacheAppFiles: registerServiceWorker });
