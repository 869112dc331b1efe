import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LIGHT } from '../../theme/palettes.ts';
import { Stack } from '../../theme/primitives.ts';

/** In modules: scanners need this much clear space. */
const MARGIN = 4;
const SIDE = 280;

/** Dark on light in either theme, since not every scanner reads the reverse. */
export function QrCode({
  size,
  path,
  label,
}: {
  size: number;
  path: string;
  label: string;
}): ReactNode {
  const span = size + 2 * MARGIN;
  return (
    <Stack $center accessible role="img" aria-label={label}>
      <Svg
        width={SIDE - (SIDE % span)}
        height={SIDE - (SIDE % span)}
        viewBox={`${-MARGIN} ${-MARGIN} ${span} ${span}`}
      >
        <Rect x={-MARGIN} y={-MARGIN} width={span} height={span} fill={LIGHT.ground} />
        <Path d={path} fill={LIGHT.ink} />
      </Svg>
    </Stack>
  );
}
