import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Body, RowTitle, Stack } from '../theme/primitives.ts';
import { Button, type Action } from './Button.tsx';
import { Icon, type IconName } from './Icon.tsx';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** The next step, for a user who may take it. */
  action?: Action;
  children?: ReactNode;
}

const Frame = styled(Stack)`
  align-self: center;
  width: 100%;
  max-width: 440px;
  padding: 48px 24px;
`;

// Without a limit, a long email address would run past both edges.
const BoundedStack = styled(Stack)`
  max-width: 100%;
`;

export function EmptyState({ icon, title, text, action, children }: EmptyStateProps): ReactNode {
  return (
    <Frame $center $gap={16}>
      <Icon name={icon} tone="accent" size={56} />
      <BoundedStack $gap={4}>
        <RowTitle $center role="heading" aria-level={2}>
          {title}
        </RowTitle>
        {!!text && (
          <Body $center $tone="muted">
            {text}
          </Body>
        )}
      </BoundedStack>
      <BoundedStack $gap={12}>
        {action && <Button filled {...action} />}
        {children}
      </BoundedStack>
    </Frame>
  );
}
