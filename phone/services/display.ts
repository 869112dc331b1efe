import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { StatusBar } from 'react-native';
import type { Display } from '../../app/services/device-files.ts';

// The next piece may open before the last one has closed.
let wakeful = 0;

export const phoneDisplay: Display = {
  keepAwake() {
    if (++wakeful === 1) activateKeepAwake();
    return () => {
      if (--wakeful === 0) deactivateKeepAwake();
    };
  },

  fillScreen() {
    const entry = StatusBar.pushStackEntry({ hidden: true });
    return () => StatusBar.popStackEntry(entry);
  },
};
