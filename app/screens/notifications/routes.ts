import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationRoutes = {
  Notifications: { path: 'notifications', load: () => import('./NotificationsScreen.tsx') },
  NotificationSettings: {
    path: 'notification-settings',
    load: () => import('./NotificationSettingsScreen.tsx'),
  },
} satisfies RouteTable;
