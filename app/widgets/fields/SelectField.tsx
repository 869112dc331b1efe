import type { ReactNode } from 'react';
import { Select, type SelectOption } from '../Select.tsx';
import { FieldFrame } from './FieldFrame.tsx';
import { useField, type FieldProps } from './use-field.ts';

export type { SelectOption };

export function SelectField({
  name,
  label,
  hint,
  options,
}: FieldProps & { options: readonly SelectOption[] }): ReactNode {
  const { value, error, attach, onChange } = useField<string | null>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Select
        ref={attach}
        label={label}
        options={options}
        value={value}
        invalid={!!error}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
