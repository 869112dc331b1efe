import type { ReactNode } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../../app/services/device.ts';

export function Gradient(props: GradientProps): ReactNode {
  return <LinearGradient {...props} />;
}
