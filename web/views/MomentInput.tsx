import type { ReactNode } from 'react';
import type { MomentInputProps } from '../../app/services/device.ts';

function MomentInput({
  type,
  value,
  label,
  invalid,
  focusRef,
  onChange,
  onBlur,
  onSubmit,
}: MomentInputProps & { type: 'date' | 'time' }): ReactNode {
  return (
    <input
      ref={focusRef}
      className="moment-input"
      type={type}
      // Without a limit, the year takes six digits.
      max={type === 'date' ? '9999-12-31' : undefined}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      onChange={event => onChange(event.target.value)}
      onBlur={onBlur}
      onKeyDown={event => {
        if (event.key === 'Enter') onSubmit?.();
      }}
    />
  );
}

export const DateInput = (props: MomentInputProps): ReactNode => (
  <MomentInput type="date" {...props} />
);
export const TimeInput = (props: MomentInputProps): ReactNode => (
  <MomentInput type="time" {...props} />
);
