import { timeoutManager } from '@tanstack/react-query';
import { configure, renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry, Linking } from 'react-native';
import { rememberSignIn } from '../../../app/services/remembered-sign-in.ts';
import { keychainVault } from '../../../phone/services/keychain-vault.ts';
import type { Person } from '../../contract/support/scenes.ts';
import type { MemoryServer } from '../../memory-server/server.ts';

// With an empty Jest cache, the first query for a lazy screen also waits for Babel to compile it.
configure({ asyncUtilTimeout: 90_000 });

// React captures a stack for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

// The cache's half-hour timers would keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

function registeredBy(
  entryFile: string,
): ComponentType<{ serverUrl: string; lacksMapKey?: boolean }> {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual(entryFile);
  return register.mock.lastCall[1]();
}

const ROOTS = {
  release: registeredBy('../../../index.js'),
  debug: registeredBy('../../../dev/client/phone.tsx'),
};

interface Launch {
  /** Who was signed in when the app last ran. */
  as?: Person;
  /** The path of the link that starts the app, such as `/members`. */
  at?: string;
  /** The whole URL that starts the app. The `ripieno://` link to `at` by default. */
  initialUrl?: string;
  /** A debug build has the local push gateway. */
  build?: keyof typeof ROOTS;
  lacksMapKey?: boolean;
}

/** Starts the app from its real entry file, as a phone would. */
export async function mountApp(
  server: MemoryServer,
  { as, at, initialUrl = at && `ripieno:/${at}`, build = 'release', lacksMapKey }: Launch = {},
) {
  if (as) {
    const { accessToken, refreshToken, user } = as;
    await keychainVault(server.url).write({ accessToken, refreshToken });
    await rememberSignIn({ user });
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl ?? null);
  const Root = ROOTS[build];
  await renderAsync(<Root serverUrl={server.url} lacksMapKey={lacksMapKey} />);
}
