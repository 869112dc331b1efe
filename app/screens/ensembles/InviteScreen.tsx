import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { useEnsemble } from '../../model/ensembles.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { ConfirmForm } from '../accounts/ConfirmForm.tsx';
import { InviteForm } from './InviteForm.tsx';

function InviteStep({ ensemble }: { ensemble: Ensemble }): ReactNode {
  const { t } = useTranslation('ensembles');
  const { emailConfirmed } = useUser();
  if (!permits(ensemble.permission, 'admin')) {
    return (
      <EmptyState
        icon="lock-outline"
        title={t('invite.adminsOnly')}
        text={t('invite.adminsOnlyText', { ensemble: ensemble.name })}
      />
    );
  }
  if (emailConfirmed) return <InviteForm ensemble={ensemble} />;
  return (
    <>
      <Notice icon="email-outline">{t('invite.confirmFirst')}</Notice>
      <ConfirmForm />
    </>
  );
}

export default function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  const { t } = useTranslation('ensembles');
  const query = useEnsemble(route.params.ensembleId);
  return (
    <Screen title={t('invite.title')} subtitle={query.data?.name} layout="form">
      <QueryView query={query}>{ensemble => <InviteStep ensemble={ensemble} />}</QueryView>
    </Screen>
  );
}
