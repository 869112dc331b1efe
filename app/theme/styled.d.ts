import 'styled-components/native';
import type { Palette } from './palettes.ts';

declare module 'styled-components/native' {
  export interface DefaultTheme extends Palette {
    /** The user's font scale is too large for controls to share a phone's width. */
    hasLargeText: boolean;
  }
}
