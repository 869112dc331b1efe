import type { InboxEntry } from '@ripieno/contract/messages/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { collapseWhitespace } from '../../formatters/text.ts';
import { usePersonName } from '../../formatters/use-person-name.ts';
import { useSentAt } from '../../formatters/use-sent-at.ts';
import { Body, Detail, Inline, Stack } from '../../theme/primitives.ts';
import { Icon } from '../../widgets/Icon.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Row } from '../../widgets/Row.tsx';
import { useTargetWords } from './use-target-words.ts';

interface MessageRowProps {
  message: InboxEntry;
  selected: boolean;
  onPress(): void;
}

export function MessageRow({ message, ...row }: MessageRowProps): ReactNode {
  const { body, isUnread, pollState, attachmentCount, commentCount, lastComment } = message;
  const { t } = useTranslation('messages');
  const personName = usePersonName();
  const sentAt = useSentAt();
  const target = useTargetWords(message);

  const trailing = (
    <Inline $gap={4}>
      {isUnread && <Icon name="circle" tone="accent" size={14} label={t('unread')} />}
      <Detail $strong={isUnread} $tone={isUnread ? 'accent' : 'muted'}>
        {sentAt.brief((lastComment ?? message).createdAt)}
      </Detail>
    </Inline>
  );

  const summary = (
    <Stack $gap={4}>
      <Detail numberOfLines={1}>{target}</Detail>
      {!!body && (
        <Body $strong={isUnread} $tone={isUnread ? 'ink' : 'muted'} numberOfLines={2}>
          {collapseWhitespace(body)}
        </Body>
      )}
      {(!!pollState || attachmentCount > 0) && (
        <Inline $wrap $gap={12}>
          {pollState && (
            <Remark icon="poll" tone={pollState === 'open' ? 'late' : 'muted'}>
              {t(`poll.state.${pollState}`)}
            </Remark>
          )}
          {attachmentCount > 0 && (
            <Remark icon="paperclip">{t('files.count', { count: attachmentCount })}</Remark>
          )}
        </Inline>
      )}
      {lastComment && (
        <Remark icon="comment-outline" lines={1}>
          {t('lastComment', {
            count: commentCount,
            name: personName(lastComment.authorName),
            text: collapseWhitespace(lastComment.body),
          })}
        </Remark>
      )}
    </Stack>
  );

  return (
    <Row {...row} title={personName(message.authorName)} trailing={trailing} summary={summary} />
  );
}
