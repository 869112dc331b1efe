export interface Palette {
  isDark: boolean;
  ground: string;
  panel: string;
  line: string;
  ink: string;
  muted: string;
  accent: string;
  yes: string;
  late: string;
  no: string;
  danger: string;
  /** Dims the screen behind a dialog. */
  veil: string;
}

/** The colours that text and icons may take: each is readable on `ground` and on `panel`. */
export type Tone = 'ink' | 'muted' | 'accent' | 'yes' | 'late' | 'no' | 'danger';

export const DARK: Palette = {
  isDark: true,
  ground: '#000000',
  panel: '#1c1f20',
  line: '#33393a',
  ink: '#ffffff',
  muted: '#a3abad',
  accent: '#5f9ea0',
  yes: '#58b368',
  late: '#daa520',
  no: '#ec7477',
  danger: '#ec7477',
  veil: '#000000b3',
};

export const LIGHT: Palette = {
  isDark: false,
  ground: '#ffffff',
  panel: '#eceff0',
  line: '#cfd5d6',
  ink: '#000000',
  muted: '#565e60',
  accent: '#2f6f72',
  yes: '#1d7433',
  late: '#805d00',
  no: '#9b1c1c',
  danger: '#9b1c1c',
  veil: '#00000073',
};
