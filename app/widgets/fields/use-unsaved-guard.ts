import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device.tsx';
import { useConfirm } from '../confirm.tsx';

/** Asks before edits are lost to navigation, the browser's Back, or a reload. */
export function useUnsavedGuard(unsaved: boolean, isSaving?: () => boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const confirm = useConfirm();

  usePreventRemove(unsaved, ({ data }) => {
    if (isSaving?.()) return navigation.dispatch(data.action);
    void confirm({
      title: t('unsaved.title'),
      text: t('unsaved.text'),
      confirmLabel: t('unsaved.discard'),
      cancelLabel: t('unsaved.keep'),
      danger: true,
    }).then(discard => discard && navigation.dispatch(data.action));
  });

  useEffect(() => (unsaved ? device.warnBeforeClose?.() : undefined), [device, unsaved]);
}
