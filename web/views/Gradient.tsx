import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GradientProps } from '../../app/services/device.ts';

export function Gradient({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
}: GradientProps): ReactNode {
  const [across, down] = [end.x - start.x, end.y - start.y];
  const [from, span] = Math.abs(across) > Math.abs(down) ? [start.x, across] : [start.y, down];
  const stops = colors.map((colour, index) => {
    const at = from + span * (locations?.[index] ?? index / (colors.length - 1));
    return `${colour} ${100 * (span < 0 ? 1 - at : at)}%`;
  });
  const background = `linear-gradient(${Math.atan2(across, -down)}rad, ${stops.join()})`;
  return (
    <View style={style}>
      <div style={{ flex: 1, background }} />
    </View>
  );
}
