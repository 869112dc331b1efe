import type { Substitution } from '@ripieno/contract/substitutions/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideOffers } from '../../model/substitutions.ts';
import { Body, Stack } from '../../theme/primitives.ts';
import { DecisionButtons } from '../../widgets/DecisionButtons.tsx';

export function ApprovalPanel({ substitution }: { substitution: Substitution }): ReactNode {
  const { t } = useTranslation('substitutions');
  const approve = useDecideOffers(substitution.id, 'approve');
  const reject = useDecideOffers(substitution.id, 'reject');
  const offers = substitution.offers.filter(offer => offer.state === 'awaiting_approval');
  if (offers.length === 0) return null;

  const userIds = offers.map(offer => offer.userId);
  return (
    <Stack>
      <Body>{t('approval.question', { names: offers.map(offer => offer.name).join(', ') })}</Body>
      <DecisionButtons
        accept={{
          label: t('approval.approve'),
          busy: approve.isPending,
          onPress: () => approve.mutate({ userIds }),
        }}
        decline={{
          label: t('approval.reject'),
          busy: reject.isPending,
          onPress: () => reject.mutate({ userIds }),
        }}
      />
    </Stack>
  );
}
