import { styled } from 'styled-components/native';
import { Body } from '../../theme/primitives.ts';

/** A piece's place in the program, on the line of its title. */
export const PieceNumber = styled(Body).attrs({ $tone: 'muted' })`
  min-width: 14px;
  line-height: 28px;
`;
