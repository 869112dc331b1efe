import { useEffect, useState, type ReactNode } from 'react';
import { Modal as ReactNativeWebModal } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { ModalProps } from '../../app/services/device.ts';

function OpenModal({ label, onDismiss, ...props }: ModalProps): ReactNode {
  // react-native-web reads this in an effect, when an `autoFocus` field already has the focus.
  const [opener] = useState(() => document.activeElement);
  const handleUnmount = useLatestCallback(() => {
    if (opener instanceof HTMLElement) opener.focus();
    onDismiss?.();
  });
  useEffect(() => handleUnmount, [handleUnmount]);

  return <ReactNativeWebModal transparent aria-label={label} {...props} />;
}

export function Modal(props: ModalProps): ReactNode {
  return props.visible && <OpenModal {...props} />;
}
