import type { FeedPost } from '@ripieno/contract/social/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { joinFacts } from '../../formatters/facts.ts';
import { useSentAt } from '../../formatters/use-sent-at.ts';
import { RADIUS } from '../../theme/measures.ts';
import { Detail, Grow, Hairline, Inline, Padded, Strong } from '../../theme/primitives.ts';
import { AttachmentList } from '../../widgets/files/AttachmentList.tsx';
import { Avatar } from '../../widgets/files/Avatar.tsx';
import { LinkedText } from '../../widgets/LinkedText.tsx';
import { Touchable } from '../../widgets/Touchable.tsx';
import { useOpenAuthor } from '../network/use-open-author.ts';
import { PostMenu } from './PostMenu.tsx';
import { ReactionButtons } from './ReactionButtons.tsx';

interface PostViewProps {
  post: FeedPost;
  /** Rendered beside the reactions. */
  trailing?: ReactNode;
}

const AuthorButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  border-radius: ${RADIUS}px;
`;

export function PostView({ post, trailing }: PostViewProps): ReactNode {
  const { t } = useTranslation('comments');
  const sentAt = useSentAt();
  const openAuthor = useOpenAuthor();
  return (
    <>
      <Padded role="article" $gap={12}>
        <Inline>
          <AuthorButton onPress={() => openAuthor({ type: post.authorType, id: post.authorId })}>
            <Avatar name={post.authorName} fileKey={post.authorPhotoKey} />
            <Grow>
              <Strong numberOfLines={2}>{post.authorName}</Strong>
              <Detail>
                {joinFacts(sentAt.full(post.createdAt), post.editedAt && t('edited'))}
              </Detail>
            </Grow>
          </AuthorButton>
          {/* The keys reset dialog and mutation state when a list recycles this row. */}
          <PostMenu key={post.id} post={post} />
        </Inline>
        {!!post.body && <LinkedText>{post.body}</LinkedText>}
        {post.picture && <AttachmentList files={[post.picture]} />}
        <Inline $wrap $spread>
          <ReactionButtons key={post.id} post={post} />
          {trailing}
        </Inline>
      </Padded>
      <Hairline />
    </>
  );
}
