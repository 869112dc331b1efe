import { useNavigation } from '@react-navigation/native';
import type { Profile } from '@ripieno/contract/places/profiles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';

/** The buttons below a profile's name, for its owner and for visitors. */
export function ProfileActions({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const isOwn = useUser().id === profile.id;
  return (
    <Inline $wrap>
      {isOwn && (
        <Button
          filled={profile.instruments.length === 0}
          icon="pencil-outline"
          label={t('profileEditor.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
    </Inline>
  );
}
