import {
  createContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { styled } from 'styled-components/native';
import { useRequiredContext } from '../contexts/required-context.ts';
import type { Tone } from '../theme/palettes.ts';
import { Notice } from './Notice.tsx';
import { Sheet } from './Overlay.tsx';
import { useKeyboardHeight } from './use-keyboard-height.ts';

interface Message {
  tone: Tone;
  text?: string;
}

interface ToastStage {
  message?: Message;
  setMessage(message?: Message): void;
  /** The ids of what now covers the app, the topmost last. */
  covers: string[];
  setCovers: Dispatch<SetStateAction<string[]>>;
}

const ABOVE_TAB_BAR = 88;
const KEYBOARD_MARGIN = 8;
const StageContext = createContext<ToastStage | null>(null);

const Frame = styled(Sheet)`
  align-self: center;
  width: 92%;
  max-width: 480px;
`;

const OverCover = styled.View`
  position: absolute;
  width: 100%;
  pointer-events: none;
`;

function Card({ tone, text }: Message): ReactNode {
  return (
    <Frame aria-live="polite">
      <Notice tone={tone}>{text}</Notice>
    </Frame>
  );
}

function Showing({ tone, text }: Message): ReactNode {
  const { covers, setMessage } = useRequiredContext(StageContext, 'Toasts');
  useEffect(() => {
    setMessage({ tone, text });
    // iOS ignores `aria-live`.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
    return () => setMessage(undefined);
  }, [setMessage, tone, text]);
  return covers.length === 0 && <Card tone={tone} text={text} />;
}

// The library only slides a finished toast away, where screen readers would still find it.
const LOOKS: ToastConfig = {
  success: ({ isVisible, text1 }) => isVisible && <Showing tone="yes" text={text1} />,
  error: ({ isVisible, text1 }) => isVisible && <Showing tone="danger" text={text1} />,
  info: ({ isVisible, text1 }) => isVisible && <Showing tone="accent" text={text1} />,
};

/** Draws what `Toast.show` is given, above its children. */
export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window is not resized.
  const keyboardHeight = useKeyboardHeight();
  const [message, setMessage] = useState<Message>();
  const [covers, setCovers] = useState<string[]>([]);
  const stage = useMemo(() => ({ message, setMessage, covers, setCovers }), [message, covers]);
  return (
    <StageContext value={stage}>
      {children}
      <Toast
        config={LOOKS}
        position="bottom"
        bottomOffset={insets.bottom + Math.max(ABOVE_TAB_BAR, keyboardHeight + KEYBOARD_MARGIN)}
        visibilityTime={5000}
      />
    </StageContext>
  );
}

/** Takes over the drawing of toasts in a native layer that would hide them, such as a dialog. */
export function ToastsOnTop(): ReactNode {
  const { message, covers, setCovers } = useRequiredContext(StageContext, 'Toasts');
  const insets = useSafeAreaInsets();
  const id = useId();

  useEffect(() => {
    setCovers(others => [...others, id]);
    return () => setCovers(all => all.filter(cover => cover !== id));
  }, [id, setCovers]);

  if (!message || covers.at(-1) !== id) return null;
  // At the top, since the keyboard is often open here.
  return (
    <OverCover style={{ top: insets.top + 8 }}>
      <Card {...message} />
    </OverCover>
  );
}
