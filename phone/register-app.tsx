import { useMemo, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import manifest from '../app.json';
import { App } from '../app/App.tsx';
import type { Device } from '../app/services/device.ts';
import { listenForNotificationTaps } from './services/notifier.ts';

/** What MainActivity and AppDelegate pass on from the build's settings. */
interface LaunchProps {
  serverUrl: string;
  /** Android's map ends the app when it is drawn without a key. */
  lacksMapKey?: boolean;
}

export function registerApp(deviceFor: (serverUrl: string) => Device): void {
  function Root({ serverUrl, lacksMapKey }: LaunchProps): ReactElement {
    const device = useMemo(() => {
      const whole = deviceFor(serverUrl.replace(/\/+$/, ''));
      return lacksMapKey ? { ...whole, views: { ...whole.views, MapView: undefined } } : whole;
    }, [serverUrl, lacksMapKey]);
    return <App device={device} />;
  }

  listenForNotificationTaps();
  AppRegistry.registerComponent(manifest.name, () => Root);
}
