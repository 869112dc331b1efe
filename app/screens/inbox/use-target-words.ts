import type { MessageHead } from '@ripieno/contract/messages/messages';
import { useTranslation } from 'react-i18next';
import { useEnsembleLabel } from '../../contexts/ensemble-choice.tsx';
import { joinFacts } from '../../formatters/facts.ts';

/** "To Horns, Trumpets", with the ensemble's name for someone who has several. */
export function useTargetWords({ ensembleId, targetKind, targetNames }: MessageHead): string {
  const { t } = useTranslation('messages');
  const ensembleLabel = useEnsembleLabel(ensembleId);
  return joinFacts(
    targetNames.length > 0
      ? t('target.named', { names: targetNames.join(', ') })
      : t(`target.${targetKind}`),
    ensembleLabel,
  );
}
