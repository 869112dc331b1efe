import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthorPosts } from '../../model/posts.ts';
import { Body, Padded } from '../../theme/primitives.ts';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { PostList } from './PostList.tsx';

/** One author's posts, below `children`. */
export function AuthorPostList({
  authorId,
  children,
}: {
  authorId: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('social');
  return (
    <PostList
      pages={useAuthorPosts(authorId)}
      header={
        <>
          {children}
          <GroupHeading>{t('feed.news')}</GroupHeading>
        </>
      }
      empty={
        <Padded>
          <Body $tone="muted">{t('feed.noNews')}</Body>
        </Padded>
      }
    />
  );
}
