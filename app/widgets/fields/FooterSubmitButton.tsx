import { useLayoutEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useRequiredContext } from '../../contexts/required-context.ts';
import type { ButtonProps } from '../Button.tsx';
import { SetSubmitAction } from '../submit-action.ts';
import { FormScopeContext } from './Form.tsx';

/** For a long form: puts its submit button in the dialog's or screen's footer, which does not scroll. */
export function FooterSubmitButton({
  label,
  icon,
  disabled,
}: Pick<ButtonProps, 'label' | 'icon' | 'disabled'>): null {
  const { busy, submit } = useRequiredContext(FormScopeContext, 'Form');
  const setSubmitAction = useRequiredContext(SetSubmitAction, 'Dialog or Screen');
  const onPress = useLatestCallback(submit);

  useLayoutEffect(() => {
    setSubmitAction({ filled: true, label, icon, disabled, busy, onPress });
    return () => setSubmitAction(undefined);
  }, [setSubmitAction, label, icon, disabled, busy, onPress]);

  return null;
}
