import { createRoot } from 'react-dom/client';
import { getI18n } from 'react-i18next';
import { App } from '../app/App.tsx';
import type { Device } from '../app/services/device.ts';
import { handleArrowKey } from './arrow-keys.ts';
import { browserDevice } from './device.ts';
import { addFonts } from './fonts.ts';
import './page.css';

/** Runs the app in the page's `#root`, on the browser's services and any that are handed in. */
export function start(extras: Partial<Device> = {}): void {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no #root element.');
  addFonts();
  // Forms are sent by script; the browser's own submit would reload the page.
  addEventListener('submit', event => event.preventDefault());
  addEventListener('keydown', handleArrowKey);
  getI18n().on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  createRoot(root).render(<App device={{ ...browserDevice, ...extras }} />);
}
