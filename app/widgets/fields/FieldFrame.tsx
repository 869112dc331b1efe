import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Detail, Inline, Stack } from '../../theme/primitives.ts';
import { Icon } from '../Icon.tsx';

/** Puts a button level with the input beside it, which has a label above. */
export const BelowLabel = styled.View`
  padding-top: 25px;
`;

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  /** The id of the line below the input, for the input's `aria-describedby`. */
  noteId?: string;
  /** For an input so tall that an error below it would be out of view. */
  isErrorAbove?: boolean;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  noteId,
  isErrorAbove,
  children,
}: FieldFrameProps): ReactNode {
  const errorLine = !!error && (
    <Inline $top $gap={4} id={noteId} role="alert" aria-live="polite">
      <Icon name="alert-circle-outline" tone="danger" size={20} />
      <Detail $tone="danger">{error}</Detail>
    </Inline>
  );
  return (
    <Stack $gap={4}>
      {!!label && (
        <Detail $strong $tone="ink">
          {label}
        </Detail>
      )}
      {isErrorAbove && errorLine}
      {children}
      {!isErrorAbove && errorLine}
      {!error && !!hint && <Detail id={noteId}>{hint}</Detail>}
    </Stack>
  );
}
