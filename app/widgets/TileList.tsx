import { useState, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Grow, Padded } from '../theme/primitives.ts';
import { useFontScale } from '../theme/use-font-scale.ts';
import type { Expansion } from './ExpandingRow.tsx';
import { List, type ListProps } from './List.tsx';

const Line = styled.View`
  flex-direction: row;
`;

const Tile = styled(Grow)<{ $divided?: boolean }>`
  border-right-width: ${({ $divided }) => ($divided ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.line};
`;

const DetailsPanel = styled(Padded)`
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.line};
  background-color: ${({ theme }) => theme.panel};
`;

export interface TileRenderers<Item> {
  renderItem(item: Item, expansion?: Expansion): ReactNode;
  /** Spans the line below an expanded item. Inside its tile, it would stretch the neighbors. */
  renderDetails?(item: Item): ReactNode;
}

interface TileListProps<Item>
  extends Omit<ListProps<Item>, 'groupActionOf' | 'renderItem'>, TileRenderers<Item> {
  tileWidth: number;
  /** Draws a hairline to the right of each item. */
  divided?: boolean;
}

interface TileLineProps<Item> extends TileRenderers<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  columnCount: number;
  divided?: boolean;
}

function TileLine<Item>({
  items,
  keyOf,
  renderItem,
  renderDetails,
  columnCount,
  divided,
}: TileLineProps<Item>): ReactNode {
  const [expandedKey, setExpandedKey] = useState<string>();
  const expandedItem = items.find(item => keyOf(item) === expandedKey);

  function renderTile(item: Item): ReactNode {
    const isExpanded = item === expandedItem;
    return renderItem(item, {
      isExpanded,
      onToggle: () => setExpandedKey(isExpanded ? undefined : keyOf(item)),
    });
  }

  return (
    <>
      <Line>
        {Array.from({ length: columnCount }, (_, column) => (
          <Tile key={column} $divided={divided && column < items.length}>
            {items[column] && renderTile(items[column])}
          </Tile>
        ))}
      </Line>
      {expandedItem && renderDetails && (
        <DetailsPanel key={expandedKey}>{renderDetails(expandedItem)}</DetailsPanel>
      )}
    </>
  );
}

/** A `List` with as many items side by side as fit. Each group starts a new line. */
export function TileList<Item>({
  items,
  keyOf,
  renderItem,
  renderDetails,
  groupOf,
  tileWidth,
  divided,
  ...rest
}: TileListProps<Item>): ReactNode {
  const [width, setWidth] = useState(0);
  const fontScale = Math.max(1, useFontScale());
  const columns = Math.max(1, Math.floor(width / (tileWidth * fontScale)));
  const lines: [Item, ...Item[]][] = [];
  for (const item of items) {
    const line = lines.at(-1);
    if (line && line.length < columns && groupOf?.(line[0]) === groupOf?.(item)) line.push(item);
    else lines.push([item]);
  }

  return (
    <Grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && (
        <List
          {...rest}
          items={lines}
          keyOf={([first]) => keyOf(first)}
          groupOf={([first]) => groupOf?.(first)}
          renderItem={line => (
            <TileLine
              items={line}
              keyOf={keyOf}
              renderItem={renderItem}
              renderDetails={renderDetails}
              columnCount={columns}
              divided={divided}
            />
          )}
        />
      )}
    </Grow>
  );
}
