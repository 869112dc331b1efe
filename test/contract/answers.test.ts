import { sessionSchema } from '@ripieno/contract/accounts/schemas';
import { attendanceSchema, rsvpSchema } from '@ripieno/contract/schedule/answers';
import { eventListSchema } from '@ripieno/contract/schedule/events';
import { expect, test } from 'vitest';
import { Client } from './support/client.ts';
import { foundBand } from './support/scenes.ts';
import { onBothServers } from './support/servers.ts';

onBothServers(server => {
  async function bandWithRehearsal() {
    const band = await foundBand(server);
    const [event] = await band.plan();
    return { ...band, event, answering: `POST /events/${event.id}/rsvp` };
  }

  test('a changed answer keeps its note and shows to organizers only', async () => {
    const { admin, player, event, answering } = await bandWithRehearsal();
    await player.api.ask(rsvpSchema, answering, { answer: 'yes', note: 'By train' });
    const rsvp = await player.api.ask(rsvpSchema, answering, { answer: 'late' });
    expect(rsvp).toMatchObject({ answer: 'late', note: 'By train', via: 'app' });

    const request = `GET /events/${event.id}/attendance`;
    const { counts } = await admin.api.ask(attendanceSchema, request);
    expect(counts).toEqual({ yes: 0, late: 1, no: 0, pending: 1 });
    expect(await player.api.refusalCode(request)).toBe('organizers_only');
  });

  test('an answer that waited offline does not replace a newer one', async () => {
    const { player, answering } = await bandWithRehearsal();
    await player.api.ask(rsvpSchema, answering, { answer: 'no' });
    const queued = { answer: 'yes', answeredAt: '2027-02-24T08:00:00Z' };
    expect((await player.api.ask(rsvpSchema, answering, queued)).answer).toBe('no');
  });

  test('a cancelled event takes no answer', async () => {
    const { admin, player, event, answering } = await bandWithRehearsal();
    await admin.api.ask(eventListSchema, `POST /events/${event.id}/cancel`, { reason: 'Snow' });
    expect(await player.api.refusalCode(answering, { answer: 'yes' })).toBe('event_cancelled');
  });

  test('an event that has started takes no answer', async () => {
    const { player, answering } = await bandWithRehearsal();
    server.setTime('2027-03-02T19:31:00+01:00');
    const { refreshToken } = player;
    const { accessToken } = await player.api.ask(sessionSchema, 'POST /auth/refresh', {
      refreshToken,
    });
    const api = new Client(server.url, accessToken);
    expect(await api.refusalCode(answering, { answer: 'yes' })).toBe('event_started');
  });
});
