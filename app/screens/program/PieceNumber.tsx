import { styled } from 'styled-components/native';
import { toFontLength } from '../../theme/measures.ts';
import { Body } from '../../theme/primitives.ts';

/** A piece's place in the program, on the line of its title. */
export const PieceNumber = styled(Body).attrs({ $tone: 'muted' })`
  min-width: 14px;
  line-height: ${toFontLength(28)};
`;
