import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { GUTTER } from '../theme/measures.ts';
import { Caption, Grow, Inline } from '../theme/primitives.ts';

const Spaced = styled(Caption)`
  padding: 16px ${GUTTER}px 4px;
`;

interface GroupHeadingProps {
  action?: ReactNode;
  children: ReactNode;
}

export function GroupHeading({ action, children }: GroupHeadingProps): ReactNode {
  const heading = (
    <Spaced role="heading" aria-level={2}>
      {children}
    </Spaced>
  );
  if (!action) return heading;
  return (
    <Inline $top $gap={0}>
      <Grow>{heading}</Grow>
      {action}
    </Inline>
  );
}
