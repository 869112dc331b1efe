import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { GUTTER, TOUCH_TARGET } from '../theme/measures.ts';
import { Body, Grow } from '../theme/primitives.ts';
import type { Action } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface OptionRowProps extends Action {
  role: 'menuitem' | 'radio';
  chosen?: boolean;
}

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${TOUCH_TARGET}px;
  padding: 8px ${GUTTER}px;
`;

/** One line of a menu, or of a list to choose from. */
export function OptionRow({ role, label, icon, tone, chosen, onPress }: OptionRowProps): ReactNode {
  const state =
    role === 'radio'
      ? { 'aria-checked': !!chosen }
      : { 'aria-current': chosen, accessibilityState: { selected: chosen } };
  return (
    <Frame role={role} {...state} onPress={onPress}>
      {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
      <Grow>
        <Body $tone={tone} $strong={chosen}>
          {label}
        </Body>
      </Grow>
      {chosen && <Icon name="check" tone="accent" />}
    </Frame>
  );
}
