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
  return {
    usesCookie: false,
    async read() {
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
    },
    async clear() {
      await resetGenericPassword({ service });
    },
  };
}
