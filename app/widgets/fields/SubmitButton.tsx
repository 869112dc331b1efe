import { useContext, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../Button.tsx';
import { FormScopeContext } from './Form.tsx';
import type { Submission } from './use-schema-form.ts';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  /** Needed only outside the `Form`, as in a screen's footer. */
  form?: Submission;
}

export function SubmitButton({ form, ...button }: SubmitButtonProps): ReactNode {
  const scope = useContext(FormScopeContext);
  const submission = form ?? scope;
  if (!submission) throw new Error('SubmitButton needs a form, or a Form around it.');
  return <Button filled {...button} busy={submission.busy} onPress={submission.submit} />;
}
