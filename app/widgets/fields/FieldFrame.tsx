import type { ReactNode } from 'react';
import { Detail, Inline, Stack } from '../../theme/primitives.ts';
import { Icon } from '../Icon.tsx';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  /** The id of the line below the input, for the input's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({ label, hint, error, noteId, children }: FieldFrameProps): ReactNode {
  return (
    <Stack $gap={4}>
      {!!label && (
        <Detail $strong $tone="ink">
          {label}
        </Detail>
      )}
      {children}
      {!!error && (
        <Inline $top $gap={4} id={noteId} role="alert" aria-live="polite">
          <Icon name="alert-circle-outline" tone="danger" size={20} />
          <Detail $tone="danger">{error}</Detail>
        </Inline>
      )}
      {!error && !!hint && <Detail id={noteId}>{hint}</Detail>}
    </Stack>
  );
}
