import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from './measures.ts';
import { useFontScale } from './use-font-scale.ts';

/** The breakpoint grows with the font scale, since larger text needs wider panes. */
export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM * Math.max(1, useFontScale());
}
