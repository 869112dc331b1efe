import {
  markReadInput,
  type Alert,
  type ListedNotification,
  type NotificationPage,
} from '@ripieno/contract/accounts/notification-schemas';
import type { PushPayload } from '@ripieno/contract/notifications';
import { route } from '../route.ts';
import { table, type World } from '../world.ts';
import { push } from './accounts.ts';

const notifications = table<{ userId: string; listed: ListedNotification }>();

export const notificationsOf = (world: World, userId: string) =>
  notifications(world)
    .filter(row => row.userId === userId)
    .map(row => row.listed);

/** Reaches the user's list, their sockets and the local push gateway. */
export function notify(world: World, userId: string, payload: PushPayload): void {
  const serial = notifications(world).length + 1;
  const createdAt = new Date(world.now()).toISOString();
  notifications(world).unshift({
    userId,
    listed: { ...payload, serial, createdAt, isRead: false },
  });
  world.sockets.send(userId, { type: 'notification.new', userId, notificationId: payload.id });
  push(world, userId, payload);
}

export const notificationRoutes = [
  route('GET /me/notifications', null, ({ world, user }): NotificationPage => ({
    notifications: notificationsOf(world, user.id),
    next: null,
  })),

  route('GET /me/notifications/:id/alert', null, ({ world, user, params }): Alert => ({
    alert: notificationsOf(world, user.id).find(({ id }) => id === params.id) ?? null,
  })),

  route('POST /me/notifications/read', markReadInput, ({ world, user, body }) => {
    for (const listed of notificationsOf(world, user.id))
      listed.isRead ||= 'ids' in body ? body.ids.includes(listed.id) : listed.serial <= body.upTo;
  }),
];
