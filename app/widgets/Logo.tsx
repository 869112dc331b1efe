import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { LOGO_DOT_RADIUS, LOGO_DOTS } from '../theme/logo.ts';

const CENTER = 50;

export function Logo({ width }: { width: number }): ReactNode {
  const theme = useTheme();
  const scale = width / 100;
  return (
    <View aria-hidden style={{ width, height: (CENTER + LOGO_DOT_RADIUS) * scale }}>
      {LOGO_DOTS.map(({ x, y, isConductor }, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: (CENTER + x - LOGO_DOT_RADIUS) * scale,
            top: (CENTER + y - LOGO_DOT_RADIUS) * scale,
            width: 2 * LOGO_DOT_RADIUS * scale,
            height: 2 * LOGO_DOT_RADIUS * scale,
            borderRadius: LOGO_DOT_RADIUS * scale,
            backgroundColor: isConductor ? theme.ink : theme.accent,
          }}
        />
      ))}
    </View>
  );
}
