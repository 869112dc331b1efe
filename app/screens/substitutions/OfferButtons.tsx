import type { ReceivedOffer } from '@ripieno/contract/substitutions/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcceptOffer, useDeclineOffer } from '../../model/substitutions.ts';
import { useConfirm } from '../../widgets/confirm.tsx';
import { DecisionButtons } from '../../widgets/DecisionButtons.tsx';

interface OfferButtonsProps {
  offer: ReceivedOffer;
  onAccepted?(): void;
}

export function OfferButtons({ offer, onAccepted }: OfferButtonsProps): ReactNode {
  const { t } = useTranslation('substitutions');
  const confirm = useConfirm();
  const accept = useAcceptOffer(offer, onAccepted);
  const decline = useDeclineOffer(offer.id);
  const values = { role: offer.roleName, ensemble: offer.ensembleName };

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('offer.declineQuestion'),
      text: t('offer.declineText', values),
      confirmLabel: t('offer.decline'),
    });
    if (isConfirmed) decline.mutate();
  }

  return (
    <DecisionButtons
      label={t('offer.question', values)}
      accept={{ label: t('offer.accept'), busy: accept.isPending, onPress: () => accept.mutate() }}
      decline={{
        label: t('offer.decline'),
        busy: decline.isPending,
        onPress: () => void confirmDecline(),
      }}
    />
  );
}
