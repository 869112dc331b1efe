import { styled } from 'styled-components/native';
import { FORM_WIDTH } from '../theme/measures.ts';
import { Stack } from '../theme/primitives.ts';

/** Centers profiles, posts and public pages at a readable width. */
export const ContentColumn = styled.View`
  align-self: center;
  width: 100%;
  max-width: 720px;
`;

/** A left-aligned `Stack` that is at most as wide as a form. */
export const NarrowStack = styled(Stack)`
  max-width: ${FORM_WIDTH}px;
`;
