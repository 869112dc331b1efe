import { ok } from '../../server/client.ts';
import { comment, converse, VENUE_POLL } from '../../server/messages.ts';
import { MEMBERS, on, ORGANIZERS, perWorld, SIGNED_IN, type Expectations } from '../world.ts';

const READERS = ['member', ...ORGANIZERS];
const THE_TWO = ['member', 'otherSection'];
const TEXT = { body: 'Bring a mute' };

const toHorns = ({ band }) => ({
  body: {
    ensembleId: band.id,
    targetKind: 'sections',
    targetIds: [band.sectionIdOf('Horn 1')],
    poll: VENUE_POLL,
    ...TEXT,
  },
});

const message = perWorld(world => ok(world.organizer.post('/messages', toHorns(world).body)));
const poll = async world => (await message(world)).poll;
const membersComment = perWorld(async world => comment(world.member, await message(world)));
const conversation = perWorld(({ member, otherSection }) => converse(member, otherSection));
const directMessage = perWorld(async world => (await conversation(world)).say(world.member));

export default {
  'GET /messages': { allowed: SIGNED_IN },
  'GET /messages/files': { allowed: SIGNED_IN },
  'POST /messages/read': { allowed: SIGNED_IN },
  'POST /messages': { allowed: ORGANIZERS, call: toHorns },
  'POST /messages/recipients': { allowed: ORGANIZERS, call: toHorns },
  'GET /messages/{id}': { allowed: READERS, call: on(message) },
  'PATCH /messages/{id}': { allowed: ['organizer'], call: on(message, TEXT) },
  'DELETE /messages/{id}': { allowed: ORGANIZERS, call: on(message) },
  'GET /messages/{id}/recipients': { allowed: ORGANIZERS, call: on(message) },
  'PUT /messages/{id}/pin': { allowed: ORGANIZERS, call: on(message, { isPinned: true }) },
  'POST /messages/{id}/read': { allowed: READERS, call: on(message) },

  'GET /messages/{id}/comments': { allowed: READERS, call: on(message) },
  'POST /messages/{id}/comments': { allowed: READERS, call: on(message, TEXT) },
  'PATCH /message-comments/{id}': { allowed: ['member'], call: on(membersComment, TEXT) },
  'DELETE /message-comments/{id}': { allowed: READERS, call: on(membersComment) },

  'POST /polls/{id}/vote': { allowed: READERS, call: on(poll, { option: 1 }) },
  'PATCH /polls/{id}': { allowed: ORGANIZERS, call: on(poll, { isClosed: true }) },

  'GET /conversations': { allowed: SIGNED_IN },
  'GET /conversations/contacts': { allowed: SIGNED_IN },
  'POST /conversations': {
    allowed: MEMBERS,
    call: async ({ band }) => ({ body: { to: 'member', id: (await band.join()).id } }),
  },
  'GET /conversations/{id}': { allowed: THE_TWO, call: on(conversation) },
  'POST /conversations/{id}/read': { allowed: THE_TWO, call: on(conversation) },
  'GET /conversations/{id}/messages': { allowed: THE_TWO, call: on(conversation) },
  'POST /conversations/{id}/messages': { allowed: THE_TWO, call: on(conversation, TEXT) },
  'PATCH /direct-messages/{id}': { allowed: ['member'], call: on(directMessage, TEXT) },
  'DELETE /direct-messages/{id}': { allowed: ['member'], call: on(directMessage) },
} satisfies Expectations;
