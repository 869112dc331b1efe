import {
  alertSchema,
  notificationPageSchema,
} from '@ripieno/contract/accounts/notification-schemas';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { foundBand } from './support/scenes.ts';
import { onBothServers } from './support/servers.ts';

onBothServers(server => {
  test('someone who was told nothing has an empty list, and no alert for an unknown id', async () => {
    const { api } = (await foundBand(server)).admin;
    await api.tell('POST /me/notifications/read', { upTo: 1 });
    expect(await api.ask(notificationPageSchema, 'GET /me/notifications')).toEqual({
      notifications: [],
      next: null,
    });
    expect(await api.ask(alertSchema, `GET /me/notifications/${randomUUID()}/alert`)).toEqual({
      alert: null,
    });
  });
});
