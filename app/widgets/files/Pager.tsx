import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Inline, Strong } from '../../theme/primitives.ts';
import { Button } from '../Button.tsx';

export const ToolBar = styled(Inline)`
  padding: 4px;
  background-color: ${({ theme }) => theme.panel};
`;

interface PagerProps {
  /** Such as "2 / 10". */
  position: string;
  back: { label: string; disabled: boolean };
  forward: { label: string; disabled: boolean };
  onTurn(step: 1 | -1): void;
}

const Position = styled(Strong)`
  min-width: 56px;
`;

export function Pager({ position, back, forward, onTurn }: PagerProps): ReactNode {
  return (
    <Inline $gap={0}>
      <Button bare iconOnly icon="chevron-left" {...back} onPress={() => onTurn(-1)} />
      <Position $center aria-live="polite">
        {position}
      </Position>
      <Button bare iconOnly icon="chevron-right" {...forward} onPress={() => onTurn(1)} />
    </Inline>
  );
}
