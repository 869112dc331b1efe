import { useNavigation } from '@react-navigation/native';
import type { Role } from '@ripieno/contract/ensembles/schemas';
import type { EnsembleType } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTextContext } from '../../formatters/text-context.ts';
import { findOpenSubstitution } from '../../model/substitution-defaults.ts';
import { useOwnSubstitutions } from '../../model/substitutions.ts';
import { Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';

interface FindPlayerButtonProps {
  eventId: string;
  role: Role;
  ensembleType: EnsembleType;
}

/** Starts a search for `role`, or opens the one that is already running. */
export function FindPlayerButton({
  eventId,
  role,
  ensembleType,
}: FindPlayerButtonProps): ReactNode {
  const { t } = useTranslation('substitutions');
  const navigation = useNavigation();
  const substitutions = useOwnSubstitutions().data?.substitutions ?? [];
  const substitutionId = findOpenSubstitution(substitutions, eventId, role.id)?.id;
  const context = getTextContext(ensembleType);
  return (
    <Inline>
      {substitutionId ? (
        <Button
          icon="clock-outline"
          label={t('event.openSearch')}
          spokenLabel={t('event.openSearchFor', { role: role.name })}
          onPress={() => navigation.navigate('Substitution', { substitutionId })}
        />
      ) : (
        <Button
          icon="account-search-outline"
          label={t('find.title', { context })}
          spokenLabel={t('event.findFor', { role: role.name, context })}
          onPress={() => navigation.navigate('FindPlayer', { eventId, roleId: role.id })}
        />
      )}
    </Inline>
  );
}
