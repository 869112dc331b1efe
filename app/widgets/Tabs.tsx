import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { TOUCH_TARGET } from '../theme/measures.ts';
import { Body, Inline } from '../theme/primitives.ts';
import { Badge } from './Badge.tsx';
import { Touchable } from './Touchable.tsx';

interface TabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; badge?: number }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

const Tab = styled(Touchable)<{ $current: boolean }>`
  flex: 1 1 auto;
  flex-direction: row;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-height: ${TOUCH_TARGET}px;
  padding: 0px 4px;
  border-bottom-width: 3px;
  border-color: ${({ theme, $current }) => ($current ? theme.accent : 'transparent')};
`;

/** The views of one screen. It goes in the `header` of `Screen`. */
export function Tabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>): ReactNode {
  return (
    <Inline role="tablist" $wrap $gap={0}>
      {tabs.map(tab => {
        const current = tab.value === value;
        return (
          <Tab
            key={tab.value}
            role="tab"
            aria-selected={current}
            $current={current}
            onPress={() => onChange(tab.value)}
          >
            <Body $strong={current} $tone={current ? 'ink' : 'muted'} numberOfLines={1}>
              {tab.label}
            </Body>
            <Badge count={tab.badge ?? 0} />
          </Tab>
        );
      })}
    </Inline>
  );
}
