import { useNavigation } from '@react-navigation/native';
import type { Profile } from '@ripieno/contract/places/profiles';
import { screenPath } from '@ripieno/contract/screen-paths';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { SafetyMenu } from '../../widgets/reports/SafetyMenu.tsx';
import { FollowButton } from '../follows/FollowButton.tsx';
import { CopyLinkButton } from '../network/CopyLinkButton.tsx';

/** The buttons below a profile's name, for its owner and for visitors. */
export function ProfileActions({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation(['places', 'social']);
  const navigation = useNavigation();
  const { id, name, isPrivate } = profile;
  if (useUser().id !== id) {
    return (
      <ButtonRow>
        <FollowButton type="user" id={id} needsApproval={isPrivate} />
        <SafetyMenu subjectType="profile" subjectId={id} authorId={id} authorName={name} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button
        filled={profile.instruments.length === 0}
        icon="pencil-outline"
        label={t('profileEditor.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Button
        label={t('social:followers.title')}
        onPress={() => navigation.navigate('Followers')}
      />
      <CopyLinkButton path={screenPath.profile(id)} />
    </ButtonRow>
  );
}
