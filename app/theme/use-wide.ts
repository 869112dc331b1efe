import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from './measures.ts';

export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
