import { commentPageSchema, commentSchema } from '@ripieno/contract/comments';
import { inboxPageSchema } from '@ripieno/contract/messages/inbox';
import { messageSchema } from '@ripieno/contract/messages/messages';
import { pollSchema } from '@ripieno/contract/messages/polls';
import { homeSchema } from '@ripieno/contract/schedule/home';
import { expect, test } from 'vitest';
import { foundBand } from './support/scenes.ts';
import { onBothServers } from './support/servers.ts';

onBothServers(server => {
  test('a message reaches its section, which votes and comments, and no other', async () => {
    const { admin, player, ensemble } = await foundBand(server);
    const sendTo = section =>
      admin.api.create(messageSchema, '/messages', {
        ensembleId: ensemble.id,
        targetKind: 'sections',
        targetIds: [section.id],
        body: 'Where?',
        poll: { kind: 'venue', options: ['Church', 'Park'] },
      });
    const [theirs, other] = [
      await sendTo(ensemble.sections[0]),
      await sendTo(ensemble.sections[1]),
    ];
    expect((await player.api.ask(homeSchema, 'GET /home')).unreadMessages).toBe(1);
    expect(await player.api.refusalCode(`POST /polls/${other.poll.id}/vote`, { option: 0 })).toBe(
      'not_found',
    );

    const poll = await player.api.ask(pollSchema, `POST /polls/${theirs.poll.id}/vote`, {
      option: 1,
    });
    expect(poll).toMatchObject({ totals: [0, 1], ownVote: 1, voters: null });
    const comment = await player.api.create(commentSchema, `/messages/${theirs.id}/comments`, {
      body: 'If dry',
    });
    expect(
      (await admin.api.ask(commentPageSchema, `GET /messages/${theirs.id}/comments`)).comments,
    ).toEqual([comment]);

    await player.api.tell(`POST /messages/${theirs.id}/read`);
    expect((await player.api.ask(inboxPageSchema, 'GET /messages')).messages).toMatchObject([
      { id: theirs.id, isUnread: false, pollState: 'voted', lastComment: { body: 'If dry' } },
    ]);
  });
});
