import { expect } from 'vitest';
import { publish } from '../../server/src/platform/realtime/realtime.ts';
import { ok, type Client } from './client.ts';
import type { TestServer } from './test-server.ts';

export const VENUE_POLL = { kind: 'venue', options: ['Church', 'Town hall'] };

/** A band with a horn player and a flautist, whose admin can `send` to all or `toHorns`. */
export async function bandWithMessages(server: TestServer, fields = {}) {
  const band = await server.band(fields);
  const message = (details = {}) => ({
    ensembleId: band.id,
    targetKind: 'all',
    body: 'Bring a pencil',
    ...details,
  });
  const horns = { targetKind: 'sections', targetIds: [band.sectionIdOf('Horn 1')] };
  const send = (details = {}) => ok(band.admin.post('/messages', message(details)));
  return {
    ...band,
    horn: await band.join({ role: 'Horn 1', name: 'Hana Horn' }),
    flute: await band.join({ role: 'Flute 1', name: 'Femi Flute' }),
    horns,
    message,
    send,
    toHorns: (details = {}) => send({ ...horns, ...details }),
  };
}

export const inbox = async (person: Client, query = {}) =>
  (await ok(person.get(`/messages?${new URLSearchParams(query)}`))).messages;

export const bodies = rows => rows.map(row => row.body);

export const unread = async (person: Client) => (await ok(person.get('/home'))).unreadMessages;

export const comment = (person: Client, message, body = 'Noted') =>
  ok(person.post(`/messages/${message.id}/comments`, { body }));

/** Opens the conversation of two co-members. `say(person, body)` writes in it. */
export async function converse(from: Client, to: Client) {
  const { id } = await ok(from.post('/conversations', { to: 'member', id: to.id }));
  const path = `/conversations/${id}`;
  return {
    id,
    path,
    say: (person: Client, body = 'Hello') => ok(person.post(`${path}/messages`, { body })),
  };
}

export const block = (server: TestServer, blocker: Client, blocked: Client) =>
  server.db.run('INSERT INTO blocks VALUES ($1, $2, $3)', [blocker.id, blocked.id, server.now]);

/** An open socket. `heard()` gives the types of all events that the server has written to it so far. */
export async function openSocket(server: TestServer, person: Client) {
  const socket = await person.listen();
  async function heard() {
    const marker = {
      type: 'standing.changed' as const,
      userId: person.id,
      ensembleId: crypto.randomUUID(),
    };
    await publish(server.db, marker);
    await expect.poll(() => socket.events, { timeout: 10_000 }).toContainEqual(marker);
    return socket.events.map(event => event.type).filter(type => type !== marker.type);
  }
  return { ...socket, heard };
}
