import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanEditing } from '../../../model/plan-editing.ts';
import { Detail, Padded, Strong } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';

export function StandsPanel({
  editing,
  shared,
}: {
  editing: PlanEditing;
  shared: number;
}): ReactNode {
  const { t } = useTranslation('seating');
  const { seats } = editing.arrangement;
  return (
    <Padded>
      <Strong>{t('stands.needed', { count: seats.length - shared })}</Strong>
      <Detail>{t('stands.text')}</Detail>
      <Button
        label={t('stands.clear')}
        disabled={shared === 0}
        onPress={() => editing.edit({ seats: seats.map(seat => ({ ...seat, standId: null })) })}
      />
    </Padded>
  );
}
