import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychainVault } from './keychain-vault.ts';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

test('tokens outlast a restart until they are cleared', async () => {
  await keychainVault('https://band.example.org').write(TOKENS);
  const restarted = keychainVault('https://band.example.org');
  expect(await restarted.read()).toEqual(TOKENS);
  await restarted.clear();
  expect(await restarted.read()).toBeNull();
});

test("a build for another server cannot read this server's tokens", async () => {
  await keychainVault('https://band.example.org').write(TOKENS);
  expect(await keychainVault('https://choir.example.org').read()).toBeNull();
});

test('a reinstalled app does not use the tokens of the previous installation', async () => {
  await keychainVault('https://band.example.org').write(TOKENS);
  await AsyncStorage.clear();
  expect(await keychainVault('https://band.example.org').read()).toBeNull();
});
