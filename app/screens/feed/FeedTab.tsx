import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { useFollowers } from '../../model/follows.ts';
import { useFeed } from '../../model/posts.ts';
import { useFollowedConcerts } from '../../model/public-pages.ts';
import { Hairline, Inline, Padded } from '../../theme/primitives.ts';
import { Badge } from '../../widgets/Badge.tsx';
import { Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { Row } from '../../widgets/Row.tsx';
import { PublicEventList } from '../public-pages/PublicEventList.tsx';
import { PostList } from './PostList.tsx';

function FollowRequestsRow(): ReactNode {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const requestCount = useFollowers(true).data?.pages.flatMap(page => page.followers).length ?? 0;
  if (requestCount === 0) return null;
  return (
    <Row
      icon="account-clock-outline"
      title={t('followRequests.title')}
      trailing={<Badge count={requestCount} />}
      onPress={() => navigation.navigate('FollowRequests')}
    />
  );
}

export default function FeedTab({ notices }: { notices?: ReactNode }): ReactNode {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const { kind } = useUser();
  const isMusician = kind === 'musician';
  const concerts = useFollowedConcerts().data?.events ?? [];

  function openMap(): void {
    if (isMusician) navigation.navigate('Network', { tab: 'map' });
    else navigation.navigate('Map');
  }

  const header = (
    <>
      {notices}
      <Padded>
        <Inline>
          {isMusician && (
            <Button
              grow
              icon="pencil-outline"
              label={t('post.new')}
              onPress={() => navigation.navigate('NewPost')}
            />
          )}
          <Button
            grow
            icon="magnify"
            label={t(`feed.find.${kind}`)}
            onPress={() => navigation.navigate('Following')}
          />
        </Inline>
      </Padded>
      <Hairline />
      {isMusician && <FollowRequestsRow />}
      {concerts.length > 0 && (
        <>
          <PublicEventList linksToEnsemble events={concerts} />
          <GroupHeading>{t('feed.news')}</GroupHeading>
        </>
      )}
    </>
  );
  return (
    <PostList
      pages={useFeed()}
      header={header}
      empty={
        <EmptyState
          icon="newspaper-variant-outline"
          title={t('feed.empty.title')}
          text={t(`feed.empty.${kind}`)}
          action={{ icon: 'map-outline', label: t('feed.empty.action'), onPress: openMap }}
        />
      }
    />
  );
}
