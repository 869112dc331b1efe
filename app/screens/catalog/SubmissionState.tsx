import type { Piece } from '@ripieno/contract/music/pieces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Remark } from '../../widgets/Remark.tsx';

/** Says what became of a submitted piece, in a row. An approved one needs no remark. */
export function SubmissionState({ state }: Pick<Piece, 'state'>): ReactNode {
  const { t } = useTranslation('music');
  if (state === 'approved') return null;
  return (
    <Remark icon={state === 'pending' ? 'timer-sand' : 'eye-off-outline'}>
      {t(`state.${state}`)}
    </Remark>
  );
}
