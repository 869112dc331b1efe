import type { Pin } from '@ripieno/contract/places/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { sizeOf } from '../../model/map-geometry.ts';
import { GUTTER } from '../../theme/measures.ts';
import { Caption, Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';

const Bar = styled(Inline)`
  padding: 0px 4px 0px ${GUTTER}px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.line};
`;

/** Above the list, while that shows what one pin holds. */
export function PinHeading({ pin, onClose }: { pin: Pin; onClose(): void }): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  return (
    <Bar $spread>
      <Caption role="heading" aria-level={2}>
        {t('nearby.atPin', { count: sizeOf(pin) })}
      </Caption>
      <Button bare iconOnly icon="close" label={t('common:close')} onPress={onClose} />
    </Bar>
  );
}
