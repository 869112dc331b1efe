import { useNavigation } from '@react-navigation/native';
import type { EnsembleSummary, SentInvitation } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSentInvitations } from '../../model/inviting.ts';
import { useRequests } from '../../model/requests.ts';
import { Banner } from '../../widgets/Banner.tsx';
import { useResendAction } from './use-resend-action.ts';

/** What waits for an admin, above the members. */
export function RosterNotices({ ensemble }: { ensemble: EnsembleSummary }): ReactNode {
  const { t } = useTranslation(['ensembles', 'common']);
  const navigation = useNavigation();
  const sent = useSentInvitations(ensemble);
  const waiting = useRequests(ensemble).data?.requests.length ?? 0;
  const inState = (wanted: SentInvitation['state']): SentInvitation[] =>
    sent.data?.invitations.filter(({ state }) => state === wanted) ?? [];
  const [expired, undelivered] = [inState('expired'), inState('undelivered')];
  const resend = useResendAction(ensemble.id, expired);
  const review = {
    label: t('requests.review'),
    onPress: () => navigation.navigate('Requests', { ensembleId: ensemble.id }),
  };

  return (
    <>
      {sent.isLoadingError && (
        <Banner action={{ label: t('common:retry'), onPress: () => void sent.refetch() }}>
          {t('members.invitationsFailed')}
        </Banner>
      )}

      {waiting > 0 && (
        <Banner tone="accent" icon="account-clock-outline" action={review}>
          {t('requests.count', { count: waiting })}
        </Banner>
      )}
      {expired.length > 0 && (
        <Banner tone="late" action={{ ...resend, icon: undefined }}>
          {t('members.expired', { count: expired.length })}
        </Banner>
      )}
      {undelivered.length > 0 && (
        <Banner tone="no">{t('members.undelivered', { count: undelivered.length })}</Banner>
      )}
    </>
  );
}
