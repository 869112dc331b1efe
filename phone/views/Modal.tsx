import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReactNativeModal from 'react-native-modal';
import type { ModalProps } from '../../app/services/device.ts';

const FADE_IN_MS = 150;
// During a longer exit, a second tap would repeat an action. The library replaces 0 with a default.
const FADE_OUT_MS = 1;

export function Modal({ visible, onRequestClose, onDismiss, children }: ModalProps): ReactNode {
  return (
    <ReactNativeModal
      isVisible={visible}
      animationIn="fadeIn"
      animationInTiming={FADE_IN_MS}
      animationOut="fadeOut"
      animationOutTiming={FADE_OUT_MS}
      useNativeDriver
      // `children` include a backdrop. The library's own keeps its size when Android rotates.
      hasBackdrop={false}
      statusBarTranslucent
      style={styles.fullScreen}
      onBackButtonPress={onRequestClose}
      onAccessibilityEscape={onRequestClose}
      onDismiss={onDismiss}
    >
      {children}
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({ fullScreen: { margin: 0 } });
