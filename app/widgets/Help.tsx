import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { TOUCH_TARGET } from '../theme/measures.ts';
import { Body, Grow, Stack } from '../theme/primitives.ts';
import { Icon } from './Icon.tsx';
import { Prose } from './Prose.tsx';
import { Touchable } from './Touchable.tsx';

const Question = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${TOUCH_TARGET}px;
`;

const Answer = styled(Stack)`
  margin-left: 11px;
  padding: 4px 0px 4px 19px;
  border-left-width: 2px;
  border-color: ${({ theme }) => theme.line};
`;

/** An explanation that unfolds in place. */
export function Help({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Question aria-expanded={open} onPress={() => setOpen(!open)}>
        <Icon name="help-circle-outline" tone="accent" />
        <Grow>
          <Body>{title}</Body>
        </Grow>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Question>
      {open && (
        <Answer>
          <Prose>{children}</Prose>
        </Answer>
      )}
    </View>
  );
}
