import { HOUR, MINUTE } from '@ripieno/contract/durations';
import { simpleParser } from 'mailparser';
import { createTransport } from 'nodemailer';
import { expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithProject, suspend } from '../../../test/server/schedule.ts';
import { linksIn, testServer } from '../../../test/server/test-server.ts';

const server = testServer();

async function hornSectional(fields = {}) {
  const band = await bandWithProject(server);
  const player = await band.join({ role: 'Horn 1' });
  await ok(player.put('/me/device-token', { token: player.id }));
  const [event] = await band.plan({ sectionIds: [band.sectionIdOf('Horn 1')], ...fields });
  return {
    band,
    player,
    event,
    ask: () => band.admin.post(`/events/${event.id}/ask`),
    mail: () => server.takeMail(player.email),
    pushes: () => server.pushes.filter(({ token }) => token === player.id),
    reminderSentAt: async () => (await ok(band.admin.get(`/events/${event.id}`))).reminderSentAt,
    remind(hoursBefore: number) {
      server.now = new Date(Date.parse(event.startsAt) - hoursBefore * HOUR);
      return server.runJobs('send_reminders');
    },
  };
}

test('23 hours before, a pending player gets one push and one email, and a second run sends nothing', async () => {
  const { event, remind, mail, pushes, reminderSentAt } = await hornSectional();
  await remind(24.25);
  expect([await mail(), pushes(), await reminderSentAt()]).toEqual([[], [], null]);
  await remind(23);
  expect(await mail()).toHaveLength(1);
  expect(await reminderSentAt()).toBe(server.now.toISOString());
  await remind(22.75);
  expect(await mail()).toEqual([]);
  expect(pushes()).toMatchObject([{ category: 'attendance', path: `/events/${event.id}` }]);
});

test('nobody is reminded who has answered, is not involved or is suspended', async () => {
  const { band, player, event, remind } = await hornSectional();
  const [flute, suspended] = [
    await band.join({ role: 'Flute 1' }),
    await band.join({ role: 'Horn 2' }),
  ];
  await ok(player.post(`/events/${event.id}/rsvp`, { answer: 'no' }));
  await suspend(server, suspended);
  await remind(23);
  for (const { email } of [player, flute, suspended, band.admin])
    expect(await server.takeMail(email)).toEqual([]);
});

test('an event that has started is skipped', async () => {
  const { remind, mail, reminderSentAt } = await hornSectional();
  await remind(0);
  expect([await mail(), await reminderSentAt()]).toEqual([[], null]);
});

test('one run reminds of every event that is due, however many', async () => {
  const { band, event, remind, mail } = await hornSectional();
  await Promise.all(Array.from({ length: 54 }, () => band.plan({ sectionIds: event.sectionIds })));
  await remind(1);
  expect(await mail()).toHaveLength(55);
});

test('a new start brings a new reminder, and a new venue does not', async () => {
  const { band, event, remind, reminderSentAt } = await hornSectional();
  await remind(23);
  await band.edit(event, { venue: 'Gym' });
  expect(await reminderSentAt()).not.toBeNull();
  await band.edit(event, { startsAt: '2027-03-02T20:00:00+01:00' });
  expect(await reminderSentAt()).toBeNull();
});

test('a mail that fails is tried again without repeating the push', async () => {
  const { player, remind, mail, pushes } = await hornSectional();
  server.beforeMail = ({ to }) => {
    if (to.address === player.email) throw new Error('Busy');
  };
  await remind(23);
  server.beforeMail = undefined;
  await server.advance(HOUR);
  expect([(await mail()).length, pushes().length]).toEqual([1, 1]);
});

test('a request that still waits is dropped when the event is cancelled', async () => {
  const { band, event, ask, mail } = await hornSectional();
  await ok(ask());
  await band.cancel(event);
  expect(await mail()).toMatchObject([{ subject: expect.stringMatching(/^Cancelled/) }]);
  expect(await outcome(ask())).toBe('409 event_cancelled');
});

test('“Ask now” asks once for a double tap, and leaves the reminder to come', async () => {
  const { ask, mail, reminderSentAt } = await hornSectional();
  expect((await Promise.all([outcome(ask()), outcome(ask())])).sort()).toEqual([
    '200',
    '429 asked_recently',
  ]);
  expect(await mail()).toHaveLength(1);
  expect(await reminderSentAt()).toBeNull();
  await server.advance(10 * MINUTE);
  expect(await ok(ask())).toEqual({ asked: 1 });
});

test.each([
  ['en', '4 March'],
  ['fr', '4 mars'],
  ['de', '4. März'],
  ['nl', '4 maart'],
  ['es', '4 de marzo'],
])(
  'an email in %s spells out “%s”, keeps its subject intact and has working links',
  async (language, day) => {
    const { band, ask } = await hornSectional({
      title: "L'Été & Noël",
      startsAt: '2027-03-04T19:30:00+01:00',
      endsAt: '2027-03-04T21:00:00+01:00',
    });
    const reader = await band.join({ role: 'Horn 2', language });
    await ok(ask());
    const [sent] = await server.takeMail(reader.email);
    const { message } = await createTransport({ streamTransport: true, buffer: true }).sendMail(
      sent,
    );
    const received = await simpleParser(message);
    expect(received.subject).toContain("L'Été & Noël");
    expect(received.subject).toContain(day);
    expect(received.text).toContain('19:30');
    expect(
      await Promise.all(linksIn(received).map(path => outcome(server.anonymous.get(path)))),
    ).toEqual(['200', '200', '200']);
  },
);
