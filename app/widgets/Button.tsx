import { useContext, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, type View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { RADIUS, TOUCH_TARGET } from '../theme/measures.ts';
import type { Tone } from '../theme/palettes.ts';
import { Strong } from '../theme/primitives.ts';
import { IsInJustifiedRow } from './ButtonRow.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

/** Something the user can do, as menus, notices and empty states take it. */
export interface Action {
  label: string;
  icon?: IconName;
  tone?: Tone;
  busy?: boolean;
  onPress(): void;
}

export interface ButtonProps extends Action {
  ref?: Ref<View>;
  /** Shows the icon alone; screen readers still hear the label. */
  iconOnly?: boolean;
  /** What screen readers hear, where the label needs its context. */
  spokenLabel?: string;
  /** For a button that is one of several choices: filled while true. */
  chosen?: boolean;
  /** The main action of a screen. */
  filled?: boolean;
  /** A faint outline, for the choices not taken. */
  quiet?: boolean;
  /** No outline. */
  bare?: boolean;
  disabled?: boolean;
  /** Shares a row evenly with its siblings. */
  grow?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export const ButtonFrame = styled(Touchable)<{
  $edge: string;
  $solid?: boolean;
  $grow?: boolean;
  $justified?: boolean;
  $dim?: boolean;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: ${TOUCH_TARGET}px;
  min-height: ${TOUCH_TARGET}px;
  max-width: 100%;
  padding: 4px 10px;
  border-width: 2px;
  border-radius: ${RADIUS}px;
  border-color: ${({ $edge }) => $edge};
  background-color: ${({ $edge, $solid }) => ($solid ? $edge : 'transparent')};
  ${({ $dim }) => $dim && 'opacity: 0.45;'}
  ${({ $justified }) => $justified && 'flex-grow: 1;'}
  ${({ theme, $grow }) => $grow && (theme.hasLargeText ? 'flex-grow: 1;' : 'flex: 1;')}
`;

const Label = styled(Strong)<{ $colour: string }>`
  padding: 0px 2px;
  color: ${({ $colour }) => $colour};
`;

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    icon,
    iconOnly,
    tone = 'accent',
    chosen,
    bare,
    busy,
    disabled,
    role = 'button',
  } = props;
  const theme = useTheme();
  const isInJustifiedRow = useContext(IsInJustifiedRow);
  const solid = chosen || props.filled;
  const outline = bare ? 'transparent' : theme[props.quiet ? 'line' : tone];
  const unfilledInk = bare && !iconOnly ? tone : 'ink';
  const ink = solid ? 'ground' : unfilledInk;
  const choiceState =
    role === 'button'
      ? { 'aria-pressed': chosen, accessibilityState: { selected: chosen } }
      : { 'aria-checked': !!chosen };

  return (
    <ButtonFrame
      ref={props.ref}
      role={role}
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      {...choiceState}
      disabled={disabled}
      // A busy button stays enabled, or it would lose the keyboard's focus.
      onPress={() => !busy && props.onPress()}
      feedback={solid ? 'fade' : 'tint'}
      $edge={solid ? theme[tone] : outline}
      $solid={solid}
      $grow={props.grow}
      $justified={isInJustifiedRow && !iconOnly}
      $dim={disabled}
    >
      {busy && <ActivityIndicator aria-hidden color={theme[ink]} />}
      {!busy && icon && <Icon name={icon} tone={ink} size={iconOnly ? 24 : 20} />}
      {!iconOnly && (
        <Label $center $colour={theme[ink]}>
          {label}
        </Label>
      )}
    </ButtonFrame>
  );
}
