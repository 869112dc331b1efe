import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { styled } from 'styled-components/native';
import { RADIUS } from '../theme/measures.ts';

interface OverlayProps {
  open: boolean;
  label: string;
  /** Leaves the screen behind it undimmed. */
  clear?: boolean;
  /** Asked for by Escape, Android's Back, or a press outside. */
  onClose(): void;
  /** On iOS, once it has gone. */
  onDismiss?(): void;
  children: ReactNode;
}

const Veil = styled.View<{ $clear?: boolean }>`
  position: absolute;
  width: 100%;
  height: 100%;
  background-color: ${({ theme, $clear }) => ($clear ? 'transparent' : theme.veil)};
`;

/** The surface of what floats above a screen. */
export const Sheet = styled.View`
  overflow: hidden;
  border-width: 1px;
  border-radius: ${RADIUS}px;
  border-color: ${({ theme }) => theme.muted};
  background-color: ${({ theme }) => theme.panel};
`;

export function Overlay({
  open,
  label,
  clear,
  onClose,
  onDismiss,
  children,
}: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={open}
      aria-label={label}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* Not a Pressable, which would be the first stop of the keyboard's focus. */}
      <Veil
        $clear={clear}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => {
          // Or a touch would go on to click what the veil was covering.
          event.preventDefault();
          onClose();
        }}
      />
      {children}
    </Modal>
  );
}
