import { useContext, useEffect } from 'react';
import { useController, type RefCallBack } from 'react-hook-form';
import { firstMessage } from './first-message.ts';
import { FormScopeContext } from './Form.tsx';

export interface FieldProps {
  /** The dotted path of the value in the form. */
  name: string;
  label: string;
  hint?: string;
}

interface Field<Value> {
  value: Value | undefined;
  error: string | undefined;
  /** For the `ref` of what takes the focus when the value is wrong. */
  attach: RefCallBack;
  onChange(value: Value): void;
  onBlur(): void;
  submit(): void;
}

/** Binds a field to the `Form` around it. */
export function useField<Value>(name: string): Field<Value> {
  const scope = useContext(FormScopeContext);
  if (!scope) throw new Error(`The field "${name}" needs a Form around it.`);
  const { shown, submit } = scope;
  const { field, fieldState } = useController({ name });

  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);

  const { onChange, onBlur, ref: attach } = field;
  return {
    value: field.value as Value | undefined,
    error: firstMessage(fieldState.error),
    attach,
    onChange,
    onBlur,
    submit,
  };
}
