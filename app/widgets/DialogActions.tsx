import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button.tsx';
import { ButtonRow } from './ButtonRow.tsx';

export function DialogActions({ actions }: { actions: readonly ButtonProps[] }): ReactNode {
  return (
    <ButtonRow alwaysJustify>
      {actions.map((action, index) => (
        <Button key={index} {...action} />
      ))}
    </ButtonRow>
  );
}
