import type { ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';
import { usePullToRefresh, type Refresh } from './use-pull-to-refresh.ts';

interface RefreshScrollViewProps {
  /** Without it, the view has no pull to refresh. */
  onRefresh?: Refresh;
  children: ReactNode;
}

export function RefreshScrollView({ onRefresh, children }: RefreshScrollViewProps): ReactNode {
  const theme = useTheme();
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl tintColor={theme.muted} {...pull} />}
    >
      {children}
    </ScrollView>
  );
}
