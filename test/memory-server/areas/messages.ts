import { commentInput, type Comment } from '@ripieno/contract/comments';
import { inboxPageSchema, readInput } from '@ripieno/contract/messages/inbox';
import {
  messageInput,
  messageSchema,
  type MessageInput,
} from '@ripieno/contract/messages/messages';
import { voteInput } from '@ripieno/contract/messages/polls';
import { randomUUID } from 'node:crypto';
import { refuse } from '../refusal.ts';
import { Created, route, type Call } from '../route.ts';
import { isoInstant, table, type World } from '../world.ts';
import type { Account } from './accounts.ts';
import { announce, membersOf, requireMember, type EnsembleRow } from './ensembles.ts';

interface MessageRow extends MessageInput {
  id: string;
  pollId: string;
  ensemble: EnsembleRow;
  author: Account;
  createdAt: string;
  activity: number;
  comments: Comment[];
  votes: Map<Account, number | null>;
  readUpTo: Map<Account, number>;
}

const messages = table<MessageRow>();
let serial = 0;

function targetsOf({ ensemble, targetKind, targetIds }: MessageRow) {
  const roles = ensemble.sections
    .flatMap(section => section.roles)
    .map(role => ({ ...role, roles: [role] }));
  return (targetKind === 'roles' ? roles : ensemble.sections).filter(({ id }) =>
    targetIds.includes(id),
  );
}

function readersOf(world: World, message: MessageRow) {
  const roleIds = targetsOf(message).flatMap(({ roles }) => roles.map(role => role.id));
  return membersOf(world, message.ensembleId).filter(
    ({ permission, roleId }) =>
      message.targetKind === 'all' || permission !== 'member' || roleIds.includes(roleId),
  );
}

const inboxOf = (world: World, user: Account) =>
  messages(world)
    .filter(message => readersOf(world, message).some(reader => reader.user === user))
    .sort((a, b) => b.activity - a.activity);

const isUnread = (message: MessageRow, user: Account) =>
  (message.readUpTo.get(user) ?? 0) < message.activity;

export const countUnreadMessages = (world: World, user: Account) =>
  inboxOf(world, user).filter(message => isUnread(message, user)).length;

const requireMessage = ({ world, user, params }: Call, key: 'id' | 'pollId' = 'id') =>
  inboxOf(world, user).find(message => message[key] === params.id) ?? refuse('not_found');

function describe(call: Call, message: MessageRow) {
  const { author, poll, votes } = message;
  const organizes = requireMember(call, message.ensembleId).permission !== 'member';
  const voters = poll?.options.map((_, option) =>
    [...votes.keys()].filter(voter => votes.get(voter) === option).map(voter => voter.name),
  );
  return messageSchema.parse({
    ...message,
    organizes,
    authorId: author.id,
    authorName: author.name,
    targetNames: targetsOf(message).map(target => target.name),
    isPinned: false,
    editedAt: null,
    attachments: [],
    commentCount: message.comments.length,
    readUpTo: message.readUpTo.get(call.user) ?? 0,
    poll: poll
      ? {
          ...poll,
          id: message.pollId,
          isClosed: false,
          totals: voters.map(names => names.length),
          voters: organizes ? voters : null,
          ownVote: votes.get(call.user) ?? null,
        }
      : null,
  });
}

function entryFor(call: Call, row: MessageRow) {
  const message = describe(call, row);
  const pollState = message.poll && (message.poll.ownVote === null ? 'open' : 'voted');
  return {
    ...message,
    pollState,
    isUnread: isUnread(row, call.user),
    attachmentCount: 0,
    lastComment: row.comments[0] ?? null,
  };
}

export const messageRoutes = [
  route('POST /messages', messageInput, call => {
    const { world, user, body } = call;
    const { ensemble } = requireMember(call, body.ensembleId, 'organizer');
    const first =
      body.clientKey &&
      messages(world).find(sent => sent.author === user && sent.clientKey === body.clientKey);
    if (first) return new Created(describe(call, first));

    const message: MessageRow = {
      ...body,
      id: randomUUID(),
      pollId: randomUUID(),
      ensemble,
      author: user,
      createdAt: isoInstant(world.now()),
      activity: ++serial,
      comments: [],
      votes: new Map(),
      readUpTo: new Map([[user, serial]]),
    };
    messages(world).push(message);
    announce(world, readersOf(world, message), {
      type: 'message.new',
      ensembleId: ensemble.id,
      messageId: message.id,
    });
    return new Created(describe(call, message));
  }),

  route('GET /messages', null, call =>
    inboxPageSchema.parse({
      messages: inboxOf(call.world, call.user).map(row => entryFor(call, row)),
      next: null,
    }),
  ),

  route('GET /messages/:id', null, call => describe(call, requireMessage(call))),

  route('POST /messages/:id/read', readInput, call => {
    const message = requireMessage(call);
    message.readUpTo.set(call.user, Math.min(call.body.upTo, message.activity));
  }),

  route('GET /messages/:id/comments', null, call => ({
    comments: requireMessage(call).comments,
    next: null,
  })),

  route('POST /messages/:id/comments', commentInput, call => {
    const { world, user } = call;
    const message = requireMessage(call);
    const comment = {
      id: randomUUID(),
      serial: ++serial,
      authorId: user.id,
      authorName: user.name,
      body: call.body.body,
      createdAt: isoInstant(world.now()),
      editedAt: null,
    };
    message.comments.unshift(comment);
    message.activity = comment.serial;
    announce(world, readersOf(world, message), {
      type: 'comment.new',
      messageId: message.id,
      commentId: comment.id,
    });
    return new Created(comment);
  }),

  route('POST /polls/:id/vote', voteInput, call => {
    const message = requireMessage(call, 'pollId');
    message.votes.set(call.user, call.body.option);
    announce(call.world, readersOf(call.world, message), {
      type: 'poll.changed',
      messageId: message.id,
    });
    return describe(call, message).poll;
  }),
];
