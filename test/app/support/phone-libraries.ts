// The libraries that phone/ imports. Those that ship no mock are replaced at their native edge.
import { Modal, NativeModules, Platform } from 'react-native';
import { wipePhone } from './blob-util.ts';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn((_found, denied) => denied()),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-blob-util', () => jest.requireActual('./blob-util.ts').blobUtil);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

NativeModules.RNDocumentPicker = { pick: jest.fn(), keepLocalCopy: jest.fn() };

const keychain = new Map<string, { username: string; password: string }>();

NativeModules.RNKeychainManager = {
  setGenericPasswordForOptions: async ({ service }, username, password) => {
    keychain.set(service, { username, password });
    return { service };
  },
  getGenericPasswordForOptions: async ({ service }) => keychain.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => keychain.delete(service),
  getAllGenericPasswordServices: async () => [...keychain.keys()],
};

NativeModules.RNDatePicker = {
  openPicker: jest.fn(),
  closePicker: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

// The preset's Modal mock never calls `onDismiss`, which iOS does.
Modal.prototype.componentDidUpdate = function (previousProps) {
  if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible)
    this.props.onDismiss?.();
};

afterEach(() => keychain.clear());
afterEach(wipePhone);
