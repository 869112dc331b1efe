import type { ReactNode } from 'react';
import { useRequiredContext } from '../../contexts/required-context.ts';
import { Button, type ButtonProps } from '../Button.tsx';
import { FormScopeContext } from './Form.tsx';

export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'busy'>): ReactNode {
  const { busy, submit } = useRequiredContext(FormScopeContext, 'Form');
  return <Button filled {...props} busy={busy} onPress={submit} />;
}
