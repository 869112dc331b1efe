import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByEvent } from '../../model/substitution-defaults.ts';
import { useOwnSubstitutions } from '../../model/substitutions.ts';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { SubstitutionRow } from './SubstitutionRow.tsx';

export function EventSubstitutes({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('substitutions');
  const substitutions = useOwnSubstitutions().data?.substitutions ?? [];
  const filledSubstitutions = filterByEvent(substitutions, eventId).filter(
    ({ state }) => state === 'filled',
  );
  if (filledSubstitutions.length === 0) return null;
  return (
    <>
      <GroupHeading>{t('event.substitutes', { count: filledSubstitutions.length })}</GroupHeading>
      {filledSubstitutions.map(substitution => (
        <SubstitutionRow key={substitution.id} substitution={substitution} />
      ))}
    </>
  );
}
