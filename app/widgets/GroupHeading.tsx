import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { GUTTER } from '../theme/measures.ts';
import { Caption } from '../theme/primitives.ts';

const Spaced = styled(Caption)`
  padding: 16px ${GUTTER}px 4px;
`;

export function GroupHeading({ children }: { children: ReactNode }): ReactNode {
  return (
    <Spaced role="heading" aria-level={2}>
      {children}
    </Spaced>
  );
}
