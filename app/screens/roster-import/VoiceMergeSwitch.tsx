import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportDraft } from '../../model/roster-import.ts';
import { Detail, Padded } from '../../theme/primitives.ts';
import { Switch } from '../../widgets/Switch.tsx';

export function VoiceMergeSwitch({ draft }: { draft: ImportDraft }): ReactNode {
  const { t } = useTranslation('ensembles');
  if (draft.undividedVoices.length === 0) return null;
  const voices = draft.undividedVoices.map(({ name }) => name).join(', ');
  return (
    <Padded $gap={0}>
      <Switch
        label={t('import.mergeVoices')}
        value={draft.mergedVoices.length > 0}
        onChange={draft.setMergesVoices}
      />
      <Detail>{t('import.mergeVoicesHint', { voices })}</Detail>
    </Padded>
  );
}
