import { useState } from 'react';

interface ColumnPagingOptions {
  /** The width left for the paged columns, in pixels. */
  availableWidth: number;
  minColumnWidth: number;
  /** Until the user pages, the visible columns end before this index. By default they start at 0. */
  initialEndIndex?: number;
}

/** Props for a `Button`. */
interface PageAction {
  disabled: boolean;
  onPress(): void;
}

interface ColumnPaging<Column> {
  visibleColumns: Column[];
  /** The index in `columns` of the first visible one. */
  firstIndex: number;
  /** False when all columns fit. */
  isPaged: boolean;
  previous: PageAction;
  next: PageAction;
}

/** Pages through a table's columns instead of scrolling sideways, so both headings stay in view. */
export function useColumnPaging<Column>(
  columns: readonly Column[],
  { availableWidth, minColumnWidth, initialEndIndex = 0 }: ColumnPagingOptions,
): ColumnPaging<Column> {
  const [requestedIndex, setRequestedIndex] = useState<number>();
  const pageSize = Math.max(1, Math.floor(availableWidth / minColumnWidth));
  const maxIndex = Math.max(0, columns.length - pageSize);
  const firstIndex = Math.min(maxIndex, Math.max(0, requestedIndex ?? initialEndIndex - pageSize));
  return {
    visibleColumns: columns.slice(firstIndex, firstIndex + pageSize),
    firstIndex,
    isPaged: maxIndex > 0,
    previous: {
      disabled: firstIndex === 0,
      onPress: () => setRequestedIndex(firstIndex - pageSize),
    },
    next: {
      disabled: firstIndex === maxIndex,
      onPress: () => setRequestedIndex(firstIndex + pageSize),
    },
  };
}
