export const NOTIFICATION_CATEGORIES = [
  'messages',
  'invitations',
  'requests',
  'attendance',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export interface PushPayload {
  /** The same by push and by socket, so that a device shows it once. */
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  /** The screen that a tap opens, from screen-paths.ts. */
  path: string;
}
