import { useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  useWindowDimensions,
  type LayoutRectangle,
  type View,
  type ViewStyle,
} from 'react-native';
import { styled } from 'styled-components/native';
import { TOUCH_TARGET } from '../theme/measures.ts';
import { useFontScale } from '../theme/use-font-scale.ts';
import { Button, type Action } from './Button.tsx';
import type { IconName } from './Icon.tsx';
import { OptionRow } from './OptionRow.tsx';
import { Overlay, Sheet } from './Overlay.tsx';

export interface MenuItem extends Action {
  chosen?: boolean;
}

interface MenuProps {
  label: string;
  items: readonly MenuItem[];
  icon?: IconName;
  /** Draws what opens the menu, in place of an icon button. */
  trigger?(open: () => void): ReactNode;
}

const WIDTH = 280;
const MARGIN = 8;

const Anchor = styled.View`
  max-width: 100%;
`;

/** Beside the anchor, on the sides where the window has most room. */
function placeNear(
  anchor: LayoutRectangle,
  window: { width: number; height: number },
  fontScale: number,
): ViewStyle {
  const width = Math.min(WIDTH * fontScale, window.width - 2 * MARGIN);
  const alignedLeft = anchor.x < window.width / 2 ? anchor.x : anchor.x + anchor.width - width;
  const left = Math.max(MARGIN, Math.min(alignedLeft, window.width - width - MARGIN));
  const below = anchor.y < window.height / 2;
  const offset = (below ? anchor.y + anchor.height : window.height - anchor.y) + MARGIN / 2;
  const maxHeight = window.height - offset - TOUCH_TARGET;
  return {
    position: 'absolute',
    width,
    left,
    maxHeight,
    [below ? 'top' : 'bottom']: offset,
  };
}

export function Menu({ label, items, icon = 'dots-horizontal', trigger }: MenuProps): ReactNode {
  const window = useWindowDimensions();
  const fontScale = useFontScale();
  const [anchorView, setAnchorView] = useState<View | null>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle>();
  const [open, setOpen] = useState(false);
  const waiting = useRef<MenuItem>(undefined);

  function show(): void {
    anchorView?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
    setOpen(true);
  }

  function pick(item: MenuItem): void {
    setOpen(false);
    // Until the menu has closed, iOS presents no other modal and a browser has not restored the focus.
    if (Platform.OS === 'android') item.onPress();
    else waiting.current = item;
  }

  function runWaiting(): void {
    waiting.current?.onPress();
    waiting.current = undefined;
  }

  if (items.length === 0) return null;
  return (
    <Anchor ref={setAnchorView} collapsable={false}>
      {trigger ? trigger(show) : <Button iconOnly icon={icon} label={label} onPress={show} />}
      <Overlay
        clear
        open={open}
        label={label}
        onClose={() => setOpen(false)}
        onDismiss={runWaiting}
      >
        <Sheet style={anchor ? placeNear(anchor, window, fontScale) : { opacity: 0 }}>
          <ScrollView role="menu" aria-label={label}>
            {items.map((item, index) => (
              <OptionRow key={index} role="menuitem" {...item} onPress={() => pick(item)} />
            ))}
          </ScrollView>
        </Sheet>
      </Overlay>
    </Anchor>
  );
}
