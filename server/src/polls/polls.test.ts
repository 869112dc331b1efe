import { describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithMessages, VENUE_POLL } from '../../../test/server/messages.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

async function bandWithPoll() {
  const band = await bandWithMessages(server);
  const { id, poll } = await band.send({ poll: VENUE_POLL });
  return {
    ...band,
    vote: (person, option) => outcome(person.post(`/polls/${poll.id}/vote`, { option })),
    close: isClosed => ok(band.admin.patch(`/polls/${poll.id}`, { isClosed })),
    seenBy: async person => (await ok(person.get(`/messages/${id}`))).poll,
  };
}

it('keeps one vote each, which can be changed or taken back', async () => {
  const { horn, flute, vote, seenBy } = await bandWithPoll();
  await Promise.all(Array.from({ length: 10 }, () => vote(horn, 0)));
  await vote(flute, 0);
  expect((await seenBy(horn)).totals).toEqual([2, 0]);
  await vote(horn, 1);
  expect(await seenBy(horn)).toMatchObject({ totals: [1, 1], ownVote: 1 });
  expect(await vote(horn, 2)).toBe('400 invalid_input');
  await vote(horn, null);
  expect(await seenBy(horn)).toMatchObject({ totals: [1, 0], ownVote: null });
});

it('names voters to organizers only', async () => {
  const { admin, horn, flute, vote, seenBy } = await bandWithPoll();
  await vote(horn, 1);
  expect((await seenBy(admin)).voters).toEqual([[], ['Hana Horn']]);
  expect(await seenBy(flute)).toMatchObject({ totals: [0, 1], voters: null });
});

it('takes no vote while closed', async () => {
  const { horn, vote, close, seenBy } = await bandWithPoll();
  await vote(horn, 0);
  await close(true);
  expect(await vote(horn, 1)).toBe('409 poll_closed');
  expect(await seenBy(horn)).toMatchObject({ totals: [1, 0], isClosed: true });
  await close(false);
  expect(await vote(horn, 1)).toBe('200');
});

describe('the vote of a removed member', () => {
  async function createPollWithVote() {
    const band = await bandWithPoll();
    await band.vote(band.horn, 0);
    const removeVoter = () => ok(band.admin.delete(`/members/${band.horn.membershipId}`));
    return { ...band, removeVoter };
  }

  it('does not count in an open poll', async () => {
    const { admin, removeVoter, seenBy } = await createPollWithVote();
    await removeVoter();
    expect(await seenBy(admin)).toMatchObject({ totals: [0, 0], voters: [[], []] });
  });

  it('does not come back when the poll is closed', async () => {
    const { admin, removeVoter, close, seenBy } = await createPollWithVote();
    await removeVoter();
    await close(true);
    expect((await seenBy(admin)).totals).toEqual([0, 0]);
  });

  it('stays in the result of a poll that was closed before', async () => {
    const { admin, removeVoter, close, seenBy } = await createPollWithVote();
    await close(true);
    await removeVoter();
    await close(true);
    expect(await seenBy(admin)).toMatchObject({ totals: [1, 0], voters: [['Hana Horn'], []] });
  });
});

it('points at an option that is listed twice', async () => {
  const band = await bandWithMessages(server);
  const poll = { kind: 'venue', options: ['Church', 'Park', ' church '] };
  const { body } = await band.admin.post('/messages', band.message({ poll }));
  expect(body.fields).toEqual({ 'poll.options.2': 'This is already in the list.' });
});
