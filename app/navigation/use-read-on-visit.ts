import type { NavigationState } from '@react-navigation/native';
import { remember } from '@ripieno/contract/remember';
import { useQueryClient } from '@tanstack/react-query';
import { getCachedUnreadNotifications, useMarkNotificationsRead } from '../model/notifications.ts';
import { focusedTarget, pathOf, targetOf, type Target } from './links.ts';

const addressOf = (target?: Target): string | undefined => target && pathOf(target);

const normalizedPathCache = new Map<string, string | undefined>();

/** Cached, because `targetOf` matches against every route and this runs on each navigation. */
const normalizePath = (path: string): string | undefined =>
  remember(normalizedPathCache, path, () => addressOf(targetOf(path)));

/** Opening a screen by any way marks the notifications that lead to it as read. */
export function useReadOnVisit(): (state?: NavigationState) => void {
  const client = useQueryClient();
  const markRead = useMarkNotificationsRead();
  return state => {
    const unread = getCachedUnreadNotifications(client);
    if (!state || unread.length === 0) return;
    const here = addressOf(focusedTarget(state));
    const ids = unread.filter(({ path }) => normalizePath(path) === here).map(({ id }) => id);
    if (ids.length > 0) markRead({ ids });
  };
}
