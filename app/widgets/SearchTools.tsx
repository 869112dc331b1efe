import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { GUTTER } from '../theme/measures.ts';
import { Grow, Inline } from '../theme/primitives.ts';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';
import { Menu, type MenuItem } from './Menu.tsx';
import { ScreenColumn } from './ScreenColumn.tsx';
import { SearchBox } from './SearchBox.tsx';

const Tools = styled(Inline)`
  padding: 2px ${GUTTER}px 12px;
`;

const Panel = styled.View`
  background-color: ${({ theme }) => theme.panel};
`;

/** A search box and the buttons beside it, which continue the screen's panel. */
export function SearchTools({
  children,
  ...box
}: ComponentProps<typeof SearchBox> & { children?: ReactNode }): ReactNode {
  return (
    <Panel>
      <ScreenColumn>
        <Tools>
          <Grow>
            <SearchBox {...box} />
          </Grow>
          {children}
        </Tools>
      </ScreenColumn>
    </Panel>
  );
}

export function FilterMenu({
  items,
  isOn,
}: {
  items: readonly MenuItem[];
  isOn: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const label = t('list.filter');
  return (
    <Menu
      label={label}
      items={items}
      trigger={open => (
        <Button iconOnly icon="filter-variant" label={label} chosen={isOn} onPress={open} />
      )}
    />
  );
}

export function NoMatch({
  searched,
  onShowAll,
}: {
  searched: boolean;
  onShowAll(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('list.noMatch')}
      text={searched ? t('list.noMatchText') : undefined}
      action={{ label: t('list.showAll'), onPress: onShowAll }}
    />
  );
}
