import { useWindowDimensions } from 'react-native';
import { useWide } from '../../../theme/use-wide.ts';

/** In a landscape window, a panel below the chart would leave the chart almost no height. */
export function useHasSidePanel(): boolean {
  const { width, height } = useWindowDimensions();
  return useWide() || width > height;
}
