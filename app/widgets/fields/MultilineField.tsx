import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField.tsx';

export function MultilineField(props: TextFieldProps): ReactNode {
  return <TextField multiline textAlignVertical="top" {...props} />;
}
