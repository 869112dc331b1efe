import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportDraft } from '../../model/roster-import.ts';
import { Padded } from '../../theme/primitives.ts';
import { Switch } from '../../widgets/Switch.tsx';

export function VoiceMergeSwitch({ draft }: { draft: ImportDraft }): ReactNode {
  const { t } = useTranslation('ensembles');
  if (draft.undividedVoices.length === 0) return null;
  const voices = draft.undividedVoices.map(({ name }) => name).join(', ');
  return (
    <Padded>
      <Switch
        label={t('import.mergeVoices')}
        hint={t('import.mergeVoicesHint', { voices })}
        value={draft.mergedVoices.length > 0}
        onChange={draft.setMergesVoices}
      />
    </Padded>
  );
}
