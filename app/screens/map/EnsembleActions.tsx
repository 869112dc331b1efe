import { useNavigation } from '@react-navigation/native';
import type { NearbyEnsemble } from '@ripieno/contract/places/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';

/** What can be done with an ensemble found on the map. */
export function EnsembleActions({ ensemble }: { ensemble: NearbyEnsemble }): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const mayJoin = useUser().kind === 'musician' && !ensemble.membership;
  return (
    <Inline $wrap>
      {mayJoin && (
        <Button
          icon="account-plus-outline"
          label={t('nearby.askToJoin')}
          onPress={() => navigation.navigate('RequestToJoin', { ensembleId: ensemble.id })}
        />
      )}
    </Inline>
  );
}
