import * as z from 'zod';
import { NOTIFICATION_CATEGORIES } from '../notifications.ts';
import { id, instant } from '../values.ts';

const category = z.enum(NOTIFICATION_CATEGORIES);

const notificationSchema = z.object({
  id,
  /** Rises with each notification. */
  serial: z.int(),
  category,
  title: z.string(),
  body: z.string(),
  path: z.string(),
  isRead: z.boolean(),
  createdAt: instant,
});
export type ListedNotification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = z.object({
  /** Newest first. */
  notifications: z.array(notificationSchema),
  /** The `before` of the next page. */
  next: z.int().nullable(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const alertSchema = z.object({
  /** Null if it no longer holds, or if push is switched off for its category. */
  alert: notificationSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

/** All up to a serial, or just these. */
export const markReadInput = z.union([
  z.object({ upTo: z.int().min(0) }),
  z.object({ ids: z.array(id).max(100) }),
]);
export type MarkReadInput = z.infer<typeof markReadInput>;

const prefSchema = z.object({ category, push: z.boolean(), email: z.boolean() });
export type NotificationPref = z.infer<typeof prefSchema>;

export const notificationSettingsSchema = z.object({ prefs: z.array(prefSchema) });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const prefChange = prefSchema.partial({ push: true, email: true });
export type PrefChange = z.infer<typeof prefChange>;
