import { expect, test } from 'vitest';
import { ok } from '../../../test/server/client.ts';
import { bandWithProject } from '../../../test/server/schedule.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

/** Covers the rehearsals of 9 and 16 March. */
const HOLIDAY = { startDate: '2027-03-09', endDate: '2027-03-16', note: 'Skiing' };

const getEveningTimes = (date: string) => ({
  startsAt: `${date}T18:30:00Z`,
  endsAt: `${date}T20:45:00Z`,
});

/** A player with rehearsals on 2, 9, 16 and 23 March. */
async function createSeason() {
  const band = await bandWithProject(server);
  const player = await band.join({ role: 'Horn 1' });
  const events = await band.plan({ repeatUntil: '2027-03-23' });
  return {
    band,
    player,
    events,
    sendAnswer: (event, answer, note?) =>
      ok(player.post(`/events/${event.id}/rsvp`, { answer, note })),
    createAbsence: (input = HOLIDAY) => ok(player.post('/me/absences', input)),
    deleteAbsence: absence => ok(player.delete(`/me/absences/${absence.id}`)),
    listAnswers: async () => (await ok(player.get('/home'))).events.map(({ answer }) => answer),
  };
}

test('an absence answers no from its first day to its last', async () => {
  const { createAbsence, listAnswers } = await createSeason();
  await createAbsence();
  expect(await listAnswers()).toEqual(['pending', 'no', 'no', 'pending']);
});

test('organizers see the absence as the source of the answer, with its note', async () => {
  const { band, player, events, createAbsence } = await createSeason();
  await createAbsence();
  expect(await band.answerOf(events[1], player)).toMatchObject({ via: 'away', note: 'Skiing' });
});

test('days are those of the ensemble’s time zone', async () => {
  const { band, player, createAbsence } = await createSeason();
  const [firstNight] = await band.plan({
    startsAt: '2027-03-08T23:30:00Z',
    endsAt: '2027-03-09T01:00:00Z',
  });
  const [nightAfter] = await band.plan({
    startsAt: '2027-03-16T23:30:00Z',
    endsAt: '2027-03-17T01:00:00Z',
  });
  await createAbsence();
  expect((await band.answerOf(firstNight, player)).answer).toBe('no');
  expect((await band.answerOf(nightAfter, player)).answer).toBe('pending');
});

test('the preview lists the answers that would be replaced, and writes nothing', async () => {
  const { player, events, sendAnswer, listAnswers } = await createSeason();
  await sendAnswer(events[1], 'yes');
  expect((await ok(player.post('/me/absences/preview', HOLIDAY))).events).toMatchObject([
    { date: '2027-03-09', answer: 'yes', ensembleName: 'Riverside Winds' },
    { date: '2027-03-16', answer: 'pending' },
  ]);
  expect(await listAnswers()).toEqual(['pending', 'yes', 'pending', 'pending']);
});

test('an event that has started keeps its answer', async () => {
  const { band, player, events, sendAnswer, createAbsence } = await createSeason();
  await sendAnswer(events[1], 'yes');
  server.now = new Date(events[1].startsAt);
  await createAbsence();
  expect((await band.answerOf(events[1], player)).answer).toBe('yes');
});

test('an event added later is declined', async () => {
  const { band, player, createAbsence } = await createSeason();
  await createAbsence();
  const [event] = await band.plan(getEveningTimes('2027-03-11'));
  expect((await band.answerOf(event, player)).answer).toBe('no');
});

test('an event is declined when it moves into the range, and restored when it moves out', async () => {
  const { band, player, events, sendAnswer, createAbsence } = await createSeason();
  await sendAnswer(events[0], 'yes');
  await createAbsence();
  await band.edit(events[0], getEveningTimes('2027-03-11'));
  expect((await band.answerOf(events[0], player)).answer).toBe('no');
  await band.edit(events[0], getEveningTimes('2027-03-04'));
  expect((await band.answerOf(events[0], player)).answer).toBe('yes');
});

test('an event that is widened to the player’s section is declined', async () => {
  const { band, player, createAbsence } = await createSeason();
  await createAbsence();
  const [event] = await band.plan({
    ...getEveningTimes('2027-03-11'),
    sectionIds: [band.sectionIdOf('Flute 1')],
  });
  await band.edit(event, { sectionIds: [] });
  expect((await band.answerOf(event, player)).answer).toBe('no');
});

test('the events of an ensemble joined later are declined', async () => {
  const { player, createAbsence } = await createSeason();
  await createAbsence();
  const otherBand = await bandWithProject(server);
  const [event] = await otherBand.plan(getEveningTimes('2027-03-11'));
  await otherBand.join({ person: player });
  await server.runJobs();
  expect((await otherBand.answerOf(event, player)).answer).toBe('no');
});

test('a yes given during an absence survives a change of venue', async () => {
  const { band, player, events, sendAnswer, createAbsence } = await createSeason();
  await createAbsence();
  await sendAnswer(events[1], 'yes');
  await band.edit(events[1], { venue: 'Town hall' });
  expect((await band.answerOf(events[1], player)).answer).toBe('yes');
});

test('a yes given during an absence drops the absence’s note', async () => {
  const { events, sendAnswer, createAbsence } = await createSeason();
  await createAbsence();
  expect((await sendAnswer(events[1], 'yes')).note).toBe('');
});

test('withdrawing restores the earlier answers', async () => {
  const { band, player, events, sendAnswer, createAbsence, deleteAbsence, listAnswers } =
    await createSeason();
  await sendAnswer(events[1], 'late', 'By train');
  await deleteAbsence(await createAbsence());
  expect(await listAnswers()).toEqual(['pending', 'late', 'pending', 'pending']);
  expect(await band.answerOf(events[1], player)).toMatchObject({ note: 'By train', via: 'app' });
});

test('withdrawing keeps an answer that the player has given since', async () => {
  const { events, sendAnswer, createAbsence, deleteAbsence, listAnswers } = await createSeason();
  const absence = await createAbsence();
  await sendAnswer(events[1], 'no');
  await deleteAbsence(absence);
  expect(await listAnswers()).toEqual(['pending', 'no', 'pending', 'pending']);
});

test('withdrawing keeps the days that another absence covers', async () => {
  const { createAbsence, deleteAbsence, listAnswers } = await createSeason();
  const absence = await createAbsence();
  await createAbsence({ startDate: '2027-03-16', endDate: '2027-03-23', note: '' });
  await deleteAbsence(absence);
  expect(await listAnswers()).toEqual(['pending', 'pending', 'no', 'no']);
});

test('a range in the past is refused', async () => {
  const { player } = await createSeason();
  const reply = await player.post('/me/absences', {
    startDate: '2026-03-09',
    endDate: '2026-03-16',
  });
  expect(reply.body.fields).toEqual({ endDate: 'Choose today or a later day.' });
});

test('an absence leaves the list once it has ended', async () => {
  const { player, createAbsence } = await createSeason();
  await createAbsence();
  expect((await ok(player.get('/me/absences'))).absences).toMatchObject([HOLIDAY]);
  server.now = new Date('2027-03-17T12:00:00Z');
  expect((await ok(player.get('/me/absences'))).absences).toEqual([]);
});

test('a section’s event is declined when the player’s role moves to that section', async () => {
  const { band, player, createAbsence } = await createSeason();
  const sectionId = band.sectionIdOf('Flute 1');
  const [event] = await band.plan({ ...getEveningTimes('2027-03-10'), sectionIds: [sectionId] });
  await createAbsence();
  await ok(band.admin.patch(`/roles/${band.roleId('Horn 1')}`, { sectionId }));
  expect(await band.answerOf(event, player)).toMatchObject({ answer: 'no', via: 'away' });
});
