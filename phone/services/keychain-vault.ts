import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SessionVault, Tokens } from '../../app/services/device.ts';

/** One entry per server, so that a build for another address never sends it these tokens. */
export function keychainVault(serverUrl: string): SessionVault {
  const service = `org.ripieno.app.session.${encodeURIComponent(serverUrl)}`;
  // iOS keeps the entry after an uninstall. The marker shows that this installation wrote it.
  const markerKey = `${service}.written`;
  return {
    usesCookie: false,
    async read() {
      if (!(await AsyncStorage.getItem(markerKey))) {
        await resetGenericPassword({ service });
        return null;
      }
      const entry = await getGenericPassword({ service });
      return entry ? (JSON.parse(entry.password) as Tokens) : null;
    },
    async write(tokens) {
      await setGenericPassword('session', JSON.stringify(tokens), {
        service,
        // A refresh can end just after the phone locks, and a backup must not carry a sign-in.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await AsyncStorage.setItem(markerKey, 'yes');
    },
    async clear() {
      await resetGenericPassword({ service });
    },
  };
}
