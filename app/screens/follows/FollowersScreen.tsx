import { useRoute } from '@react-navigation/native';
import { screenPath } from '@ripieno/contract/screen-paths';
import type { Follower } from '@ripieno/contract/social/follows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { useApproveFollower, useFollowers, useRemoveFollower } from '../../model/follows.ts';
import { Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { useInstrumentsFormatter } from '../../formatters/use-instruments-formatter.ts';
import { useCopyLinkAction } from '../network/CopyLinkButton.tsx';
import { AuthorRow } from './AuthorRow.tsx';

type ListName = 'followers' | 'followRequests';

function FollowerRow({
  follower: { id, name, instruments },
  listName,
}: {
  follower: Follower;
  listName: ListName;
}): ReactNode {
  const { t } = useTranslation('social');
  const formatInstruments = useInstrumentsFormatter();
  const confirm = useConfirm();
  const approve = useApproveFollower();
  const remove = useRemoveFollower();
  const removeLabel = t(`${listName}.remove`);

  async function confirmRemoval(): Promise<void> {
    const title = t(`${listName}.removeQuestion`, { name });
    if (
      await confirm({
        title,
        text: t('followers.removeEffect'),
        confirmLabel: removeLabel,
        danger: true,
      })
    )
      remove.mutate(id);
  }

  return (
    <AuthorRow author={{ type: 'user', id, name, detail: formatInstruments(instruments) }}>
      {listName === 'followRequests' && (
        <Button
          filled
          label={t('followRequests.approve')}
          busy={approve.isPending}
          onPress={() => approve.mutate(id)}
        />
      )}
      <Button
        iconOnly
        icon="close"
        label={removeLabel}
        busy={remove.isPending}
        onPress={() => void confirmRemoval()}
      />
    </AuthorRow>
  );
}

/** Serves two routes: approved followers, and pending follow requests. */
export default function FollowersScreen(): ReactNode {
  const { t } = useTranslation('social');
  const isPending = useRoute().name === 'FollowRequests';
  const listName = isPending ? 'followRequests' : 'followers';
  const query = useFollowers(isPending);
  const copyProfileLink = useCopyLinkAction(screenPath.profile(useUser().id));
  return (
    <Screen centered layout="fill" title={t(`${listName}.title`)}>
      <QueryView query={query}>
        {({ pages }) => (
          <List
            items={pages.flatMap(page => page.followers)}
            keyOf={follower => follower.id}
            renderItem={follower => (
              <FollowerRow key={follower.id} follower={follower} listName={listName} />
            )}
            empty={
              <EmptyState
                icon="account-multiple-outline"
                title={t(`${listName}.empty`)}
                text={t('followers.hint')}
                action={copyProfileLink}
              />
            }
            pages={query}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
