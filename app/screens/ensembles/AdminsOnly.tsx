import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { useEnsemble } from '../../model/ensembles.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { ConfirmForm } from '../accounts/ConfirmForm.tsx';

interface AdminsOnlyProps {
  ensembleId: string;
  title: string;
  /** The screen reaches other people, so the admin's own address must be confirmed. */
  reachesOthers?: boolean;
  children(ensemble: Ensemble): ReactNode;
}

/** Loads the ensemble for an admin's screen. No button leads a member there, but a link can. */
export function AdminsOnly({
  ensembleId,
  title,
  reachesOthers,
  children,
}: AdminsOnlyProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const { emailConfirmed } = useUser();
  const query = useEnsemble(ensembleId);
  const ensemble = query.data;
  if (!ensemble) return <WaitingScreen title={title} queries={[query]} />;
  const isAdmin = permits(ensemble.permission, 'admin');
  if (isAdmin && (emailConfirmed || !reachesOthers)) return children(ensemble);
  return (
    <Screen title={title} subtitle={ensemble.name} layout="form">
      {isAdmin ? (
        <>
          <Notice icon="email-outline">{t('invite.confirmFirst')}</Notice>
          <ConfirmForm />
        </>
      ) : (
        <EmptyState
          icon="lock-outline"
          title={t('adminsOnly.title')}
          text={t('adminsOnly.text', { ensemble: ensemble.name })}
        />
      )}
    </Screen>
  );
}
