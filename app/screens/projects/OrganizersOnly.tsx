import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { Screen } from '../../widgets/Screen.tsx';

interface OrganizersOnlyProps {
  ensemble: EnsembleSummary;
  children: ReactNode;
}

/** No button leads a member to an editor, but a shared link can. */
export function OrganizersOnly({ ensemble, children }: OrganizersOnlyProps): ReactNode {
  const { t } = useTranslation('schedule');
  if (permits(ensemble.permission, 'organizer')) return children;
  return (
    <Screen title={ensemble.name}>
      <EmptyState
        icon="lock-outline"
        title={t('organizersOnly.title')}
        text={t('organizersOnly.text')}
      />
    </Screen>
  );
}
