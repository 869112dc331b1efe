import type { GridCell } from '@ripieno/contract/attendance/grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/palettes.ts';
import { Detail, Inline } from '../../theme/primitives.ts';
import { Icon, type IconName } from '../../widgets/Icon.tsx';
import { ANSWER_ICONS } from '../events/answer/answer-icons.ts';

/** Roll call marks are filled circles; answers are bare signs. */
const CELL_ICONS: Record<GridCell, { icon: IconName; tone: Tone; size?: number }> = {
  present: { icon: 'check-circle', tone: 'yes', size: 26 },
  came_late: { icon: 'clock', tone: 'late', size: 26 },
  absent: { icon: 'close-circle', tone: 'no', size: 26 },
  ...ANSWER_ICONS,
};

export function CellIcon({ cell }: { cell: GridCell }): ReactNode {
  const { icon, tone, size = 20 } = CELL_ICONS[cell];
  return <Icon name={icon} tone={tone} size={size} />;
}

export function CellLegend(): ReactNode {
  const { t } = useTranslation('attendance');
  return (
    <Inline $wrap>
      {(Object.keys(CELL_ICONS) as GridCell[]).map(cell => (
        <Inline key={cell} $gap={4}>
          <CellIcon cell={cell} />
          <Detail>{t(`cells.${cell}`)}</Detail>
        </Inline>
      ))}
    </Inline>
  );
}
