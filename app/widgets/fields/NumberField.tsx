import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField.tsx';
import { useField } from './use-field.ts';

const toNumber = (text: string): number | null =>
  text.trim() === '' ? null : Number(text.replace(',', '.'));

/** Holds a number, null when empty, or NaN for other text, which the schema then refuses. */
export function NumberField(props: TextFieldProps): ReactNode {
  const { value = null, onChange } = useField<number | null>(props.name);
  // What was typed stays as typed ("1." or "1,5") for as long as it means the form's value.
  const [typed, setTyped] = useState('');
  return (
    <TextField
      inputMode="numeric"
      value={Object.is(toNumber(typed), value) ? typed : String(value ?? '')}
      onChangeText={text => {
        setTyped(text);
        onChange(toNumber(text));
      }}
      {...props}
    />
  );
}
