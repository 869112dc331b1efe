// Hermes lacks Intl.PluralRules, with which i18next selects a plural form.
import 'intl-pluralrules';
import { useMemo, type ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import manifest from '../app.json';
import { App } from '../app/App.tsx';
import type { Device } from '../app/services/device.ts';
import { listenForNotificationTaps } from './services/notifier.ts';
import { useServerSelection } from './use-server-selection.ts';

/** The build settings that MainActivity and SceneDelegate pass to the root component. */
interface LaunchProps {
  /** Applies until the user selects another server on the sign-in screen. */
  serverUrl: string;
  /** Android's map crashes the app when it is rendered without an API key. */
  lacksMapKey?: boolean;
}

export function registerApp(createDevice: (serverUrl: string) => Device): void {
  function Root({ serverUrl: defaultUrl, lacksMapKey }: LaunchProps): ReactNode {
    const { serverUrl, serverSelector } = useServerSelection(defaultUrl.replace(/\/+$/, ''));
    const device = useMemo((): Device | undefined => {
      if (!serverUrl) return undefined;
      const { views, ...services } = createDevice(serverUrl);
      const MapView = lacksMapKey ? undefined : views.MapView;
      return { ...services, serverSelector, views: { ...views, MapView } };
    }, [serverUrl, serverSelector, lacksMapKey]);
    // `key` discards the previous server's HTTP client, session and query cache.
    return device && <App key={device.serverUrl} device={device} />;
  }

  listenForNotificationTaps();
  AppRegistry.registerComponent(manifest.name, () => Root);
}
