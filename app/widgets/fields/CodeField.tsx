import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField.tsx';
import { useField } from './use-field.ts';

/** A code from an email. Spaces and whatever else is pasted with the digits are dropped. */
export function CodeField(props: TextFieldProps): ReactNode {
  const { onChange } = useField<string>(props.name);
  return (
    <TextField
      inputMode="numeric"
      autoComplete="one-time-code"
      onChangeText={text => onChange(text.replace(/\D/g, ''))}
      {...props}
    />
  );
}
