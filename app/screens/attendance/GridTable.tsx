import { useNavigation } from '@react-navigation/native';
import type { AttendanceGrid, GridEvent, GridMember } from '@ripieno/contract/attendance/grid';
import { isRollCallOpen } from '@ripieno/contract/attendance/terms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { eventName } from '../../formatters/event-name.ts';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { useNow } from '../../model/use-now.ts';
import { GUTTER, TOUCH_TARGET } from '../../theme/measures.ts';
import { Body, Detail, Grow, Inline, Padded, Small, Strong } from '../../theme/primitives.ts';
import { useFontScale } from '../../theme/use-font-scale.ts';
import { Button } from '../../widgets/Button.tsx';
import { List } from '../../widgets/List.tsx';
import { Menu } from '../../widgets/Menu.tsx';
import { Touchable } from '../../widgets/Touchable.tsx';
import { useColumnPaging } from '../../widgets/use-column-paging.ts';
import type { Refresh } from '../../widgets/use-pull-to-refresh.ts';
import { CellIcon, CellLegend } from './CellIcon.tsx';
import { useRatesFormatter } from './use-rates-formatter.ts';

const MIN_NAME_WIDTH = 200;

const useColumnWidth = (): number => TOUCH_TARGET * Math.max(1, useFontScale());

const SORT_ORDERS = ['score', 'name', 'rate'] as const;
type SortOrder = (typeof SORT_ORDERS)[number];

/** A member without any rate sorts after 100%. */
const getSortRate = (member: GridMember): number => member.presenceRate ?? member.yesRate ?? 101;

const COMPARATORS: Record<SortOrder, (a: GridMember, b: GridMember) => number> = {
  score: () => 0,
  name: (a, b) => a.name.localeCompare(b.name),
  rate: (a, b) => getSortRate(a) - getSortRate(b),
};

const TableRow = styled.View<{ $isHeader?: boolean }>`
  flex-direction: row;
  align-items: center;
  padding: 6px 4px 6px ${GUTTER}px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.line};
  background-color: ${({ theme, $isHeader }) => ($isHeader ? theme.panel : 'transparent')};
`;

const NameCell = styled(Grow)`
  max-width: 320px;
`;

const Cell = styled.View<{ $width: number }>`
  width: ${({ $width }) => $width}px;
  align-items: center;
`;

const HeaderCell = styled(Touchable)<{ $width: number }>`
  width: ${({ $width }) => $width}px;
  align-items: center;
`;

interface GridTableProps {
  grid: AttendanceGrid;
  onRefresh: Refresh;
}

/** Members by events. */
export function GridTable({ grid, onRefresh }: GridTableProps): ReactNode {
  const { t } = useTranslation('attendance');
  const now = useNow();
  const projectRates = useRatesFormatter()(grid);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [sortOrder, setSortOrder] = useState<SortOrder>('score');
  const paging = useColumnPaging(grid.events, {
    availableWidth: width - MIN_NAME_WIDTH,
    minColumnWidth: useColumnWidth(),
    // The first page ends at the latest event whose roll call is open.
    initialEndIndex: grid.events.filter(event => isRollCallOpen(event, now)).length,
  });
  const { visibleColumns: visibleEvents, firstIndex } = paging;

  return (
    <Grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <TableRow $isHeader>
        <NameCell>
          <Inline>
            <Menu
              icon="sort"
              label={t('list.sort', { ns: 'common' })}
              items={SORT_ORDERS.map(order => ({
                label: t(`grid.sort.${order}`),
                chosen: order === sortOrder,
                onPress: () => setSortOrder(order),
              }))}
            />
            {paging.isPaged && (
              <>
                <Button
                  iconOnly
                  icon="chevron-left"
                  label={t('grid.earlier')}
                  {...paging.previous}
                />
                <Button iconOnly icon="chevron-right" label={t('grid.later')} {...paging.next} />
              </>
            )}
          </Inline>
        </NameCell>
        {visibleEvents.map(event => (
          <EventHeader key={event.id} event={event} opensRollCall={isRollCallOpen(event, now)} />
        ))}
      </TableRow>
      <List
        key={sortOrder}
        isFocusable
        onRefresh={onRefresh}
        items={[...grid.members].sort(COMPARATORS[sortOrder])}
        keyOf={member => member.userId}
        groupOf={
          sortOrder === 'score'
            ? member => member.sectionName ?? t('attendance.noRole', { ns: 'schedule' })
            : undefined
        }
        renderItem={member => (
          <MemberRow member={member} events={visibleEvents} firstIndex={firstIndex} />
        )}
        header={
          <Padded>
            {!!projectRates && <Strong>{projectRates}</Strong>}
            <CellLegend />
            {grid.presenceRate === null && <Detail>{t('grid.noRollCall')}</Detail>}
          </Padded>
        }
      />
    </Grow>
  );
}

function EventHeader({
  event,
  opensRollCall,
}: {
  event: GridEvent;
  opensRollCall: boolean;
}): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const dates = useDates();
  const formatRates = useRatesFormatter();
  const { id: eventId, date, presenceRate } = event;
  const month = dates.shortMonth(date);
  const day = Number(date.slice(8));
  const rate =
    presenceRate === null ? '–' : t('grid.percentage', { ns: 'attendance', rate: presenceRate });
  return (
    <HeaderCell
      $width={useColumnWidth()}
      aria-label={joinFacts(
        `${month} ${day} ${rate}`,
        eventName(event, t),
        dates.longDay(date),
        formatRates(event),
      )}
      onPress={() =>
        opensRollCall
          ? navigation.navigate('RollCall', { eventId })
          : navigation.navigate('Event', { eventId, view: 'list' })
      }
    >
      <Small $tone="accent">{month}</Small>
      <Strong>{day}</Strong>
      <Small>{rate}</Small>
    </HeaderCell>
  );
}

interface MemberRowProps {
  member: GridMember;
  events: GridEvent[];
  /** The index in `member.cells` of the first of `events`. */
  firstIndex: number;
}

function MemberRow({ member, events, firstIndex }: MemberRowProps): ReactNode {
  const { t } = useTranslation('attendance');
  const dates = useDates();
  const formatRates = useRatesFormatter();
  const columnWidth = useColumnWidth();
  return (
    <TableRow role="group" aria-label={member.name}>
      <NameCell>
        <Body numberOfLines={1}>{member.name}</Body>
        <Small>{formatRates(member)}</Small>
      </NameCell>
      {events.map((event, offset) => {
        const cell = member.cells[firstIndex + offset];
        const label = t('grid.cell', {
          day: dates.date(event.date),
          state: t(`cells.${cell ?? 'none'}`),
        });
        return (
          <Cell key={event.id} $width={columnWidth} accessible role="img" aria-label={label}>
            {cell && <CellIcon cell={cell} />}
          </Cell>
        );
      })}
    </TableRow>
  );
}
