import { useNavigation } from '@react-navigation/native';
import type { FeedPost, PostPage } from '@ripieno/contract/social/posts';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdmittedUserId } from '../../contexts/session.tsx';
import type { Pages } from '../../model/pages.ts';
import { refetchTopics } from '../../services/live-topics.ts';
import { Button } from '../../widgets/Button.tsx';
import { ContentColumn } from '../../widgets/columns.ts';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { AnonymousPostView } from './AnonymousPostView.tsx';
import { PostView } from './PostView.tsx';

interface PostListProps {
  pages: Pages<PostPage>;
  /** The rest of the screen, which scrolls with the posts. */
  header: ReactNode;
  empty: ReactNode;
}

function CommentsButton({ post }: { post: FeedPost }): ReactNode {
  const { t } = useTranslation(['social', 'comments']);
  const navigation = useNavigation();
  const count = post.commentCount;
  return (
    <Button
      quiet
      icon="comment-outline"
      iconOnly={count === 0}
      label={t('total', { total: count })}
      spokenLabel={count === 0 ? t('comments:write') : t('comments:count', { count })}
      onPress={() => navigation.navigate('Post', { postId: post.id })}
    />
  );
}

export function PostList({ pages, header, empty }: PostListProps): ReactNode {
  const client = useQueryClient();
  const isSignedIn = useAdmittedUserId() !== null;
  return (
    <List
      items={pages.data?.pages.flatMap(page => page.posts) ?? []}
      keyOf={post => post.id}
      renderItem={post => (
        <ContentColumn>
          {isSignedIn ? (
            <PostView post={post} trailing={<CommentsButton post={post} />} />
          ) : (
            <AnonymousPostView post={post} />
          )}
        </ContentColumn>
      )}
      header={<ContentColumn>{header}</ContentColumn>}
      empty={
        <ContentColumn>
          <QueryView query={pages}>{() => empty}</QueryView>
        </ContentColumn>
      }
      pages={pages}
      onRefresh={() => refetchTopics(client, ['network'])}
    />
  );
}
