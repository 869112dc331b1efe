import type { ReactNode } from 'react';
import { MomentField } from './MomentField.tsx';
import type { FieldProps } from './use-field.ts';

/** Holds `YYYY-MM-DD`, or `''` while empty. */
export function DateField(props: FieldProps): ReactNode {
  return <MomentField view="DateInput" {...props} />;
}
