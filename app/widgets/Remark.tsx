import type { ReactNode } from 'react';
import type { Tone } from '../theme/palettes.ts';
import { Detail, Inline } from '../theme/primitives.ts';
import { Icon, type IconName } from './Icon.tsx';

interface RemarkProps {
  icon: IconName;
  tone?: Tone;
  lines?: number;
  children: string;
}

/** A small line with an icon, below the main text of a row. */
export function Remark({ icon, tone = 'muted', lines, children }: RemarkProps): ReactNode {
  return (
    <Inline $top $gap={4}>
      <Icon name={icon} tone={tone} size={18} />
      <Detail $tone={tone} numberOfLines={lines}>
        {children}
      </Detail>
    </Inline>
  );
}
