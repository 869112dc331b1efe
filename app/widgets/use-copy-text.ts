import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useDevice } from '../contexts/device.tsx';

/** Returns a function that copies `text` to the clipboard and shows the result as a toast. */
export function useCopyText(successMessage: string): (text: string) => void {
  const { t } = useTranslation();
  const device = useDevice();
  return text => {
    device.copyText(text).then(
      () => Toast.show({ type: 'success', text1: successMessage }),
      () => Toast.show({ type: 'error', text1: t('copyFailed') }),
    );
  };
}
