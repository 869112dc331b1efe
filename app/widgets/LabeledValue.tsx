import type { ReactNode } from 'react';
import { Detail } from '../theme/primitives.ts';

/** Renders nothing without a `value`. */
export function LabeledValue({ label, value }: { label: string; value: string | null }): ReactNode {
  if (!value) return null;
  return (
    <Detail selectable>
      {label} <Detail $tone="ink">{value}</Detail>
    </Detail>
  );
}
