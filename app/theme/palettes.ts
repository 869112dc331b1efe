import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@ripieno/contract/colors';

export interface Palette extends Colors {
  isDark: boolean;
  danger: string;
  /** Dims the screen behind a dialog. */
  veil: string;
}

/** The colours that text and icons may take: each is readable on `ground` and on `panel`. */
export type Tone = 'ink' | 'muted' | 'accent' | 'yes' | 'late' | 'no' | 'danger';

export const DARK: Palette = {
  ...DARK_COLORS,
  isDark: true,
  danger: DARK_COLORS.no,
  veil: '#000000b3',
};

export const LIGHT: Palette = {
  ...LIGHT_COLORS,
  isDark: false,
  danger: LIGHT_COLORS.no,
  veil: '#00000073',
};
