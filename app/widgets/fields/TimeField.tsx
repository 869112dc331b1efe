import type { ReactNode } from 'react';
import { MomentField } from './MomentField.tsx';
import type { FieldProps } from './use-field.ts';

/** Holds `HH:mm`, or `''` while empty. */
export function TimeField(props: FieldProps): ReactNode {
  return <MomentField view="TimeInput" {...props} />;
}
