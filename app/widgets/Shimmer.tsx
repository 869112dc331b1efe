import type { ComponentClass, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import { useTheme } from 'styled-components/native';
import { useDevice } from '../contexts/device.tsx';
import type { GradientProps } from '../services/device.ts';
import { Padded, Stack } from '../theme/primitives.ts';
import { useReducedMotion } from './use-reduced-motion.ts';

const TITLE_WIDTHS = [180, 220, 150, 200];

/** The outline of a few rows, while the real ones load. */
export function Shimmer(): ReactNode {
  const { t } = useTranslation();
  const { Gradient } = useDevice().views;
  const { panel, line } = useTheme();
  const isMotionReduced = useReducedMotion();
  const look = {
    // The library's types ask for a class, but it draws any component.
    LinearGradient: Gradient as ComponentClass<GradientProps>,
    shimmerColors: [panel, line, panel],
    isInteraction: false,
    stopAutoRun: isMotionReduced,
  };
  return (
    <Padded $gap={24} accessible role="progressbar" aria-label={t('loading')}>
      {TITLE_WIDTHS.map(width => (
        <Stack key={width}>
          <ShimmerPlaceholder {...look} width={width} height={22} />
          <ShimmerPlaceholder {...look} width={280} height={16} />
        </Stack>
      ))}
    </Padded>
  );
}
