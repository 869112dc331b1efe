import type { FeedPost } from '@ripieno/contract/social/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { getPostPath, usePostComments } from '../../model/posts.ts';
import { useReplying } from '../../model/replies.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Stack } from '../../theme/primitives.ts';
import { CommentList } from '../../widgets/comments/CommentList.tsx';
import { CommentComposer } from '../../widgets/comments/CommentComposer.tsx';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { RefreshScrollView } from '../../widgets/RefreshScrollView.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { ConfirmBanner } from '../accounts/ConfirmBanner.tsx';
import { useFollowingScroll } from '../../widgets/comments/use-following-scroll.ts';
import { PostLoader } from './PostLoader.tsx';
import { PostView } from './PostView.tsx';

function PostWithComments({ post }: { post: FeedPost }): ReactNode {
  const { t } = useTranslation(['social', 'comments']);
  const { isPrivate } = useUser();
  const comments = usePostComments(post.id);
  const { scrollProps, scrollToEnd } = useFollowingScroll(false);
  const { send, ...commentActions } = useReplying(
    `${getPostPath(post.id)}/comments`,
    '/post-comments',
    ['postComments', 'network'],
  );

  const footer = (
    <Stack>
      {isPrivate && <Remark icon="eye-outline">{t('post.commentDisclosure')}</Remark>}
      <CommentComposer
        draftName={`post:${post.id}`}
        label={t('comments:write')}
        onSend={input => send(input).then(scrollToEnd)}
      />
    </Stack>
  );
  return (
    <Screen centered layout="fill" title={t('post.title')} footer={footer}>
      <ConfirmBanner />
      <RefreshScrollView {...scrollProps}>
        <PostView post={post} />
        <GroupHeading>{t('comments:title')}</GroupHeading>
        <CommentList
          subjectType="post_comment"
          query={comments}
          moderates={post.canManage}
          {...commentActions}
        />
      </RefreshScrollView>
    </Screen>
  );
}

export default function PostScreen({ route }: ScreenProps<'Post'>): ReactNode {
  return (
    <PostLoader postId={route.params.postId}>{post => <PostWithComments post={post} />}</PostLoader>
  );
}
