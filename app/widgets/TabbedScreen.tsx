import { Suspense, type ReactNode } from 'react';
import { Screen } from './Screen.tsx';
import type { ScreenHeaderProps } from './ScreenHeader.tsx';
import { Shimmer } from './Shimmer.tsx';
import { Tabs } from './Tabs.tsx';

export interface ScreenTab {
  /** Its name in the URL. */
  value: string;
  label: string;
  /** Scrolls itself, and may be lazy. */
  content: ReactNode;
  hidden?: boolean;
}

interface TabbedScreenProps extends Omit<ScreenHeaderProps, 'header'> {
  centered?: boolean;
  tabs: readonly ScreenTab[];
  /** The first tab stands in for one that is unknown or hidden. */
  tab: string | undefined;
  onTab(tab: string): void;
}

export function TabbedScreen({ tabs, tab, onTab, ...header }: TabbedScreenProps): ReactNode {
  const offered = tabs.filter(({ hidden }) => !hidden);
  const current = offered.find(({ value }) => value === tab) ?? offered[0];
  const bar = current && offered.length > 1 && (
    <Tabs tabs={offered} value={current.value} onChange={onTab} />
  );
  return (
    <Screen {...header} layout="fill" header={bar}>
      <Suspense fallback={<Shimmer />}>{current?.content}</Suspense>
    </Screen>
  );
}
