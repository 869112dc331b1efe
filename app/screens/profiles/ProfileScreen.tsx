import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { useBlockedUsers, useUnblockUser } from '../../model/blocks.ts';
import { useProfile } from '../../model/profiles.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { ConfirmBanner } from '../accounts/ConfirmBanner.tsx';
import { AnnouncementsBy } from '../announcements/AnnouncementsBy.tsx';
import { FollowButton } from '../follows/FollowButton.tsx';
import OwnProfileTab from './OwnProfileTab.tsx';
import { ProfileView } from './ProfileView.tsx';

export default function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation('places');
  const { userId } = route.params;
  const isOwn = useUser().id === userId;
  return (
    <Screen centered layout="fill" title={t('profile.title')} header={<ConfirmBanner />}>
      {isOwn ? <OwnProfileTab /> : <OtherProfile userId={userId} />}
    </Screen>
  );
}

function OtherProfile({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('places');
  return (
    <QueryView query={useProfile(userId)}>
      {profile =>
        profile ? (
          <ProfileView
            profile={profile}
            remarks={
              profile.restricted && <Remark icon="lock-outline">{t('profile.restricted')}</Remark>
            }
            announcements={<AnnouncementsBy userId={profile.id} />}
          />
        ) : (
          <HiddenProfile userId={userId} />
        )
      }
    </QueryView>
  );
}

function HiddenProfile({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation(['places', 'social']);
  const unblock = useUnblockUser();
  const blockedUser = useBlockedUsers().data?.users.find(({ id }) => id === userId);
  if (blockedUser) {
    return (
      <EmptyState
        icon="cancel"
        title={t('social:block.done', { name: blockedUser.name ?? t('social:unnamedUser') })}
        action={{
          label: t('social:blocked.unblock'),
          busy: unblock.isPending,
          onPress: () => unblock.mutate(userId),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="lock-outline"
      title={t('profile.unseen.title')}
      text={t('profile.unseen.text')}
    >
      <FollowButton needsApproval type="user" id={userId} />
    </EmptyState>
  );
}
