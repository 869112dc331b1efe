import 'styled-components/native';
import type { Palette } from './palettes.ts';

declare module 'styled-components/native' {
  export interface DefaultTheme extends Palette {}
}
