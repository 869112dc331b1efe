/** Sent by a tab to a waiting service worker to activate it. */
export const ACTIVATE_MESSAGE = 'activate';

/** A notification's `data`. The service worker posts it to a tab when the user taps it. */
export interface NotificationData {
  /** A screen's path below `/app`. */
  path: string;
}
