import { DAY, MINUTE } from '@ripieno/contract/durations';
import { describe, expect, it } from 'vitest';
import { ok } from '../../../test/server/client.ts';
import { bandWithProject } from '../../../test/server/schedule.ts';
import { linksIn, testServer } from '../../../test/server/test-server.ts';
import { defineNotice } from '../platform/notices/notice.ts';
import { Notices } from '../platform/notices/notices.ts';

const server = testServer();

const note = defineNotice<{ text: string }>({
  name: 'note',
  category: 'messages',
  compose: ({ text }) =>
    text ? { subject: text, heading: text, paragraphs: [text], path: '/home' } : null,
});
const tell = (userIds: string[], text: string, options?) =>
  server.app.get(Notices).send(server.db, note, userIds, { text }, options);
const unread = async person => (await ok(person.get('/home'))).unreadNotifications;
const setPref = (person, change) => ok(person.patch('/me/notification-settings', change));

async function listOf(person) {
  await server.runJobs();
  return (await ok(person.get('/me/notifications'))).notifications;
}

async function playerWithEvent() {
  const band = await bandWithProject(server);
  const player = await band.join({ role: 'Horn 1' });
  await ok(player.put('/me/device-token', { token: player.id }));
  const [event] = await band.plan({ sectionIds: [band.sectionIdOf('Horn 1')] });
  return { band, player, event, ask: () => ok(band.admin.post(`/events/${event.id}/ask`)) };
}

describe('the body of a notification', () => {
  it('gives the hours and venue of an attendance request', async () => {
    const { player, ask } = await playerWithEvent();
    await ask();
    expect(await listOf(player)).toMatchObject([{ body: '19:30–21:45 · School hall' }]);
  });

  it('gives the changed fields of an edited event', async () => {
    const { band, player, event } = await playerWithEvent();
    await band.edit(event, { venue: 'Town hall' });
    expect(await listOf(player)).toMatchObject([{ body: 'Where: Town hall (was: School hall)' }]);
  });

  it('gives the reason for a cancellation', async () => {
    const { band, player, event } = await playerWithEvent();
    await band.cancel(event, { reason: 'Snow' });
    expect(await listOf(player)).toMatchObject([{ body: 'Snow' }]);
  });
});

describe('the list', () => {
  it('gets a notice with the id of its push and socket event, for its owner alone', async () => {
    const { band, player, event, ask } = await playerWithEvent();
    const socket = await player.listen();
    await ask();
    const [listed] = await listOf(player);
    expect(listed).toMatchObject({
      id: server.pushes[0].id,
      path: `/events/${event.id}`,
      isRead: false,
    });
    await expect
      .poll(() => socket.events)
      .toContainEqual({ type: 'notification.new', userId: player.id, notificationId: listed.id });
    expect(await ok(player.get(`/me/notifications/${listed.id}/alert`))).toEqual({ alert: listed });
    expect(await ok(band.admin.get(`/me/notifications/${listed.id}/alert`))).toEqual({
      alert: null,
    });

    await ok(band.admin.post('/me/notifications/read', { ids: [listed.id] }));
    expect(await unread(player)).toBe(1);
    await tell([player.id], 'Later');
    await server.runJobs();
    await ok(player.post('/me/notifications/read', { upTo: listed.serial }));
    expect((await listOf(player)).map(({ isRead }) => isRead)).toEqual([false, true]);
  });

  it('drops a question once answered, and a cancellation once its reader has left', async () => {
    const { band, player, event, ask } = await playerWithEvent();
    await ask();
    await ok(player.post(`/events/${event.id}/rsvp`, { answer: 'yes' }));
    await band.cancel(event);
    expect(await listOf(player)).toMatchObject([{ title: expect.stringMatching(/^Cancelled/) }]);
    await server.db.run(`UPDATE memberships SET state = 'removed' WHERE user_id = $1`, [player.id]);
    expect(await listOf(player)).toEqual([]);
    expect(await unread(player)).toBe(0);
  });

  it('neither shows nor stores the token of an invitation', async () => {
    const [band, invited] = [await server.band(), await server.person()];
    await ok(band.admin.post(`/ensembles/${band.id}/invitations`, { email: invited.email }));
    const [link] = linksIn((await server.takeMail(invited.email))[0]);
    const listed = await listOf(invited);
    expect(listed).toMatchObject([{ category: 'invitations', path: '/home' }]);
    const stored = await server.db.rows('SELECT * FROM notifications');
    expect(JSON.stringify([listed, stored])).not.toContain(link.split('/').at(-1));
  });

  it('pages past those that no longer hold, and forgets after 60 days', async () => {
    const reader = await server.person();
    const texts = Array.from({ length: 45 }, (_, n) => (n > 30 || n % 4 === 0 ? '' : `Note ${n}`));
    await server.app.get(Notices).sendEach(
      server.db,
      note,
      texts.map(text => ({ to: reader.id, payload: { text } })),
      { only: 'app' },
    );
    await server.runJobs();
    const pages = [await ok(reader.get('/me/notifications'))];
    while (pages.at(-1).next)
      pages.push(await ok(reader.get(`/me/notifications?before=${pages.at(-1).next}`)));
    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flatMap(page => page.notifications.map(({ title }) => title))).toEqual(
      texts.filter(Boolean).reverse(),
    );
    await server.advance(61 * DAY);
    await server.runJobs('sweep_notifications');
    expect(await listOf(reader)).toEqual([]);
  });
});

describe('switching a category off', () => {
  it.each([
    [{ push: false }, 0, 1],
    [{ email: false }, 1, 0],
    [{ category: 'messages', push: false, email: false }, 1, 1],
  ])('with %o leaves %i push and %i mail, and the list', async (change, pushes, mails) => {
    const { player, ask } = await playerWithEvent();
    await setPref(player, { category: 'attendance', ...change });
    await ask();
    expect(await server.takeMail(player.email)).toHaveLength(mails);
    expect(server.pushes).toHaveLength(pushes);
    const [listed] = await listOf(player);
    expect(await ok(player.get(`/me/notifications/${listed.id}/alert`))).toEqual({
      alert: pushes ? listed : null,
    });
  });

  it('stops neither a cancellation nor account mail, which offer no way out', async () => {
    const { band, player, event } = await playerWithEvent();
    await setPref(player, { category: 'attendance', push: false, email: false });
    await band.cancel(event);
    await ok(server.anonymous.post('/auth/code/request', { email: player.email }));
    const mails = await server.takeMail(player.email);
    expect([mails.length, server.pushes.length]).toEqual([2, 1]);
    expect(JSON.stringify(mails)).not.toMatch(/unsubscribe/i);
  });

  it.each([URLSearchParams, FormData])('works from the mail, on a POST only (%#)', async Body => {
    const reader = await server.person();
    const switchedOff = async () =>
      (await ok(reader.get('/me/notification-settings'))).prefs.filter(({ email }) => !email);
    await tell([reader.id], 'Hello');
    const [mail] = await server.takeMail(reader.email);
    expect(mail.headers['List-Unsubscribe-Post']).toBe('List-Unsubscribe=One-Click');
    for (const part of [mail.text, mail.html]) expect(part).toContain(mail.list.unsubscribe);
    const path = new URL(mail.list.unsubscribe).pathname;
    await server.anonymous.send('HEAD', path);
    expect(await ok(server.anonymous.get(path))).not.toContain('<script');
    expect((await server.anonymous.send('POST', `${path}x`)).status).toBe(404);
    expect(await switchedOff()).toEqual([]);

    const oneClick = new Body();
    oneClick.set('List-Unsubscribe', 'One-Click');
    await ok(server.anonymous.send('POST', path, oneClick));
    expect(await switchedOff()).toEqual([{ category: 'messages', push: true, email: false }]);
    await ok(server.anonymous.send('POST', `${path}/undo`));
    expect(await switchedOff()).toEqual([]);
  });
});

it('a notice can skip mail, or go by mail alone after a wait', async () => {
  const reader = await server.person();
  await tell([reader.id], 'In the app', { only: 'app' });
  await tell([reader.id], 'By mail', { only: 'mail', delay: 15 * MINUTE });
  expect(await server.takeMail(reader.email)).toEqual([]);
  await server.advance(15 * MINUTE);
  expect(await server.takeMail(reader.email)).toMatchObject([{ subject: 'By mail' }]);
  expect(await listOf(reader)).toMatchObject([{ title: 'In the app' }]);
});

it('a notice to 800 people is one job, which reaches nobody twice if it runs again', async () => {
  const userIds = await server.db.column(
    `INSERT INTO users (email, name, kind, created_at)
     SELECT n || '@crowd.example.org', 'Player', 'musician', now() FROM generate_series(1, 800) n RETURNING id`,
  );
  await tell(userIds, 'To all', { only: 'app' });
  const repeated = await server.db.run(
    `SELECT graphile_worker.add_job('spread_notice', payload) FROM graphile_worker._private_jobs`,
  );
  expect(repeated).toBe(1);
  await server.runJobs();
  expect(await server.db.run('SELECT FROM notifications WHERE user_id = ANY($1)', [userIds])).toBe(
    800,
  );
});
