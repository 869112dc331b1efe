import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { styled } from 'styled-components/native';
import { TOUCH_TARGET } from '../../theme/measures.ts';
import { Grow, Strong } from '../../theme/primitives.ts';
import { Icon } from '../../widgets/Icon.tsx';
import { Touchable } from '../../widgets/Touchable.tsx';

interface CheckboxRowProps {
  ref?: Ref<View>;
  title: string;
  checked: boolean;
  onToggle(): void;
  children?: ReactNode;
}

const Frame = styled(Touchable)`
  flex-direction: row;
  gap: 12px;
  min-height: ${TOUCH_TARGET}px;
  padding: 10px 0px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.line};
`;

export function CheckboxRow({
  ref,
  title,
  checked,
  onToggle,
  children,
}: CheckboxRowProps): ReactNode {
  return (
    <Frame ref={ref} role="checkbox" aria-checked={checked} onPress={onToggle}>
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={checked ? 'accent' : 'muted'}
      />
      <Grow>
        <Strong>{title}</Strong>
        {children}
      </Grow>
    </Frame>
  );
}
