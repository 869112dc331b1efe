import { useNavigation } from '@react-navigation/native';
import type { PartGrid } from '@ripieno/contract/music/parts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { GUTTER, TOUCH_TARGET } from '../../theme/measures.ts';
import { Detail, Grow, Inline, Small } from '../../theme/primitives.ts';
import { useFontScale } from '../../theme/use-font-scale.ts';
import { Button } from '../../widgets/Button.tsx';
import { Icon } from '../../widgets/Icon.tsx';
import { List } from '../../widgets/List.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Touchable } from '../../widgets/Touchable.tsx';
import { useColumnPaging } from '../../widgets/use-column-paging.ts';
import type { Refresh } from '../../widgets/use-pull-to-refresh.ts';

export interface Cell {
  role: PartGrid['roles'][number];
  piece: PartGrid['pieces'][number];
}

interface GridProps {
  grid: PartGrid;
  summary: ReactNode;
  showsRole(index: number): boolean;
  onCell(cell: Cell): void;
  onRefresh: Refresh;
}

const ROLE_WIDTH = 132;
const MIN_COLUMN_WIDTH = 76;
/** In a shorter window the summary scrolls with the rows, or it would leave them no room. */
const MIN_HEIGHT_FOR_FIXED_SUMMARY = 720;

const MARKS = {
  own: { icon: 'check', tone: 'yes' },
  borrowed: { icon: 'swap-horizontal', tone: 'accent' },
  none: { icon: 'plus-circle-outline', tone: 'no' },
} as const;

const Line = styled.View`
  flex-direction: row;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.line};
`;

const RoleCell = styled.View`
  justify-content: center;
  width: ${ROLE_WIDTH}px;
  padding: 4px 0px 4px ${GUTTER}px;
`;

const PieceCell = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: ${TOUCH_TARGET}px;
  padding: 4px 2px;
  overflow: hidden;
  border-left-width: 1px;
  border-color: ${({ theme }) => theme.line};
`;

const Legend = styled(Inline)`
  padding: ${GUTTER}px;
`;

/** Roles by pieces. */
export function Grid({ grid, summary, showsRole, onCell, onRefresh }: GridProps): ReactNode {
  const { t } = useTranslation('music');
  const navigation = useNavigation();
  const fontScale = useFontScale();
  const isSummaryFixed = useWindowDimensions().height >= MIN_HEIGHT_FOR_FIXED_SUMMARY * fontScale;
  const [width, setWidth] = useState(0);
  const paging = useColumnPaging(grid.pieces, {
    availableWidth: width - ROLE_WIDTH,
    minColumnWidth: MIN_COLUMN_WIDTH * fontScale,
  });
  const { visibleColumns: pieces, firstIndex } = paging;
  const rows = grid.roles.map((role, index) => ({ role, index }));

  const line = ({ role, index }: (typeof rows)[number]): ReactNode => (
    <Line>
      <RoleCell>
        <Detail $strong $tone={role.players > 0 ? 'ink' : 'muted'} numberOfLines={2}>
          {role.name}
        </Detail>
        <Small>
          {role.players > 0 ? t('grid.players', { count: role.players }) : t('grid.nobody')}
        </Small>
      </RoleCell>
      {pieces.map(piece => {
        const state = piece.cells[index] ?? 'none';
        return (
          <PieceCell
            key={piece.id}
            aria-label={t(`grid.cells.${state}`, { role: role.name, title: piece.title })}
            onPress={() => onCell({ role, piece })}
          >
            <Icon name={MARKS[state].icon} tone={role.players > 0 ? MARKS[state].tone : 'muted'} />
          </PieceCell>
        );
      })}
    </Line>
  );

  const pager = (
    <Inline $spread>
      <Button bare iconOnly icon="chevron-left" label={t('grid.earlier')} {...paging.previous} />
      <Detail>
        {t('grid.range', {
          from: firstIndex + 1,
          to: firstIndex + pieces.length,
          total: grid.pieces.length,
        })}
      </Detail>
      <Button bare iconOnly icon="chevron-right" label={t('grid.later')} {...paging.next} />
    </Inline>
  );

  return (
    <Grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {isSummaryFixed && summary}
      {width > 0 && (
        <>
          {paging.isPaged && pager}
          <Line>
            <RoleCell />
            {pieces.map(({ id, title }) => (
              <PieceCell key={id} onPress={() => navigation.navigate('Piece', { pieceId: id })}>
                <Small $strong $center $tone="accent" numberOfLines={3}>
                  {title}
                </Small>
              </PieceCell>
            ))}
          </Line>
          <List
            items={rows.filter(({ index }) => showsRole(index))}
            keyOf={({ role }) => role.id}
            renderItem={line}
            onRefresh={onRefresh}
            header={!isSummaryFixed && summary}
            footer={
              <Legend $wrap $gap={16}>
                {(['own', 'borrowed', 'none'] as const).map(state => (
                  <Remark key={state} {...MARKS[state]}>
                    {t(`grid.legend.${state}`)}
                  </Remark>
                ))}
              </Legend>
            }
          />
        </>
      )}
    </Grow>
  );
}
