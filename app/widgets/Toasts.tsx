import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { styled } from 'styled-components/native';
import type { Tone } from '../theme/palettes.ts';
import { Body, Detail } from '../theme/primitives.ts';
import { Notice } from './Notice.tsx';
import { Sheet } from './Overlay.tsx';

const ABOVE_TAB_BAR = 88;

const Frame = styled(Sheet)`
  width: 92%;
  max-width: 480px;
`;

function drawToast(tone: Tone, { isVisible, text1, text2 }: ToastConfigParams<unknown>): ReactNode {
  // The library only slides a finished toast away, where screen readers would still find it.
  if (!isVisible) return null;
  return (
    <Frame aria-live="polite">
      <Notice tone={tone}>
        <Body>{text1}</Body>
        {!!text2 && <Detail>{text2}</Detail>}
      </Notice>
    </Frame>
  );
}

const LOOKS: ToastConfig = {
  success: toast => drawToast('yes', toast),
  error: toast => drawToast('danger', toast),
  info: toast => drawToast('accent', toast),
};

/** Draws what `Toast.show` is given. */
export function Toasts(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={LOOKS}
      position="bottom"
      bottomOffset={insets.bottom + ABOVE_TAB_BAR}
      visibilityTime={5000}
    />
  );
}
