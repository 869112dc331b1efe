import Clipboard from '@react-native-clipboard/clipboard';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { Device } from '../app/services/device.ts';
import { phoneDisplay } from './services/display.ts';
import { phoneFiles } from './services/files.ts';
import { keychainVault } from './services/keychain-vault.ts';
import { locate } from './services/locate.ts';
import { watchNetwork } from './services/network.ts';
import { notifier } from './services/notifier.ts';
import { Gradient } from './views/Gradient.tsx';
import { MediaView } from './views/MediaView.tsx';
import { Modal } from './views/Modal.tsx';
import { DateInput, TimeInput } from './views/MomentInput.tsx';
import { StackNavigator, TabNavigator } from './views/navigators.tsx';
import { PhoneMap } from './views/PhoneMap.tsx';
import { PdfView } from './views/PdfView.tsx';

const HAPTICS = {
  selection: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function phoneDevice(serverUrl: string): Device {
  return {
    serverUrl,
    vault: keychainVault(serverUrl),
    copyText: async text => Clipboard.setString(text),
    haptic: kind => trigger(HAPTICS[kind]),
    openUrl: url => Linking.openURL(url),
    languages: () => getLocales().map(locale => locale.languageTag),
    timeZone: getTimeZone,
    locate,
    watchNetwork,
    hideSplash: () => void BootSplash.hide({ fade: true }),
    notifier,
    files: phoneFiles,
    display: phoneDisplay,
    views: {
      Glyph: MaterialDesignIcons,
      DateInput,
      TimeInput,
      Gradient,
      MapView: PhoneMap,
      MediaView,
      Modal,
      PdfView,
      StackNavigator,
      TabNavigator,
    },
  };
}
