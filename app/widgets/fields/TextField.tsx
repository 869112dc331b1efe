import { useId, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { Input, InputBox } from '../../theme/primitives.ts';
import { FieldFrame } from './FieldFrame.tsx';
import { useField, type FieldProps } from './use-field.ts';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Inside the frame, after the text. */
  trailing?: ReactNode;
}

export function TextField({ name, label, hint, trailing, ...input }: TextFieldProps): ReactNode {
  const { value, error, attach, onChange, onBlur, submit } = useField<string | null>(name);
  const noteId = useId();
  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId}>
      <InputBox $invalid={!!error}>
        <Input
          ref={attach}
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={input.multiline ? undefined : submit}
          {...input}
        />
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}
