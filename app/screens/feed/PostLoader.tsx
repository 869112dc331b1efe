import type { FeedPost } from '@ripieno/contract/social/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePost } from '../../model/posts.ts';
import { NotFoundState } from '../../widgets/NotFoundState.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';

/** Renders a post's screen, or its loading, error or not-found state. */
export function PostLoader({
  postId,
  children,
}: {
  postId: string;
  children(post: FeedPost): ReactNode;
}): ReactNode {
  const { t } = useTranslation(['social', 'common']);
  const query = usePost(postId);
  if (query.data) return children(query.data);
  if (query.data === undefined) return <WaitingScreen title={t('post.title')} queries={[query]} />;
  return (
    <Screen title={t('post.title')}>
      <NotFoundState
        icon="eye-off-outline"
        title={t('post.missing.title')}
        text={t('post.missing.text')}
        backButton={{ label: t('common:back') }}
      />
    </Screen>
  );
}
