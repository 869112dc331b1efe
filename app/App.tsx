import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { DataProviders } from './contexts/DataProviders.tsx';
import { DeviceProvider, useDevice } from './contexts/device.tsx';
import { useSession } from './contexts/session.tsx';
import { setLanguage } from './locales/i18n.ts';
import { Navigation } from './navigation/Navigation.tsx';
import type { Device } from './services/device.ts';
import { ThemeChoiceProvider } from './theme/theme-choice.tsx';

const toastFailure = (message: string): void => Toast.show({ type: 'error', text1: message });

/** Waits for the texts in the account's language or, before a sign-in, the device's. */
function InLanguage({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const chosen = useSession().user?.language;
  const [hasLanguage, setHasLanguage] = useState(false);

  useEffect(() => {
    // If a translation cannot be fetched, the app still starts, in English.
    void setLanguage(chosen ? [chosen] : device.languages())
      .catch(console.warn)
      .finally(() => setHasLanguage(true));
  }, [chosen, device]);

  return hasLanguage && children;
}

export function App({ device }: { device: Device }): ReactNode {
  return (
    <DeviceProvider device={device}>
      <SafeAreaProvider>
        <ThemeChoiceProvider>
          <DataProviders onFailure={toastFailure}>
            <InLanguage>
              <Navigation />
            </InLanguage>
          </DataProviders>
        </ThemeChoiceProvider>
      </SafeAreaProvider>
    </DeviceProvider>
  );
}
