import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../../app/services/device.ts';

// By default NetInfo polls a Google URL on iOS. The app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** `isConnected` is null while the state is unknown, which counts as connected. */
export const watchNetwork: Device['watchNetwork'] = listener =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
