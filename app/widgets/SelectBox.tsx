import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Body, Grow, InputBox } from '../theme/primitives.ts';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface SelectBoxProps {
  ref?: Ref<View>;
  text: string;
  spokenLabel: string;
  /** The text is a prompt, not a value. */
  vacant?: boolean;
  invalid?: boolean;
  lines?: number;
  onPress(): void;
}

const Box = styled(InputBox)`
  padding: 4px 8px 4px 12px;
`;

/** Shows the current choice, and opens the others. */
export function SelectBox({
  ref,
  text,
  spokenLabel,
  vacant,
  invalid,
  lines = 2,
  onPress,
}: SelectBoxProps): ReactNode {
  return (
    <Touchable
      ref={ref}
      feedback="fade"
      aria-label={spokenLabel}
      aria-haspopup="dialog"
      onPress={onPress}
    >
      <Box $invalid={invalid}>
        <Grow>
          <Body $tone={vacant ? 'muted' : 'ink'} numberOfLines={lines}>
            {text}
          </Body>
        </Grow>
        <Icon name="menu-down" />
      </Box>
    </Touchable>
  );
}
