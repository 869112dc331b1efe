import type { ReactNode } from 'react';
import { Button } from '../Button.tsx';
import { ButtonRow } from '../ButtonRow.tsx';
import type { ChoiceFieldProps } from './ChoiceField.tsx';
import { FieldFrame } from './FieldFrame.tsx';
import { useField } from './use-field.ts';

/** Any number of the options, as an array of their values. */
export function MultiChoiceField({ name, label, hint, options }: ChoiceFieldProps): ReactNode {
  const { value: values = [], error, attach, onChange } = useField<string[]>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error} isErrorAbove>
      <ButtonRow alwaysJustify role="group" aria-label={label}>
        {options.map((option, index) => {
          const chosen = values.includes(option.value);
          const others = values.filter(value => value !== option.value);
          return (
            <Button
              key={option.value}
              ref={index === 0 ? attach : undefined}
              role="checkbox"
              label={option.label}
              icon={chosen ? 'checkbox-marked-outline' : 'checkbox-blank-outline'}
              quiet
              chosen={chosen}
              onPress={() => onChange(chosen ? others : [...others, option.value])}
            />
          );
        })}
      </ButtonRow>
    </FieldFrame>
  );
}
