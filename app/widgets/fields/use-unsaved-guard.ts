import {
  useNavigation,
  usePreventRemove,
  usePreventRemoveContext,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device.tsx';
import { useConfirm } from '../confirm.tsx';

export function useConfirmDiscard(): (onDiscard: () => void, onKeep?: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (onDiscard, onKeep) =>
    void confirm({
      title: t('unsaved.title'),
      text: t('unsaved.text'),
      confirmLabel: t('unsaved.discard'),
      cancelLabel: t('unsaved.keep'),
      danger: true,
    }).then(isConfirmed => (isConfirmed ? onDiscard() : onKeep?.()));
}

/** Asks before edits are lost to navigation, the browser's Back, or a reload. */
export function useUnsavedGuard(unsaved: boolean, isSaving?: () => boolean): void {
  const navigation = useNavigation();
  const device = useDevice();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(unsaved, ({ data }) => {
    if (isSaving?.()) navigation.dispatch(data.action);
    else confirmDiscard(() => navigation.dispatch(data.action));
  });

  useEffect(() => (unsaved ? device.warnBeforeClose?.() : undefined), [device, unsaved]);
}

/** True while a `useUnsavedGuard` of the screen is active. */
export function useHasUnsavedEdits(): boolean {
  const { key } = useRoute();
  const { preventedRoutes } = usePreventRemoveContext();
  return preventedRoutes[key]?.preventRemove ?? false;
}

/** For a layout choice whose change unmounts components, as on a tablet's rotation. */
export function useFrozenWhileUnsaved(value: boolean): boolean {
  const hasUnsavedEdits = useHasUnsavedEdits();
  const [frozenValue, setFrozenValue] = useState(value);
  if (!hasUnsavedEdits && value !== frozenValue) setFrozenValue(value);
  return frozenValue;
}

/** For params that replace a pane: asks first while the screen has unsaved edits. */
export function useGuardedSetParams<Params>(
  setParams: (params: Params) => void,
): (params: Params) => void {
  const hasUnsavedEdits = useHasUnsavedEdits();
  const confirmDiscard = useConfirmDiscard();
  return params => {
    if (hasUnsavedEdits) confirmDiscard(() => setParams(params));
    else setParams(params);
  };
}
