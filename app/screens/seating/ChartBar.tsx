import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { GUTTER } from '../../theme/measures.ts';
import { Detail, Grow, Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import type { Camera } from '../../widgets/chart/use-camera.ts';

interface ChartBarProps {
  camera: Camera;
  /** About the chosen seat or player. */
  caption?: string;
  hint: string;
  action?: ReactNode;
}

const Bar = styled(Inline)`
  padding: 0px 4px 0px ${GUTTER}px;
`;

export function ChartBar({
  camera: { zoomIn, zoomOut },
  caption,
  hint,
  action,
}: ChartBarProps): ReactNode {
  const { t } = useTranslation('seating');
  return (
    <Bar $gap={0}>
      <Grow aria-live="polite">
        <Detail $tone={caption ? 'ink' : 'muted'} numberOfLines={3}>
          {caption ?? hint}
        </Detail>
      </Grow>
      <Button
        bare
        iconOnly
        icon="magnify-minus-outline"
        label={t('zoomOut')}
        disabled={!zoomOut}
        onPress={() => zoomOut?.()}
      />
      <Button
        bare
        iconOnly
        icon="magnify-plus-outline"
        label={t('zoomIn')}
        disabled={!zoomIn}
        onPress={() => zoomIn?.()}
      />
      {action}
    </Bar>
  );
}
