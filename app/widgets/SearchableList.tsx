import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Grow } from '../theme/primitives.ts';
import { useWide } from '../theme/use-wide.ts';
import { List, type ListProps } from './List.tsx';
import { Menu, type MenuItem } from './Menu.tsx';
import { FilterMenu, NoMatch, SearchTools } from './SearchTools.tsx';
import { TileList, type TileRenderers } from './TileList.tsx';
import { useSearch } from './use-search.ts';

interface SearchableListProps<Item>
  extends Omit<ListProps<Item>, 'renderItem'>, TileRenderers<Item> {
  /** The properties to search, as dotted paths. */
  searchKeys: readonly string[];
  searchLabel: string;
  autoFocusSearch?: boolean;
  /** "All" is offered before these. */
  filters?: readonly { label: string; test(item: Item): boolean }[];
  /** The first is the order at the start, and the only one with group headings. */
  sorts?: readonly { label: string; compare(a: Item, b: Item): number }[];
  /** In a wide window, items sit side by side in columns of at least this width. */
  tileWidth?: number;
}

function choices(
  options: readonly { label: string }[],
  current: number,
  choose: (index: number) => void,
): MenuItem[] {
  return options.map(({ label }, index) => ({
    label,
    chosen: index === current,
    onPress: () => choose(index),
  }));
}

/** A `List` below a search box, a filter and a sort, which continue the screen's panel. */
export function SearchableList<Item>({
  searchKeys,
  searchLabel,
  autoFocusSearch,
  filters = [],
  sorts = [],
  tileWidth,
  renderDetails,
  ...list
}: SearchableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const isWide = useWide();
  const [text, setText] = useState('');
  const [filterIndex, setFilterIndex] = useState(0);
  const [sortIndex, setSortIndex] = useState(0);
  const filter = filters[filterIndex - 1];
  const sort = sorts[sortIndex];

  const hits = useSearch(list.items, searchKeys, text);
  const shown = (hits ?? list.items).filter(item => !filter || filter.test(item));
  if (sort && !hits) shown.sort(sort.compare);

  function showAll(): void {
    setText('');
    setFilterIndex(0);
  }

  const noMatch = <NoMatch searched={!!hits} onShowAll={showAll} />;
  // Another view of the items starts at its top.
  const viewKey = `${filterIndex} ${sortIndex} ${!hits}`;
  const view: ListProps<Item> = {
    ...list,
    items: shown,
    groupOf: hits || sortIndex > 0 ? undefined : list.groupOf,
    empty: list.items.length > 0 ? noMatch : list.empty,
  };

  return (
    <Grow>
      {list.items.length > 0 && (
        <SearchTools
          autoFocus={autoFocusSearch}
          label={searchLabel}
          value={text}
          onChange={setText}
        >
          {filters.length > 0 && (
            <FilterMenu
              items={choices([{ label: t('list.all') }, ...filters], filterIndex, setFilterIndex)}
              isOn={!!filter}
            />
          )}
          {sorts.length > 1 && (
            <Menu
              icon="sort"
              label={t('list.sort')}
              items={choices(sorts, sortIndex, setSortIndex)}
            />
          )}
        </SearchTools>
      )}
      {isWide && tileWidth ? (
        <TileList
          key={viewKey}
          {...view}
          divided
          tileWidth={tileWidth}
          renderDetails={renderDetails}
        />
      ) : (
        <List key={viewKey} {...view} />
      )}
    </Grow>
  );
}
