import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { GroupHeading } from './GroupHeading.tsx';
import { MoreButton } from './MoreButton.tsx';
import { ScreenColumn } from './ScreenColumn.tsx';
import { usePullToRefresh, type Refresh } from './use-pull-to-refresh.ts';

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** A heading is drawn wherever this differs from the item before. */
  groupOf?(item: Item): string | undefined;
  /** Drawn beside a heading, which is above this item. */
  groupActionOf?(item: Item): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** For rows without controls: lets the keyboard focus the list itself, to scroll it. */
  isFocusable?: boolean;
  onRefresh?: Refresh;
  /** The query that the items come from. Its next page is fetched as the end comes near. */
  pages?: UseInfiniteQueryResult;
}

/** In px. FlashList's default on phones; its default in a browser renders twice as many hidden rows. */
const DRAW_DISTANCE = 250;

/** Draws only the rows in view. It scrolls itself, so its screen has `layout="fill"`. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  groupOf,
  groupActionOf,
  header,
  footer,
  empty,
  isFocusable,
  onRefresh,
  pages,
}: ListProps<Item>): ReactNode {
  const pull = usePullToRefresh(onRefresh);
  const entries = useMemo(() => {
    const groups = items.map(item => groupOf?.(item));
    return items.map((item, index) => ({
      item,
      heading: groups[index] === groups[index - 1] ? undefined : groups[index],
    }));
  }, [items, groupOf]);

  function fetchMore(): void {
    if (pages?.hasNextPage && !pages.isFetching && !pages.isError) void pages.fetchNextPage();
  }

  return (
    <FlashList
      data={entries}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={entry => keyOf(entry.item)}
      renderItem={({ item: { item, heading } }) => (
        <ScreenColumn>
          {!!heading && <GroupHeading action={groupActionOf?.(item)}>{heading}</GroupHeading>}
          {renderItem(item)}
        </ScreenColumn>
      )}
      ListHeaderComponent={<ScreenColumn>{header}</ScreenColumn>}
      ListFooterComponent={
        <ScreenColumn>
          {pages && <MoreButton pages={pages} />}
          {footer}
        </ScreenColumn>
      }
      onEndReached={pages && fetchMore}
      ListEmptyComponent={<>{empty}</>}
      // Left on, it would hide a row that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={isFocusable ? 0 : undefined}
      {...pull}
    />
  );
}
