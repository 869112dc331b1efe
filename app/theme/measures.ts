import { Platform } from 'react-native';

export const TOUCH_TARGET = 48;
export const GUTTER = 16;
export const RADIUS = 4;
export const FORM_WIDTH = 560;
/** From this window width, tabs become a sidebar and lists sit beside their detail. */
export const WIDE_FROM = 900;

// A phone takes exactly one family name and finds missing letters by itself.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const FONT = {
  regular: `SourceSans3-Regular${FALLBACK}`,
  semibold: `SourceSans3-Semibold${FALLBACK}`,
};
