import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { GUTTER } from '../theme/measures.ts';
import type { Tone } from '../theme/palettes.ts';
import { Grow, Inline } from '../theme/primitives.ts';
import { Button, type Action } from './Button.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Prose } from './Prose.tsx';

export interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  children: ReactNode;
}

const ICONS: Partial<Record<Tone, IconName>> = {
  yes: 'check-circle-outline',
  late: 'alert-outline',
  no: 'alert-circle-outline',
  danger: 'alert-circle-outline',
};

const Frame = styled(Inline)<{ $tone: Tone }>`
  justify-content: flex-end;
  padding: 12px ${GUTTER}px 12px 12px;
  border-left-width: 4px;
  border-color: ${({ theme, $tone }) => theme[$tone]};
  background-color: ${({ theme }) => theme.panel};
`;

const Message = styled(Inline)`
  flex: 1 1 200px;
`;

/** Something to know, among the content of a screen. */
export function Notice({ tone = 'accent', icon, action, children }: NoticeProps): ReactNode {
  return (
    <Frame $wrap $tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      <Message $top>
        <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} tone={tone} />
        <Grow>
          <Prose>{children}</Prose>
        </Grow>
      </Message>
      {action && <Button {...action} />}
    </Frame>
  );
}
