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

interface FooterLayout {
  height: number;
  aboveTabBar: boolean;
}

/** Lets the focused screen report its footer, so that toasts appear above it. */
export const SetFooterLayout = createContext<((layout?: FooterLayout) => void) | null>(null);

/** With the largest text. */
const MAX_TAB_BAR_HEIGHT = 80;
const MARGIN = 8;
const StageContext = createContext<ToastStage | null>(null);

const Frame = styled(Sheet)`
  align-self: center;
  width: 92%;
  max-width: 480px;
`;

const Anchor = styled.View`
  position: absolute;
  width: 100%;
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
  const [footer = { height: 0, aboveTabBar: true }, setFooter] = useState<FooterLayout>();
  const footerBottom = Math.max(footer.aboveTabBar ? MAX_TAB_BAR_HEIGHT : 0, keyboardHeight);
  return (
    <StageContext value={stage}>
      <SetFooterLayout value={setFooter}>{children}</SetFooterLayout>
      {/* The library reads `bottomOffset` once per toast, but a footer can grow while one is shown. */}
      <Anchor
        testID="toast-anchor"
        style={{ bottom: insets.bottom + footerBottom + footer.height }}
      >
        <Toast
          config={LOOKS}
          position="bottom"
          bottomOffset={MARGIN}
          avoidKeyboard={false}
          visibilityTime={5000}
        />
      </Anchor>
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
    <OverCover style={{ top: insets.top + MARGIN }}>
      <Card {...message} />
    </OverCover>
  );
}
