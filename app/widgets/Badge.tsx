import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { BarLabel } from '../theme/primitives.ts';

const MOST = 99;

const Pill = styled(BarLabel)`
  overflow: hidden;
  min-width: 18px;
  padding: 0px 5px;
  border-radius: 9px;
  color: ${({ theme }) => theme.ground};
  background-color: ${({ theme }) => theme.accent};
`;

/** How many things wait. Nothing at zero. */
export function Badge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <Pill $strong $center>
      {count > MOST ? `${MOST}+` : count}
    </Pill>
  );
}
