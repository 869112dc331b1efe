import { lazy } from 'react';
import { askPosition } from '../app/services/ask-position.ts';
import type { Device, SessionVault, Tokens } from '../app/services/device.ts';
import { DEFAULT_BROWSER_FONT_SIZE } from '../app/theme/measures.ts';
import { browserDisplay } from './display.ts';
import { browserFiles } from './files/index.ts';
import { watchNetwork } from './network.ts';
import { browserNotifier } from './notifier.ts';
import { watchStorageKey } from './storage-events.ts';
import { warnBeforeClose } from './unsaved-work.ts';
import { Glyph } from './views/Glyph.tsx';
import { Gradient } from './views/Gradient.tsx';
import { MediaView } from './views/MediaView.tsx';
import { Modal } from './views/Modal.tsx';
import { DateInput, TimeInput } from './views/MomentInput.tsx';
import { StackNavigator, TabNavigator } from './views/navigators.tsx';
import { PdfView } from './views/pdf/PdfView.tsx';
import { ScreenContainer } from './views/ScreenContainer.tsx';

const MapView = lazy(() => import('./views/map/WebMap.tsx'));

/** The access token lives only in memory; after a reload, the cookie gets a new one. */
function memoryVault(): SessionVault {
  let held: Tokens | null = null;
  return {
    usesCookie: true,
    read: async () => held,
    async write(tokens) {
      held = tokens;
    },
    async clear() {
      held = null;
    },
  };
}

export const browserDevice: Device = {
  serverUrl: location.origin,
  vault: memoryVault(),
  notifier: browserNotifier,
  files: browserFiles,
  display: browserDisplay,
  views: {
    Glyph,
    DateInput,
    TimeInput,
    Gradient,
    MapView,
    MediaView,
    Modal,
    PdfView,
    ScreenContainer,
    StackNavigator,
    TabNavigator,
  },
  fontScale:
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE,
  copyText: async text => navigator.clipboard.writeText(text),
  languages: () => navigator.languages,
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  locate: () => askPosition(navigator.geolocation),
  watchNetwork,
  watchStorageKey,
  warnBeforeClose,
  reload: () => location.reload(),

  // A browser has neither.
  haptic() {},
  hideSplash() {},

  async openUrl(url) {
    // An address for another program, such as webcal:, would leave an empty tab behind.
    window.open(url, url.startsWith('http') ? '_blank' : '_self', 'noopener');
  },

  matchPalette(palette) {
    const { style } = document.documentElement;
    style.colorScheme = palette.isDark ? 'dark' : 'light';
    for (const key of ['ground', 'ink', 'accent'] as const)
      style.setProperty(`--${key}`, palette[key]);
    document.querySelector('meta[name=theme-color]')?.setAttribute('content', palette.panel);
  },
};
