import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField.tsx';

export function EmailField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
