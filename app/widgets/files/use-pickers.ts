import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useDevice } from '../../contexts/device.tsx';
import type { DeviceFiles, LocalFile } from '../../services/device-files.ts';

interface Pickers {
  documents(...options: Parameters<DeviceFiles['pickDocuments']>): void;
  media(...options: Parameters<DeviceFiles['pickMedia']>): void;
}

/** Opens the device's pickers, and reports what was chosen, if anything. */
export function usePickers(onFiles: (files: LocalFile[]) => void): Pickers {
  const { t } = useTranslation('files');
  const { pickDocuments, pickMedia } = useDevice().files;
  const report = (picking: Promise<LocalFile[]>): void =>
    void picking.then(
      files => files.length > 0 && onFiles(files),
      () => Toast.show({ type: 'error', text1: t('upload.pickFailed') }),
    );
  return {
    documents: options => report(pickDocuments(options)),
    media: options => report(pickMedia(options)),
  };
}
