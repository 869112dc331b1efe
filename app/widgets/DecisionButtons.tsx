import type { ReactNode } from 'react';
import { Inline } from '../theme/primitives.ts';
import { Button, type ButtonProps } from './Button.tsx';

interface DecisionButtonsProps {
  /** The group's accessible name, for buttons whose labels lack context. */
  label?: string;
  accept: ButtonProps;
  decline: ButtonProps;
}

/** Each button is disabled while the other is busy. */
export function DecisionButtons({ label, accept, decline }: DecisionButtonsProps): ReactNode {
  return (
    <Inline role={label ? 'group' : undefined} aria-label={label}>
      <Button grow filled icon="check" {...accept} disabled={decline.busy} />
      <Button grow icon="close" {...decline} disabled={accept.busy} />
    </Inline>
  );
}
