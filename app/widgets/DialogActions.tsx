import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Inline } from '../theme/primitives.ts';
import { Button, type ButtonProps } from './Button.tsx';

const Cell = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;

/** Buttons that share one line if they fit, and otherwise take a full line each. */
export function DialogActions({ actions }: { actions: readonly ButtonProps[] }): ReactNode {
  return (
    <Inline $wrap>
      {actions.map((action, index) => (
        <Cell key={index}>
          <Button {...action} />
        </Cell>
      ))}
    </Inline>
  );
}
