import { seatPlayer, unseat } from '@ripieno/contract/seating/edits';
import { isClearOf, type Floor, type Point } from '@ripieno/contract/seating/geometry';
import { SEATING_LIMITS } from '@ripieno/contract/seating/terms';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import useLatestCallback from 'use-latest-callback';
import { useDevice } from '../../../contexts/device.tsx';
import type { PlanEditing } from '../../../model/plan-editing.ts';
import type { Camera } from '../../../widgets/chart/use-camera.ts';
import { DROP_REACH, nearest, useCarrying } from '../../../widgets/chart/use-carrying.ts';
import type { Lifting } from '../../../widgets/chart/use-chart-gestures.ts';

export const PODIUM = 'podium';

/** A membership's id, or the podium. */
export type Held = string | undefined;

export interface Moves extends Lifting {
  /** Takes something in hand, by a tap or at the start of a drag. */
  hold(held: Held): void;
  tapSeat(at: number): void;
  unseatHeld(): void;
  placePodium(point: Point): void;
}

/** Dragging and tapping are the same two steps: take someone in hand, then put them down. */
export function useMoves(
  { arrangement: { seats }, edit }: PlanEditing,
  floor: Floor,
  camera: Camera,
  onHold: (held: Held) => void,
): Moves {
  const { t } = useTranslation('seating');
  const device = useDevice();
  // A quick drag can end before React has drawn its start.
  const inHand = useRef<Held>(undefined);

  const hold = useLatestCallback((held: Held) => {
    if (held) device.haptic('selection');
    onHold((inHand.current = held));
  });

  function putDown(at: number): void {
    const held = inHand.current;
    if (held && at >= 0 && seats[at]?.membershipId !== held)
      edit({ seats: seatPlayer(seats, held, at) });
    hold(undefined);
  }

  function unseatHeld(): void {
    const held = inHand.current;
    if (seats.some(seat => seat.membershipId === held))
      edit({ seats: unseat(seats, id => id === held) });
    hold(undefined);
  }

  function placePodium({ x, y }: Point): void {
    const podium = { x: Math.round(x * 4) / 4, y: Math.round(y * 4) / 4 };
    const fits = isClearOf(floor.spots, podium) && Math.hypot(x, y) < SEATING_LIMITS.podiumReach;
    if (fits) edit({ podium });
    else Toast.show({ type: 'info', text1: t('podium.blocked') });
  }

  const carrying = useCarrying(camera, {
    onCancel: () => hold(undefined),
    onDrop(spot) {
      if (inHand.current !== PODIUM)
        return spot ? putDown(nearest(floor.spots, spot, DROP_REACH)) : unseatHeld();
      if (spot) placePodium(spot);
      hold(undefined);
    },
  });

  const handles = useMemo(
    () => [...floor.spots.map((spot, at) => (seats[at]?.membershipId ? spot : null)), floor.podium],
    [floor, seats],
  );

  return {
    carrying,
    handles,
    onLift: useLatestCallback((handle: number) => hold(seats[handle]?.membershipId ?? PODIUM)),
    hold,
    tapSeat: at => (inHand.current ? putDown(at) : hold(seats[at]?.membershipId ?? undefined)),
    unseatHeld,
    placePodium,
  };
}
