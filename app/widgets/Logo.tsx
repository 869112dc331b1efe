import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

/** The geometry of the app icon: two arcs of seats around a conductor. Lengths are in % of its width. */
const ARCS = [
  { radius: 42, degrees: [0, 30, 60, 90, 120, 150, 180], tone: 'accent' },
  { radius: 22, degrees: [0, 60, 120, 180], tone: 'accent' },
  { radius: 0, degrees: [0], tone: 'ink' },
] as const;
const DOT_RADIUS = 7.5;
const CENTER = 50;

const DOTS = ARCS.flatMap(({ radius, degrees, tone }) =>
  degrees.map(angle => ({
    tone,
    left: CENTER + radius * Math.cos((angle * Math.PI) / 180) - DOT_RADIUS,
    top: CENTER - radius * Math.sin((angle * Math.PI) / 180) - DOT_RADIUS,
  })),
);

export function Logo({ width }: { width: number }): ReactNode {
  const theme = useTheme();
  const scale = width / 100;
  return (
    <View aria-hidden style={{ width, height: (CENTER + DOT_RADIUS) * scale }}>
      {DOTS.map(({ tone, left, top }, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: left * scale,
            top: top * scale,
            width: 2 * DOT_RADIUS * scale,
            height: 2 * DOT_RADIUS * scale,
            borderRadius: DOT_RADIUS * scale,
            backgroundColor: theme[tone],
          }}
        />
      ))}
    </View>
  );
}
