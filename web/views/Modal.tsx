import type { ReactNode } from 'react';
import { Modal as ReactNativeWebModal } from 'react-native';
import type { ModalProps } from '../../app/services/device.ts';

export function Modal({ label, ...props }: ModalProps): ReactNode {
  return <ReactNativeWebModal transparent aria-label={label} {...props} />;
}
