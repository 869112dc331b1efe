import { Platform } from 'react-native';

export const TOUCH_TARGET = 48;
export const GUTTER = 16;
export const RADIUS = 4;
export const FORM_WIDTH = 560;
/** From this window width, tabs become a sidebar and lists sit beside their detail. */
export const WIDE_FROM = 900;

export const DEFAULT_BROWSER_FONT_SIZE = 16;

/** A CSS length that follows the user's text size. Phones scale px text; browsers scale only rem. */
export function toFontLength(pixels: number): string {
  return Platform.OS === 'web' ? `${pixels / DEFAULT_BROWSER_FONT_SIZE}rem` : `${pixels}px`;
}

/** The limit for titles, which are large already, and for the tab bar, which cannot wrap. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** For text with `maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}`, a prop that browsers ignore. */
export function toCappedFontLength(pixels: number): string {
  const length = toFontLength(pixels);
  return Platform.OS === 'web' ? `min(${length}, ${pixels * MAX_BAR_FONT_SCALE}px)` : length;
}

// A phone takes exactly one family name and finds missing letters by itself.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const FONT = {
  regular: `SourceSans3-Regular${FALLBACK}`,
  semibold: `SourceSans3-Semibold${FALLBACK}`,
};
