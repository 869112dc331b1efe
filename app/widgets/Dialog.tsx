import type { ReactNode } from 'react';
import { ConfirmProvider } from './confirm.tsx';
import { DialogFrame, type DialogProps } from './DialogFrame.tsx';
import { Prose } from './Prose.tsx';

/** Has its own `ConfirmProvider`, since iOS presents a second modal only from inside the first. */
export function Dialog({ children, ...props }: DialogProps): ReactNode {
  return (
    <DialogFrame {...props}>
      <ConfirmProvider>
        <Prose>{children}</Prose>
      </ConfirmProvider>
    </DialogFrame>
  );
}
