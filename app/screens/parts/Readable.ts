import { styled } from 'styled-components/native';
import { FORM_WIDTH } from '../../theme/measures.ts';
import { Stack } from '../../theme/primitives.ts';

/** Keeps what unfolds under a row together in a wide window. */
export const Readable = styled(Stack)`
  max-width: ${FORM_WIDTH}px;
`;
