import type { ReactNode } from 'react';
import { Caption, Grow, Inline } from '../../theme/primitives.ts';
import { Icon, type IconName } from '../../widgets/Icon.tsx';

interface EventFactProps {
  icon: IconName;
  label: string;
  children: ReactNode;
}

export function EventFact({ icon, label, children }: EventFactProps): ReactNode {
  return (
    <Inline $top $gap={12}>
      <Icon name={icon} tone="accent" />
      <Grow>
        <Caption>{label}</Caption>
        {children}
      </Grow>
    </Inline>
  );
}
