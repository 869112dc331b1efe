import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { DataProviders } from './contexts/DataProviders.tsx';
import { DeviceProvider } from './contexts/device.tsx';
import { speakLanguage } from './locales/i18n.ts';
import { Navigation } from './navigation/Navigation.tsx';
import type { Device } from './services/device.ts';
import { ThemeChoiceProvider } from './theme/theme-choice.tsx';

const toastFailure = (message: string): void => Toast.show({ type: 'error', text1: message });

export function App({ device }: { device: Device }): ReactNode {
  const [hasLanguage, setHasLanguage] = useState(false);

  useEffect(() => {
    // If a translation cannot be fetched, the app still starts, in English.
    void speakLanguage(device.languages()).finally(() => setHasLanguage(true));
  }, [device]);

  return (
    <DeviceProvider device={device}>
      <SafeAreaProvider>
        <ThemeChoiceProvider>
          <DataProviders onFailure={toastFailure}>{hasLanguage && <Navigation />}</DataProviders>
        </ThemeChoiceProvider>
      </SafeAreaProvider>
    </DeviceProvider>
  );
}
