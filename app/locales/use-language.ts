import i18next from 'i18next';
import { useSyncExternalStore } from 'react';

function subscribeToLanguage(listener: () => void): () => void {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

/** The current language. Cheaper than `useTranslation`, which copies the i18next instance on mount. */
export function useLanguage(): string {
  return useSyncExternalStore(subscribeToLanguage, () => i18next.language);
}
