import { LAYOUTS, type Layout } from '@ripieno/contract/seating/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';

export function LayoutChoice({
  value,
  onChange,
}: {
  value: Layout;
  onChange(layout: Layout): void;
}): ReactNode {
  const { t } = useTranslation('seating');
  return (
    <ButtonRow alwaysJustify role="radiogroup" aria-label={t('layout')}>
      {LAYOUTS.map(layout => (
        <Button
          key={layout}
          role="radio"
          label={t(`layouts.${layout}`)}
          chosen={layout === value}
          quiet
          onPress={() => layout !== value && onChange(layout)}
        />
      ))}
    </ButtonRow>
  );
}
