import { withoutSeat } from '@ripieno/contract/seating/auto-fill';
import { resize } from '@ripieno/contract/seating/edits';
import { rowLengths, USUAL_PODIUM, type Point } from '@ripieno/contract/seating/geometry';
import type { Player } from '@ripieno/contract/seating/schemas';
import { SEATING_LIMITS } from '@ripieno/contract/seating/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Toast from 'react-native-toast-message';
import type { PlanEditing } from '../../../model/plan-editing.ts';
import { Caption, Hairline, Inline, Padded } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';
import { useConfirm } from '../../../widgets/confirm.tsx';
import { LayoutChoice } from '../LayoutChoice.tsx';
import { Stepper } from './Stepper.tsx';

interface ShapePanelProps {
  editing: PlanEditing;
  players: Player[];
  podium: Point;
  onPodium(point: Point): void;
}

const NUDGES = [
  { way: 'left', icon: 'arrow-left', x: -0.5, y: 0 },
  { way: 'right', icon: 'arrow-right', x: 0.5, y: 0 },
  { way: 'up', icon: 'arrow-up', x: 0, y: -0.5 },
  { way: 'down', icon: 'arrow-down', x: 0, y: 0.5 },
] as const;

const isWithinLimits = (lengths: number[]): boolean =>
  lengths.length <= SEATING_LIMITS.rows &&
  Math.max(...lengths) <= SEATING_LIMITS.seatsPerRow &&
  lengths.reduce((sum, length) => sum + length) <= SEATING_LIMITS.seats;

export function ShapePanel({
  editing: { arrangement, edit },
  players,
  podium,
  onPodium,
}: ShapePanelProps): ReactNode {
  const { t } = useTranslation('seating');
  const confirm = useConfirm();
  const lengths = rowLengths(arrangement.seats);
  const [shortest, longest] = [Math.min(...lengths), Math.max(...lengths)];

  async function reshape(wanted: number[]): Promise<void> {
    if (!isWithinLimits(wanted))
      return Toast.show({ type: 'error', text1: t('shape.limits', SEATING_LIMITS) });
    const seats = resize(arrangement.seats, wanted);
    const seated = new Set(arrangement.seats.map(seat => seat.membershipId));
    const losing = withoutSeat(seats, players).filter(player => seated.has(player.id));
    const agreed =
      losing.length === 0 ||
      (await confirm({
        title: t('shape.losing', { count: losing.length }),
        text: losing.map(player => player.name).join(', '),
        confirmLabel: t('shape.shrink'),
        danger: true,
      }));
    if (agreed) edit({ seats });
  }

  const to = (wanted: number[]): (() => void) | undefined =>
    wanted.length > 0 && !wanted.includes(0) ? () => void reshape(wanted) : undefined;
  const withRow = (row: number, change: number): number[] =>
    lengths.map((length, at) => (at === row ? length + change : length));

  return (
    <ScrollView>
      <Padded $gap={12}>
        <LayoutChoice value={arrangement.layout} onChange={layout => edit({ layout })} />
        <Stepper
          label={t('shape.rows')}
          value={lengths.length}
          down={{ label: t('shape.removeRow'), take: to(lengths.slice(0, -1)) }}
          up={{ label: t('shape.addRow'), take: to([...lengths, ...lengths.slice(-1)]) }}
        />
        <Stepper
          label={t('shape.seatsPerRow')}
          value={shortest === longest ? longest : `${shortest}–${longest}`}
          down={{
            label: t('shape.shortenLongest'),
            take: to(lengths.map(length => Math.min(length, longest - 1))),
          }}
          up={{
            label: t('shape.lengthenShortest'),
            take: to(lengths.map(length => Math.max(length, shortest + 1))),
          }}
        />
        <Hairline />
        {lengths.map((length, at) => (
          <Stepper
            key={at}
            label={t('shape.row', { row: at + 1 })}
            value={length}
            down={{ label: t('shape.removeSeat', { row: at + 1 }), take: to(withRow(at, -1)) }}
            up={{ label: t('shape.addSeat', { row: at + 1 }), take: to(withRow(at, 1)) }}
          />
        ))}
        <Hairline />
        <Caption>{t('podium.name')}</Caption>
        <Inline $wrap>
          {NUDGES.map(({ way, icon, x, y }) => (
            <Button
              key={way}
              iconOnly
              icon={icon}
              label={t(`podium.${way}`)}
              onPress={() => onPodium({ x: podium.x + x, y: podium.y + y })}
            />
          ))}
          <Button
            iconOnly
            icon="image-filter-center-focus"
            label={t('podium.reset')}
            onPress={() => onPodium(USUAL_PODIUM)}
          />
        </Inline>
      </Padded>
    </ScrollView>
  );
}
