import type { ReactNode } from 'react';
import { useDevice } from '../../contexts/device.tsx';
import { Grow, InputBox } from '../../theme/primitives.ts';
import { FieldFrame } from './FieldFrame.tsx';
import { useField, type FieldProps } from './use-field.ts';

/** The device's own date or time picker, in the frame of a field. */
export function MomentField({
  name,
  label,
  hint,
  view,
}: FieldProps & { view: 'DateInput' | 'TimeInput' }): ReactNode {
  const Picker = useDevice().views[view];
  const { value, error, attach, onChange, onBlur, submit } = useField<string | null>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox $invalid={!!error}>
        <Grow>
          <Picker
            focusRef={attach}
            label={label}
            value={value ?? ''}
            invalid={!!error}
            onChange={onChange}
            onBlur={onBlur}
            onSubmit={submit}
          />
        </Grow>
      </InputBox>
    </FieldFrame>
  );
}
