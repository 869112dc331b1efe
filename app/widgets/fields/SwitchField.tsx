import type { ReactNode } from 'react';
import { Switch } from '../Switch.tsx';
import { FieldFrame } from './FieldFrame.tsx';
import { useField, type FieldProps } from './use-field.ts';

export function SwitchField({ name, label, hint }: FieldProps): ReactNode {
  const { value = false, error, onChange } = useField<boolean>(name);
  return (
    <FieldFrame error={error}>
      <Switch label={label} hint={hint} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
