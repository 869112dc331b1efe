import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ScreenColumn } from './ScreenColumn.tsx';
import { usePullToRefresh, type Refresh } from './use-pull-to-refresh.ts';

interface RefreshScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Without it, the view has no pull to refresh. */
  onRefresh?: Refresh;
}

export function RefreshScrollView({
  onRefresh,
  children,
  ...scrollProps
}: RefreshScrollViewProps): ReactNode {
  const theme = useTheme();
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl tintColor={theme.muted} {...pull} />}
      {...scrollProps}
    >
      <ScreenColumn>{children}</ScreenColumn>
    </ScrollView>
  );
}
