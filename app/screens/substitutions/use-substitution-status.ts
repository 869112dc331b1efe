import type { Substitution } from '@ripieno/contract/substitutions/schemas';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/palettes.ts';
import type { IconName } from '../../widgets/Icon.tsx';

interface SubstitutionStatus {
  icon: IconName;
  tone: Tone;
  text: string;
}

export function useSubstitutionStatus({ state, offers }: Substitution): SubstitutionStatus {
  const { t } = useTranslation('substitutions');
  if (state === 'withdrawn' || state === 'ended')
    return { icon: 'information-outline', tone: 'muted', text: t(`status.${state}`) };

  const name = offers.find(offer => offer.state === 'accepted')?.name;
  if (name)
    return { icon: 'check-circle-outline', tone: 'yes', text: t('status.filled', { name }) };
  if (offers.some(offer => offer.state === 'awaiting_approval'))
    return { icon: 'shield-check-outline', tone: 'late', text: t('status.awaitingApproval') };

  const count = offers.filter(offer => offer.state === 'pending').length;
  if (count > 0)
    return { icon: 'clock-outline', tone: 'accent', text: t('status.pending', { count }) };
  return { icon: 'alert-outline', tone: 'no', text: t('status.exhausted') };
}
