import { useState, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Grow } from '../theme/primitives.ts';
import { useFontScale } from '../theme/use-font-scale.ts';
import { List, type ListProps } from './List.tsx';

const Line = styled.View`
  flex-direction: row;
`;

const Tile = styled(Grow)<{ $divided?: boolean }>`
  border-right-width: ${({ $divided }) => ($divided ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.line};
`;

interface TileListProps<Item> extends Omit<ListProps<Item>, 'groupActionOf'> {
  tileWidth: number;
  /** Draws a hairline to the right of each item. */
  divided?: boolean;
}

/** A `List` with as many items side by side as fit. Each group starts a new line. */
export function TileList<Item>({
  items,
  keyOf,
  renderItem,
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
            <Line>
              {Array.from({ length: columns }, (_, column) => (
                <Tile key={column} $divided={divided && column < line.length}>
                  {line[column] && renderItem(line[column])}
                </Tile>
              ))}
            </Line>
          )}
        />
      )}
    </Grow>
  );
}
