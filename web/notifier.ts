import { APP_BASE } from '@ripieno/contract/screen-paths';
import type { Notifier } from '../app/services/device.ts';
import type { NotificationData } from './service-worker/messages.ts';

const openHandlers = new Set<(path: string) => void>();
/** Displayed without a service worker, so no registration lists them. */
const pageNotifications = new Set<Notification>();
const isSupported = 'Notification' in window;
/** Undefined outside a secure context. */
const serviceWorkers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

function emitOpen({ path }: NotificationData): void {
  openHandlers.forEach(handler => handler(path));
}

serviceWorkers?.addEventListener('message', event => emitOpen(event.data as NotificationData));

export const browserNotifier: Notifier = {
  async permission() {
    if (!isSupported) return 'unsupported';
    return Notification.permission === 'default' ? 'undecided' : Notification.permission;
  },

  async requestPermission() {
    await Notification.requestPermission();
  },

  async show({ id, title, body, path }) {
    if (!isSupported || Notification.permission !== 'granted') return;
    const data: NotificationData = { path };
    // The tag prevents a duplicate from each open tab.
    const options = {
      body,
      data,
      tag: id,
      icon: `${APP_BASE}/icons/icon-192.png`,
      badge: `${APP_BASE}/icons/badge-96.png`,
    };
    // Mobile browsers show notifications only through a service worker.
    const registration = await serviceWorkers?.getRegistration();
    if (registration?.active) return registration.showNotification(title, options);

    // The development build has no service worker, and a first visit has none yet.
    const notification = new Notification(title, options);
    pageNotifications.add(notification);
    notification.onclose = () => pageNotifications.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      emitOpen(data);
    };
  },

  async dismissAll() {
    if (!isSupported) return;
    const registration = await serviceWorkers?.getRegistration();
    const workerNotifications = (await registration?.getNotifications()) ?? [];
    for (const notification of [...pageNotifications, ...workerNotifications]) notification.close();
  },

  onOpen(handler) {
    openHandlers.add(handler);
    return () => void openHandlers.delete(handler);
  },
};
