import type { Alert } from '@ripieno/contract/accounts/notification-schemas';
import type { PushPayload } from '@ripieno/contract/notifications';
import type { Api } from './api.ts';
import type { Notifier } from './device.ts';

export interface Alerts {
  /** For what a push delivers. */
  show(payload: PushPayload): void;
  /** For what the socket delivers, which is an id alone. */
  fetchAndShow(id: string): void;
}

/** Shows each notification once, although both a push and the socket may bring it. */
export function createAlerts(notifier: Notifier, api: Api): Alerts {
  const shown = new Set<string>();

  function show(payload: PushPayload): void {
    if (shown.has(payload.id)) return;
    shown.add(payload.id);
    notifier.show(payload).catch(console.warn);
  }

  async function fetchAndShow(id: string): Promise<void> {
    if (shown.has(id) || (await notifier.permission()) !== 'granted') return;
    const { alert } = await api.get<Alert>(`/me/notifications/${id}/alert`);
    if (alert) show(alert);
  }

  // One that cannot be fetched still waits in the list.
  return { show, fetchAndShow: id => void fetchAndShow(id).catch(() => undefined) };
}
