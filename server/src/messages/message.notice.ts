import type { Language } from '@ripieno/contract/languages';
import { readDateOption } from '@ripieno/contract/messages/poll-rules';
import { screenPath } from '@ripieno/contract/screen-paths';
import { personName } from '../accounts/person-name.ts';
import { EventWording } from '../events/event-wording.ts';
import { defineNotice, type LetterContext, type LetterFact } from '../platform/notices/notice.ts';
import { truncateText } from '../platform/truncate-text.ts';
import { findCommentContent, findMessageContent, type MessageContent } from './notices.queries.ts';

const HEADLINE_LENGTH = 70;

function getHeadline(body: string): string {
  const [firstLine = ''] = /.*/.exec(body) ?? [];
  return truncateText(firstLine, HEADLINE_LENGTH);
}

function formatDateOption(option: string, language: Language): string {
  const parsed = readDateOption(option);
  if (!parsed) return option;
  // The option is a wall-clock time, which parsing and formatting in UTC leave unchanged.
  const wording = new EventWording(language, 'UTC');
  const startsAt = `${parsed.date}T${parsed.time || '00:00'}Z`;
  return parsed.time ? wording.start({ startsAt }) : wording.day({ startsAt });
}

function listMessageFacts(
  { targetNames, poll, files }: MessageContent,
  { t, links, recipient }: LetterContext,
): LetterFact[] {
  const pollFacts = poll?.options.map(option => ({
    label: t('messages:message.poll'),
    value: `• ${poll.kind === 'date' ? formatDateOption(option, recipient.language) : option}`,
  }));
  const fileFacts = files.map(({ key, name }) => ({
    label: t('messages:message.files', { count: files.length }),
    value: name,
    url: links.screen(screenPath.file(key)),
  }));
  const targetFact = { label: t('messages:message.sentTo'), value: targetNames.join(', ') };
  return [...(pollFacts ?? []), ...fileFacts, targetFact].filter(({ value }) => value);
}

export const messageNotice = defineNotice<{ messageId: string }>({
  name: 'message',
  category: 'messages',
  async compose({ messageId }, context) {
    const { sql, t, links, recipient } = context;
    const message = await findMessageContent(sql, recipient.userId, messageId);
    if (!message) return null;
    const { ensembleName: ensemble, files, poll } = message;
    const body = message.body || t('messages:message.onlyFiles', { count: files.length });
    const path = screenPath.message(messageId);
    return {
      subject: t('messages:message.subject', { ensemble, headline: getHeadline(body) }),
      ensembleName: ensemble,
      heading: t('messages:message.heading', { name: personName(message.authorName, t) }),
      paragraphs: [body],
      facts: listMessageFacts(message, context),
      buttons: [
        {
          label: t(poll ? 'messages:message.vote' : 'messages:message.open'),
          url: links.screen(path),
        },
      ],
      footnote: t('messages:noReply'),
      path,
    };
  },
});

export const commentNotice = defineNotice<{ messageId: string; commentId: string }>({
  name: 'message_comment',
  category: 'messages',
  async compose({ messageId, commentId }, { sql, t, recipient }) {
    const comment = await findCommentContent(sql, recipient.userId, messageId, commentId);
    if (!comment) return null;
    const { ensembleName: ensemble, authorName, body } = comment;
    const subject = t('messages:comment.subject', { ensemble, name: personName(authorName, t) });
    return { subject, heading: subject, paragraphs: [body], path: screenPath.message(messageId) };
  },
});
