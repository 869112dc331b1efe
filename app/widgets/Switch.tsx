import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { TOUCH_TARGET } from '../theme/measures.ts';
import { Body, Detail, Grow, RowTitle } from '../theme/primitives.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface SwitchProps {
  label: string;
  /** What screen readers hear, where the label needs its context. */
  spokenLabel?: string;
  /** Gives the line the look of a `Row`. */
  icon?: IconName;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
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

// Overlaps the line's empty lower edge, so that it reads as part of the label.
const Hint = styled(Detail)<{ $indented: boolean }>`
  padding-left: ${({ $indented }) => ($indented ? 36 : 0)}px;
  margin-top: -6px;
`;

/** On or off. The whole line is one control, so the label can be pressed too. */
export function Switch({
  label,
  spokenLabel = label,
  icon,
  hint,
  value,
  onChange,
}: SwitchProps): ReactNode {
  const Label = icon ? RowTitle : Body;
  return (
    <View>
      <Line
        role="switch"
        aria-label={spokenLabel}
        aria-checked={value}
        feedback="fade"
        onPress={() => onChange(!value)}
      >
        {icon && <Icon name={icon} tone="accent" />}
        <Grow>
          <Label>{label}</Label>
        </Grow>
        <Track $on={value}>
          <Thumb $on={value} />
        </Track>
      </Line>
      {!!hint && <Hint $indented={!!icon}>{hint}</Hint>}
    </View>
  );
}
