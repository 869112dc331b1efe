import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { THEME_STORAGE_KEY } from '../../../app/theme/theme-choice.tsx';
import { keychainVault } from '../../../phone/services/keychain-vault.ts';
import { signUpConfirmed } from '../../contract/support/scenes.ts';
import { startMemoryServer, type MemoryServer } from '../../memory-server/server.ts';
import { mountApp } from '../support/mount-app.tsx';
import { fillIn, press } from '../support/queries.ts';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const defaultServer = serverForEachTest();
let otherServer: MemoryServer;

beforeEach(async () => {
  otherServer = await startMemoryServer();
  await mountApp(defaultServer);
});
afterEach(() => otherServer.close());

const findServerLabel = ({ url }: MemoryServer) => screen.findByText(`Server: ${url}`);

async function submitAddress(address: string) {
  await press('Change server');
  await fillIn('Server address', address);
  await press('Connect');
}

async function selectOtherServer() {
  await submitAddress(`${otherServer.url}/app/join/token`);
  await findServerLabel(otherServer);
}

test('a sign-in goes to the selected server and is stored under its URL', async () => {
  const { user, password } = await signUpConfirmed(otherServer);
  await selectOtherServer();
  await fillIn('Email address', user.email);
  await fillIn('Password', password);
  await press('Sign in');
  await screen.findByText('Projects');
  expect(await keychainVault(otherServer.url).read()).not.toBeNull();
  expect(await keychainVault(defaultServer.url).read()).toBeNull();
});

test('the selected server survives a restart', async () => {
  await selectOtherServer();
  await screen.unmountAsync();
  await mountApp(defaultServer);
  expect(await findServerLabel(otherServer)).toBeOnTheScreen();
});

test("one button restores the build's server", async () => {
  await selectOtherServer();
  await press('Change server');
  await press(`Go back to ${defaultServer.url}`);
  expect(await findServerLabel(defaultServer)).toBeOnTheScreen();
});

test("selecting a server deletes the previous server's data", async () => {
  await AsyncStorage.setItem('draft:user:message', '"Dear all"');
  await selectOtherServer();
  expect(await AsyncStorage.getItem('draft:user:message')).toBeNull();
});

test('selecting a server keeps the theme', async () => {
  await AsyncStorage.setItem(THEME_STORAGE_KEY, 'light');
  await selectOtherServer();
  expect(await AsyncStorage.getItem(THEME_STORAGE_KEY)).toBe('light');
});

test('an unreachable server is rejected', async () => {
  otherServer.faults.unreachable();
  await submitAddress(otherServer.url);
  expect(await screen.findByText(/^This server cannot be reached/)).toBeOnTheScreen();
});

test('a server without the health route is rejected', async () => {
  otherServer.faults.refuse('GET /health', 'not_found');
  await submitAddress(otherServer.url);
  expect(await screen.findByText(/^There is no Ripieno server/)).toBeOnTheScreen();
});
