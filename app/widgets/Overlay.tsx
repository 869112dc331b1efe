import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { useDevice } from '../contexts/device.tsx';
import { RADIUS } from '../theme/measures.ts';
import { IsInJustifiedRow } from './ButtonRow.tsx';

interface OverlayProps {
  open: boolean;
  label: string;
  /** Leaves the screen behind it undimmed. */
  clear?: boolean;
  /** Asked for by Escape, Android's Back, or a press outside. */
  onClose(): void;
  /** Called once it has closed, except on Android. */
  onDismiss?(): void;
  children: ReactNode;
}

const Backdrop = styled.View<{ $clear?: boolean }>`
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
  const { Modal } = useDevice().views;
  return (
    <Modal visible={open} label={label} onRequestClose={onClose} onDismiss={onDismiss}>
      {/* Not a Pressable, which would be the first stop of the keyboard's focus. */}
      <Backdrop
        $clear={clear}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => {
          // Otherwise a browser sends the touch's click to the element under the backdrop.
          event.preventDefault();
          onClose();
        }}
      />
      {/* A button in a `ButtonRow` may render a dialog, which is no part of that row. */}
      <IsInJustifiedRow value={false}>{children}</IsInJustifiedRow>
    </Modal>
  );
}
