import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** How it shows a press or a pointer over it. `fade` suits what has a fill of its own. */
  feedback?: 'tint' | 'fade';
  /** In a browser, makes it a real link. */
  href?: string;
}

/** The base of everything that can be pressed. */
export function Touchable({
  style,
  feedback = 'tint',
  role = 'button',
  ...rest
}: TouchableProps): ReactNode {
  const theme = useTheme();

  // react-native-web presses only buttons on Space; checkboxes, tabs and the like need it too.
  const spaceKey: object | false = Platform.OS === 'web' &&
    role !== 'button' &&
    role !== 'link' && {
      onKeyDown(event: GestureResponderEvent & { key: string }) {
        if (event.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        rest.onPress?.(event);
      },
    };

  // A stronger tint would take accent text on a light panel below a contrast of 4.5.
  const hoverAlpha = theme.isDark ? '1a' : '0f';
  const getFeedbackStyle = (pressed: boolean): ViewStyle =>
    feedback === 'fade'
      ? { opacity: pressed ? 0.7 : 0.92 }
      : { backgroundColor: `${theme.accent}${pressed ? '40' : hoverAlpha}` };

  return (
    <Pressable
      role={role}
      {...spaceKey}
      {...rest}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        (pressed || hovered) && getFeedbackStyle(pressed),
      ]}
    />
  );
}
