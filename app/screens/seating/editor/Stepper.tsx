import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Body, Grow, Inline, Strong } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';

interface Step {
  label: string;
  /** Left out at a limit. */
  take?(): void;
}

interface StepperProps {
  label: string;
  value: string | number;
  down: Step;
  up: Step;
}

const Value = styled(Strong)`
  min-width: 52px;
`;

export function Stepper({ label, value, down, up }: StepperProps): ReactNode {
  return (
    <Inline $gap={4} role="group" aria-label={label}>
      <Grow>
        <Body>{label}</Body>
      </Grow>
      <Button
        iconOnly
        icon="minus"
        label={down.label}
        disabled={!down.take}
        onPress={() => down.take?.()}
      />
      <Value $center aria-live="polite">
        {value}
      </Value>
      <Button
        iconOnly
        icon="plus"
        label={up.label}
        disabled={!up.take}
        onPress={() => up.take?.()}
      />
    </Inline>
  );
}
