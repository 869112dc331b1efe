import type { ReactNode } from 'react';
import { ConfirmProvider } from './confirm.tsx';
import { DialogFrame, type DialogProps } from './DialogFrame.tsx';
import { Prose } from './Prose.tsx';
import { useWasEverTrue } from './use-was-ever-true.ts';

/** Has its own `ConfirmProvider`, since iOS presents a second modal only from inside the first. */
export function Dialog({ children, ...props }: DialogProps): ReactNode {
  // Most dialogs are never opened. One that was stays mounted, so that its modal can dismiss itself.
  const wasOpened = useWasEverTrue(props.open);
  if (!wasOpened) return null;

  return (
    <DialogFrame {...props}>
      <ConfirmProvider>
        <Prose>{children}</Prose>
      </ConfirmProvider>
    </DialogFrame>
  );
}
