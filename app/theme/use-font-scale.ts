import { useWindowDimensions } from 'react-native';
import { useDevice } from '../contexts/device.tsx';

/** The user's text size as a multiple of the default. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return useDevice().fontScale ?? fontScale;
}
