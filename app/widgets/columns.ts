import { styled } from 'styled-components/native';
import { FORM_WIDTH, GUTTER } from '../theme/measures.ts';
import { Stack } from '../theme/primitives.ts';

/** Centers forms, settings, profiles and posts at a readable width, gutters included. */
export const ContentColumn = styled.View`
  align-self: center;
  width: 100%;
  max-width: ${FORM_WIDTH + 2 * GUTTER}px;
`;

/** A left-aligned `Stack` that is at most as wide as a form. */
export const NarrowStack = styled(Stack)`
  max-width: ${FORM_WIDTH}px;
`;
