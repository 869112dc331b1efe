import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '@ripieno/contract/durations';
import axios from 'axios';
import type { ServerProblem } from '../../app/services/device.ts';
import { THEME_STORAGE_KEY } from '../../app/theme/theme-choice.tsx';
import { phoneFiles } from './files.ts';
import { PERMISSION_REQUESTED_KEY } from './notifier.ts';

const STORAGE_KEY = 'server-url';
/** The stored values that belong to the device. All others belong to the current server. */
const DEVICE_KEYS = [THEME_STORAGE_KEY, PERMISSION_REQUESTED_KEY];
const HEALTH_TIMEOUT = 10 * SECOND;
// React Native's URL class neither validates nor normalizes a host.
const ADDRESS = /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*(?::\d{1,5})?)(?:[/?#]|$)/;

/** Returns the origin of `address`, which is a host name or any link to the server, or null. */
export function parseServerUrl(address: string): string | null {
  const [, scheme = 'https', host] = ADDRESS.exec(address.trim().toLowerCase()) ?? [];
  return host ? `${scheme}://${host}` : null;
}

/** Accepts `http://` only if `defaultUrl` uses it too, which a release build's cannot. */
export async function findServerProblem(
  serverUrl: string,
  defaultUrl: string,
): Promise<ServerProblem | null> {
  if (serverUrl.startsWith('http://') && !defaultUrl.startsWith('http://')) return 'insecure';
  const response = await axios
    .get<{ service?: string } | null>(`${serverUrl}/health`, {
      timeout: HEALTH_TIMEOUT,
      validateStatus: status => status < 500,
    })
    .catch(() => null);
  if (!response) return 'unreachable';
  return response.data?.service === 'ripieno' ? null : 'notRipieno';
}

export const loadServerUrl = (): Promise<string | null> => AsyncStorage.getItem(STORAGE_KEY);

/** Deletes the previous server's data first, so that none is shown for or sent to `serverUrl`. */
export async function replaceServerUrl(serverUrl: string, defaultUrl: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await phoneFiles.persistent.clear();
  await phoneFiles.temporary.clear();
  await AsyncStorage.removeMany(keys.filter(key => !DEVICE_KEYS.includes(key)));
  // `defaultUrl` is not stored, so that an update of the app can change it.
  if (serverUrl !== defaultUrl) await AsyncStorage.setItem(STORAGE_KEY, serverUrl);
}
