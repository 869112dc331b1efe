import type { Comment, CommentPage } from '@ripieno/contract/comments';
import type { Message } from '@ripieno/contract/messages/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../../formatters/facts.ts';
import { usePersonName } from '../../../formatters/use-person-name.ts';
import { useSentAt } from '../../../formatters/use-sent-at.ts';
import { useReadReceipt } from '../../../model/use-read-receipt.ts';
import { messagePath } from '../../../model/messages.ts';
import type { Pages } from '../../../model/pages.ts';
import { useReplying } from '../../../model/replies.ts';
import { Hairline, Padded } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';
import { ButtonRow } from '../../../widgets/ButtonRow.tsx';
import { CommentList } from '../../../widgets/comments/CommentList.tsx';
import { CommentComposer } from '../../../widgets/comments/CommentComposer.tsx';
import { AttachmentList } from '../../../widgets/files/AttachmentList.tsx';
import { GroupHeading } from '../../../widgets/GroupHeading.tsx';
import { LinkedText } from '../../../widgets/LinkedText.tsx';
import type { MenuItem } from '../../../widgets/Menu.tsx';
import { RefreshScrollView } from '../../../widgets/RefreshScrollView.tsx';
import { Remark } from '../../../widgets/Remark.tsx';
import { Screen } from '../../../widgets/Screen.tsx';
import { ConfirmBanner } from '../../accounts/ConfirmBanner.tsx';
import { usePrivateReply } from '../../conversations/use-private-reply.ts';
import { useFollowingScroll } from '../../../widgets/comments/use-following-scroll.ts';
import { useTargetWords } from '../use-target-words.ts';
import { MessageMenu } from './MessageMenu.tsx';
import { PollView } from './PollView.tsx';
import { ReadersButton } from './ReadersButton.tsx';

interface ThreadProps {
  message: Message;
  comments: Pages<CommentPage>;
  onRefresh(): Promise<unknown>;
  onDeleted(): void;
}

export function Thread({ message, comments, onRefresh, onDeleted }: ThreadProps): ReactNode {
  const { id, body, poll, organizes, activity, commentCount } = message;
  const { t } = useTranslation(['messages', 'comments']);
  const author = usePersonName()(message.authorName);
  const sentAt = useSentAt().full(message.createdAt);
  const target = useTargetWords(message);
  const privateReplyTo = usePrivateReply();
  const { scrollProps, scrollToEnd } = useFollowingScroll(false);
  const { send, ...commentActions } = useReplying(
    `${messagePath(id)}/comments`,
    '/message-comments',
  );
  useReadReceipt(
    messagePath(id),
    comments.data && activity > message.readUpTo ? activity : undefined,
  );

  const [replyToAuthor] = privateReplyTo(message.authorId);
  const moreItems = (comment: Comment): MenuItem[] => privateReplyTo(comment.authorId);

  return (
    <Screen
      centered
      layout="fill"
      title={author}
      subtitle={joinFacts(
        sentAt,
        message.editedAt && t('comments:edited'),
        message.isPinned && t('pinned'),
      )}
      actions={<MessageMenu message={message} onDeleted={onDeleted} />}
      footer={
        <CommentComposer
          draftName={`thread:${id}`}
          label={t('comments:write')}
          onSend={input => send(input).then(scrollToEnd)}
        />
      }
    >
      <ConfirmBanner />
      <RefreshScrollView {...scrollProps} onRefresh={onRefresh}>
        <Padded $gap={16}>
          <Remark icon="account-group-outline">{target}</Remark>
          {!!body && <LinkedText>{body}</LinkedText>}
          <AttachmentList files={message.attachments} />
          {poll && <PollView message={message} poll={poll} />}
          <ButtonRow>
            {replyToAuthor && <Button quiet {...replyToAuthor} />}
            {organizes && <ReadersButton messageId={id} />}
          </ButtonRow>
        </Padded>
        <Hairline />
        {commentCount > 0 && (
          <GroupHeading>{t('comments:count', { count: commentCount })}</GroupHeading>
        )}
        <CommentList
          subjectType="message_comment"
          query={comments}
          moderates={organizes}
          moreItems={moreItems}
          {...commentActions}
        />
      </RefreshScrollView>
    </Screen>
  );
}
