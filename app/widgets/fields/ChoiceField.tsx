import type { ReactNode } from 'react';
import { Inline } from '../../theme/primitives.ts';
import { Button } from '../Button.tsx';
import type { IconName } from '../Icon.tsx';
import { FieldFrame } from './FieldFrame.tsx';
import { useField, type FieldProps } from './use-field.ts';

export interface ChoiceFieldProps extends FieldProps {
  options: readonly { value: string; label: string; icon?: IconName }[];
}

/** One of a few, all in view as buttons. */
export function ChoiceField({ name, label, hint, options }: ChoiceFieldProps): ReactNode {
  const { value: chosen, error, attach, onChange } = useField<string>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Inline $wrap role="radiogroup" aria-label={label}>
        {options.map(({ value, ...face }, index) => (
          <Button
            key={value}
            ref={index === 0 ? attach : undefined}
            role="radio"
            {...face}
            chosen={value === chosen}
            onPress={() => onChange(value)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}
