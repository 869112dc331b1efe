import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { TOUCH_TARGET } from '../theme/measures.ts';
import { Body } from '../theme/primitives.ts';
import { Touchable } from './Touchable.tsx';

interface SwitchProps {
  label: string;
  /** What screen readers hear, where the label needs its context. */
  spokenLabel?: string;
  value: boolean;
  onChange(value: boolean): void;
}

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: ${TOUCH_TARGET}px;
`;

const Track = styled.View<{ $on: boolean }>`
  width: 52px;
  padding: 3px;
  align-items: ${({ $on }) => ($on ? 'flex-end' : 'flex-start')};
  border-width: 2px;
  border-radius: 15px;
  border-color: ${({ theme, $on }) => ($on ? theme.accent : theme.muted)};
  background-color: ${({ theme, $on }) => ($on ? theme.accent : 'transparent')};
`;

const Thumb = styled.View<{ $on: boolean }>`
  width: 20px;
  height: 20px;
  border-radius: 10px;
  background-color: ${({ theme, $on }) => ($on ? theme.ground : theme.muted)};
`;

/** On or off. The whole line is one control, so the label can be pressed too. */
export function Switch({ label, spokenLabel = label, value, onChange }: SwitchProps): ReactNode {
  return (
    <Line
      role="switch"
      aria-label={spokenLabel}
      aria-checked={value}
      feedback="fade"
      onPress={() => onChange(!value)}
    >
      <Body>{label}</Body>
      <Track $on={value}>
        <Thumb $on={value} />
      </Track>
    </Line>
  );
}
