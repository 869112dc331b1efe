import type { ReceivedOffer } from '@ripieno/contract/substitutions/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceivedOffer, useRetractAcceptance } from '../../model/substitutions.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Detail } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { OfferButtons } from './OfferButtons.tsx';
import { OfferOverlaps } from './OfferOverlaps.tsx';
import { SubstituteParts } from './SubstituteParts.tsx';
import { SummaryFacts } from './SummaryFacts.tsx';

function RetractButton({ offer }: { offer: ReceivedOffer }): ReactNode {
  const { t } = useTranslation('substitutions');
  const confirm = useConfirm();
  const retract = useRetractAcceptance(offer.id);

  async function confirmRetraction(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('offer.backOutQuestion'),
      text: t('offer.backOutText', { role: offer.roleName, ensemble: offer.ensembleName }),
      confirmLabel: t('offer.backOut'),
      danger: true,
    });
    if (isConfirmed) retract.mutate();
  }

  return (
    <Button
      tone="danger"
      icon="close"
      label={t('offer.backOut')}
      busy={retract.isPending}
      onPress={() => void confirmRetraction()}
    />
  );
}

export default function OfferScreen({
  route,
  navigation,
}: ScreenProps<'SubstitutionOffer'>): ReactNode {
  const { t } = useTranslation('substitutions');
  const query = useReceivedOffer(route.params.offerId);
  const offer = query.data;
  if (!offer) return <WaitingScreen title={t('home.offers')} queries={[query]} />;

  const isOpen = offer.state === 'open';
  const isAccepted = offer.state === 'accepted';
  return (
    <Screen
      layout="form"
      title={offer.roleName}
      subtitle={offer.ensembleName}
      footer={isOpen && <OfferButtons offer={offer} />}
      onRefresh={query.refetch}
    >
      <Notice tone={isAccepted ? 'yes' : 'accent'}>{t(`offer.states.${offer.state}`)}</Notice>
      {isAccepted && <SubstituteParts offer={offer} />}
      {isOpen && <OfferOverlaps offer={offer} />}
      <SummaryFacts summary={offer} />
      {isOpen && !offer.isMember && <Detail>{t('offer.disclosure')}</Detail>}
      {isAccepted && (
        <>
          <Detail>{t('offer.eventsOnHome')}</Detail>
          <Button
            icon="calendar-sync-outline"
            label={t('offer.calendar')}
            onPress={() => navigation.navigate('CalendarFeed')}
          />
          <RetractButton offer={offer} />
        </>
      )}
    </Screen>
  );
}
