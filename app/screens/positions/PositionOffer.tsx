import { useNavigation } from '@react-navigation/native';
import type { ListedPosition } from '@ripieno/contract/places/positions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Grow, Inline, Stack, Strong } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { MessageButton } from '../conversations/MessageButton.tsx';

interface PositionOfferProps {
  ensembleId: string;
  position: ListedPosition;
  mayApply: boolean;
}

/** An open position, as someone outside the ensemble sees it. */
export function PositionOffer({ ensembleId, position, mayApply }: PositionOfferProps): ReactNode {
  const { roleId, roleName, text } = position;
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  return (
    <Stack $gap={4}>
      <Inline>
        <Grow>
          <Strong>{roleName}</Strong>
        </Grow>
        {mayApply && <MessageButton to="position" id={position.id} name={roleName} />}
        {mayApply && (
          <Button
            label={t('positions.apply')}
            spokenLabel={t('positions.applyFor', { role: roleName })}
            onPress={() => navigation.navigate('RequestToJoin', { ensembleId, roleId })}
          />
        )}
      </Inline>
      {!!text && <Body $tone="muted">{text}</Body>}
    </Stack>
  );
}
