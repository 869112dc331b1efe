import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import escapeHtml from 'escape-html';
import { getI18n } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import type { Notifier } from '../../app/services/device.ts';
import { LIGHT } from '../../app/theme/palettes.ts';

export const PERMISSION_REQUESTED_KEY = 'notification-permission-asked';
/** notifee makes an Android channel or an iOS notification silent unless it names a sound. */
const SYSTEM_SOUND = 'default';

const handlers = new Set<(path: string) => void>();
/** A tap that starts the app arrives before the navigator listens. */
let waitingPath: string | undefined;
const openedIds = new Set<string | undefined>();

const isAllowed = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** On Android, notifee reads a title and a body as HTML. */
const asPlainText = (text: string): string =>
  Platform.OS === 'android' ? escapeHtml(text).replaceAll('\n', '<br>') : text;

function open({ id, data }: Notification = {}): void {
  const path = data?.path;
  // The tap that starts the app can come as an event, and on Android from every call of
  // `getInitialNotification` too.
  if (typeof path !== 'string' || openedIds.has(id)) return;
  openedIds.add(id);
  if (handlers.size === 0) waitingPath = path;
  handlers.forEach(handler => handler(path));
}

async function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) open(detail.notification);
}

/** Called before React starts, since Android reports a tap while no screen is mounted. */
export function listenForNotificationTaps(): void {
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
}

export const notifier: Notifier = {
  async permission() {
    if (isAllowed(await notifee.getNotificationSettings())) return 'granted';
    // Android reports a refusal even before it has asked.
    return (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undecided';
  },

  async requestPermission() {
    await notifee.requestPermission();
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'yes');
  },

  openSettings: () => void Linking.openSettings().catch(console.warn),

  async show({ id, category, title, body, path }) {
    if (!isAllowed(await notifee.getNotificationSettings())) return;
    const channelId = await notifee.createChannel({
      id: category,
      name: getI18n().t(`notificationCategories.${category}`),
      importance: AndroidImportance.HIGH,
      sound: SYSTEM_SOUND,
    });
    await notifee.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: { path },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: LIGHT.accent,
        pressAction: { id: 'default' },
      },
      ios: { sound: SYSTEM_SOUND },
    });
  },

  dismissAll: () => notifee.cancelAllNotifications(),

  onOpen(handler) {
    handlers.add(handler);
    if (waitingPath) handler(waitingPath);
    waitingPath = undefined;
    notifee.getInitialNotification().then(initial => open(initial?.notification), console.warn);
    return () => handlers.delete(handler);
  },
};
