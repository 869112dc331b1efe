import type { Notifier } from '../app/services/device.ts';

const openHandlers = new Set<(path: string) => void>();
const supported = 'Notification' in window;

export const browserNotifier: Notifier = {
  requestPermission: async () =>
    supported && (await Notification.requestPermission()) === 'granted',

  async show({ title, body, path }) {
    if (!supported || Notification.permission !== 'granted') return;
    // The tag keeps several open tabs from each showing their own copy.
    const notification = new Notification(title, { body, tag: path });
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
