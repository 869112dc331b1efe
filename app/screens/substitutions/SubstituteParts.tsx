import { useNavigation } from '@react-navigation/native';
import type { Folder } from '@ripieno/contract/music/parts';
import type { ReceivedOffer } from '@ripieno/contract/substitutions/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { joinFacts } from '../../formatters/facts.ts';
import { useMyParts } from '../../model/parts.ts';
import { Body, Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { EventFact } from '../events/EventFact.tsx';

const ButtonList = styled(Stack)`
  padding-top: 8px;
`;

function PartButtons({
  folders,
  roleId,
}: {
  folders: readonly Folder[];
  roleId: string;
}): ReactNode {
  const { t } = useTranslation('substitutions');
  const navigation = useNavigation();
  const roleParts = folders
    .flatMap(({ projectId, pieces }) => pieces.map(piece => ({ ...piece, projectId })))
    .flatMap(({ projectId, title, parts }) => parts.map(part => ({ ...part, projectId, title })))
    .filter(part => part.roleId === roleId);
  if (roleParts.length === 0) return <Body $tone="muted">{t('offer.noParts')}</Body>;
  return (
    <ButtonList>
      {roleParts.map(({ id: partId, pieceId, projectId, title, label }) => (
        <Button
          key={`${projectId} ${partId}`}
          label={joinFacts(title, label)}
          onPress={() =>
            navigation.navigate('Part', { pieceId, partId, projectId: projectId ?? undefined })
          }
        />
      ))}
    </ButtonList>
  );
}

export function SubstituteParts({ offer }: { offer: ReceivedOffer }): ReactNode {
  const { t } = useTranslation('substitutions');
  return (
    <EventFact icon="book-open-page-variant-outline" label={t('facts.parts')}>
      <QueryView query={useMyParts()}>
        {({ folders }) => <PartButtons folders={folders} roleId={offer.roleId} />}
      </QueryView>
    </EventFact>
  );
}
