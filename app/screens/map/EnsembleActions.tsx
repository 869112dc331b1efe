import { useNavigation } from '@react-navigation/native';
import type { NearbyEnsemble } from '@ripieno/contract/places/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { FollowButton } from '../follows/FollowButton.tsx';

/** What can be done with an ensemble found on the map. */
export function EnsembleActions({ ensemble }: { ensemble: NearbyEnsemble }): ReactNode {
  const { t } = useTranslation(['places', 'social']);
  const navigation = useNavigation();
  const mayJoin = useUser().kind === 'musician' && !ensemble.membership;
  return (
    <ButtonRow>
      <FollowButton key={ensemble.id} type="ensemble" id={ensemble.id} />
      <Button
        icon="earth"
        label={t('social:publicPage.title')}
        onPress={() => navigation.navigate('PublicPage', { ensembleId: ensemble.id })}
      />
      {mayJoin && (
        <Button
          icon="account-plus-outline"
          label={t('nearby.askToJoin')}
          onPress={() => navigation.navigate('RequestToJoin', { ensembleId: ensemble.id })}
        />
      )}
    </ButtonRow>
  );
}
