import type { Notifier } from '../app/services/device.ts';

const openHandlers = new Set<(path: string) => void>();
const isGranted = (): boolean => 'Notification' in window && Notification.permission === 'granted';

/** Phones' browsers lack the constructor, or have one that throws. Without permission it shows nothing. */
function canConstruct(): boolean {
  try {
    new Notification('');
    return true;
  } catch {
    return false;
  }
}

export const browserNotifier: Notifier = {
  async permission() {
    if (isGranted()) return 'granted';
    if (!canConstruct()) return 'unsupported';
    return Notification.permission === 'denied' ? 'denied' : 'undecided';
  },

  async requestPermission() {
    await Notification.requestPermission();
  },

  async show({ id, title, body, path }) {
    if (!isGranted()) return;
    // The tag keeps several open tabs from each showing their own copy.
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      openHandlers.forEach(handler => handler(path));
    };
  },

  onOpen(handler) {
    openHandlers.add(handler);
    return () => void openHandlers.delete(handler);
  },
};
