import type { ReactNode } from 'react';
import { Button } from '../Button.tsx';
import { ButtonRow } from '../ButtonRow.tsx';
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
      <ButtonRow alwaysJustify role="radiogroup" aria-label={label}>
        {options.map(({ value, ...face }, index) => (
          <Button
            key={value}
            ref={index === 0 ? attach : undefined}
            role="radio"
            {...face}
            quiet={!!chosen}
            chosen={value === chosen}
            onPress={() => onChange(value)}
          />
        ))}
      </ButtonRow>
    </FieldFrame>
  );
}
