import {
  contactListSchema,
  conversationPageSchema,
  conversationSchema,
  directMessagePageSchema,
} from '@ripieno/contract/messages/conversations';
import { receivedFilePageSchema } from '@ripieno/contract/messages/inbox';
import { messageSchema } from '@ripieno/contract/messages/messages';
import { randomUUID } from 'node:crypto';
import type { Fixture, ScreenCase } from '../support/screen-case.ts';

async function createMessage({ admin, ensemble }: Fixture) {
  const input = { ensembleId: ensemble.id, targetKind: 'all', body: 'Bring a pencil' };
  return { messageId: (await admin.api.create(messageSchema, '/messages', input)).id };
}

async function stubConversation({ server, player, ensemble }: Fixture) {
  const { id: userId, name } = player.user;
  const conversation = {
    id: randomUUID(),
    otherId: userId,
    otherName: name,
    isWithEnsemble: false,
    origin: null,
    ensembleName: null,
    subject: null,
    canWrite: true,
    unreadCount: 0,
  };
  const lastMessage = {
    lastSerial: 1,
    lastBody: 'Need a lift?',
    lastIsOwn: false,
    lastAt: new Date().toISOString(),
  };
  server.stubRoute('GET /conversations', conversationPageSchema, {
    conversations: [{ ...conversation, ...lastMessage }],
    next: null,
  });
  server.stubRoute('GET /conversations/:id', conversationSchema, conversation);
  server.stubRoute('GET /conversations/:id/messages', directMessagePageSchema, {
    messages: [],
    next: null,
  });
  server.stubRoute('GET /conversations/contacts', contactListSchema, {
    contacts: [{ userId, name, roleName: 'Piccolo', ensembleName: ensemble.name }],
  });
  return { conversationId: conversation.id };
}

export const messageCases: ScreenCase[] = [
  { path: '/inbox', expectedText: /Bring a pencil/, setUp: createMessage },
  { path: '/inbox?tab=private', expectedText: /Need a lift/, setUp: stubConversation },
  {
    path: '/inbox?tab=files',
    expectedText: /^No files/,
    async setUp({ server }) {
      server.stubRoute('GET /messages/files', receivedFilePageSchema, { files: [], next: null });
    },
  },
  { path: '/messages/:messageId', expectedText: 'Bring a pencil', setUp: createMessage },
  { path: '/messages/:messageId/edit', expectedText: 'Save', setUp: createMessage },
  { path: '/ensembles/:ensembleId/new-message', expectedText: 'Add a poll' },
  { path: '/conversations/:conversationId', expectedText: 'Ben Flute', setUp: stubConversation },
  { path: '/new-conversation', expectedText: 'Ben Flute', setUp: stubConversation },
];
