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

export function EmptyState({ icon, title, text, action, children }: EmptyStateProps): ReactNode {
  return (
    <Frame $center $gap={16}>
      <Icon name={icon} tone="accent" size={56} />
      <Stack $gap={4}>
        <RowTitle $center role="heading" aria-level={2}>
          {title}
        </RowTitle>
        {!!text && (
          <Body $center $tone="muted">
            {text}
          </Body>
        )}
      </Stack>
      {action && <Button filled {...action} />}
      {children}
    </Frame>
  );
}
