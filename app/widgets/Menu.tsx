import { useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../theme/measures.ts';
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

/** Beside the anchor, on the sides where the window has most room. */
function placeNear(anchor: LayoutRectangle, window: { width: number; height: number }): ViewStyle {
  const wanted = anchor.x < window.width / 2 ? anchor.x : anchor.x + anchor.width - WIDTH;
  const left = Math.max(MARGIN, Math.min(wanted, window.width - WIDTH - MARGIN));
  const below = anchor.y < window.height / 2;
  const offset = (below ? anchor.y + anchor.height : window.height - anchor.y) + MARGIN / 2;
  const maxHeight = window.height - offset - TOUCH_TARGET;
  return {
    position: 'absolute',
    width: WIDTH,
    left,
    maxHeight,
    [below ? 'top' : 'bottom']: offset,
  };
}

export function Menu({ label, items, icon = 'dots-horizontal', trigger }: MenuProps): ReactNode {
  const window = useWindowDimensions();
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
    // iOS presents no dialog or modal screen while the menu is still leaving.
    if (Platform.OS === 'ios') waiting.current = item;
    else item.onPress();
  }

  function runWaiting(): void {
    waiting.current?.onPress();
    waiting.current = undefined;
  }

  if (items.length === 0) return null;
  return (
    <View ref={setAnchorView} collapsable={false}>
      {trigger ? trigger(show) : <Button iconOnly icon={icon} label={label} onPress={show} />}
      <Overlay
        clear
        open={open}
        label={label}
        onClose={() => setOpen(false)}
        onDismiss={runWaiting}
      >
        <Sheet style={anchor ? placeNear(anchor, window) : { opacity: 0 }}>
          <ScrollView role="menu" aria-label={label}>
            {items.map((item, index) => (
              <OptionRow key={index} role="menuitem" {...item} onPress={() => pick(item)} />
            ))}
          </ScrollView>
        </Sheet>
      </Overlay>
    </View>
  );
}
