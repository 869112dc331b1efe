import type { Point } from '@ripieno/contract/seating/geometry';
import { useMemo, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { toFloor, type Camera } from './use-camera.ts';

/** In seat widths: a drop this near a seat lands on it. */
export const DROP_REACH = 0.75;

/** The place in `spots` of the nearest one within `reach`, or -1. */
export function nearest(spots: readonly (Point | null)[], point: Point, reach: number): number {
  'worklet';
  let found = -1;
  let least = reach;
  for (let at = 0; at < spots.length; at++) {
    const spot = spots[at];
    const distance = spot ? Math.hypot(spot.x - point.x, spot.y - point.y) : reach;
    if (distance < least) {
      found = at;
      least = distance;
    }
  }
  return found;
}

/** One drag, shared by the chart and the list beside it. Moving it draws nothing in React. */
export interface Carrying {
  /** For a view whose top left corner is the chart's. */
  frame: RefObject<View | null>;
  origin: SharedValue<Point>;
  /** From the chart's corner. Null while nothing is carried. */
  pointer: SharedValue<Point | null>;
  measure(): void;
  drop(pointer: Point | null): void;
}

interface Drops {
  /** `spot` is null outside the chart. */
  onDrop(spot: Point | null): void;
  onCancel(): void;
}

export function useCarrying(camera: Camera, { onDrop, onCancel }: Drops): Carrying {
  const frame = useRef<View>(null);
  const origin = useSharedValue<Point>({ x: 0, y: 0 });
  const pointer = useSharedValue<Point | null>(null);

  const drop = useLatestCallback((point: Point | null) => {
    if (!point) return onCancel();
    const { width, height } = camera.framing.room;
    const inside = point.x >= 0 && point.y >= 0 && point.x <= width && point.y <= height;
    onDrop(inside ? toFloor(camera.framing, camera.shot.get(), point) : null);
  });

  return useMemo(() => {
    const measure = (): void =>
      frame.current?.measure((_x, _y, _width, _height, x, y) => origin.set({ x, y }));
    return { frame, origin, pointer, measure, drop };
  }, [origin, pointer, drop]);
}

/** A browser follows the end of a drag with a click on what was dragged. That is no press. */
export function usePressAfterDrag<Args extends unknown[]>(
  onPress: (...args: Args) => void,
): { press(...args: Args): void; setDragging(dragging: boolean): void } {
  const dragging = useRef(false);
  return {
    press: useLatestCallback((...args: Args) => dragging.current || onPress(...args)),
    setDragging: useLatestCallback((now: boolean) => {
      if (now) dragging.current = true;
      else setTimeout(() => (dragging.current = false));
    }),
  };
}
