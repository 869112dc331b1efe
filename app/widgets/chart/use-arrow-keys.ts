import type { Point } from '@ripieno/contract/seating/geometry';
import { useCallback, useRef } from 'react';
import { Platform, type View } from 'react-native';

const DIRECTIONS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

/** In seat widths. A seat that is nearly level with the origin does not count as ahead of it. */
const MIN_FORWARD_DISTANCE = 0.3;
const SIDEWAYS_PENALTY = 2;

/** The index of the nearest of `positions` in `direction` from `origin`, or -1. */
function findNeighborIndex(positions: readonly Point[], origin: Point, direction: Point): number {
  const costs = positions.map(position => {
    const [dx, dy] = [position.x - origin.x, position.y - origin.y];
    const forward = dx * direction.x + dy * direction.y;
    const sideways = Math.abs(dx * direction.y - dy * direction.x);
    return forward < MIN_FORWARD_DISTANCE ? Infinity : forward + SIDEWAYS_PENALTY * sideways;
  });
  const minCost = Math.min(...costs);
  return minCost === Infinity ? -1 : costs.indexOf(minCost);
}

interface ArrowKeys {
  /** For the view that contains the seats. Only react-native-web has key events. */
  containerProps: object;
  setView(index: number, view: View | null): void;
  setFocusedIndex(index: number): void;
}

/** Moves the keyboard focus between seats, so that a far seat is not a hundred tab stops away. */
export function useArrowKeys(positions: readonly Point[]): ArrowKeys {
  const views = useRef<(View | null)[]>([]);
  const focusedIndex = useRef(-1);

  function onKeyDown(event: { key: string; preventDefault(): void }): void {
    const direction = DIRECTIONS[event.key];
    const origin = positions[focusedIndex.current];
    if (!direction || !origin) return;
    event.preventDefault();
    views.current[findNeighborIndex(positions, origin, direction)]?.focus();
  }

  return {
    containerProps: Platform.OS === 'web' ? { onKeyDown } : {},
    setView: useCallback((index, view) => {
      views.current[index] = view;
    }, []),
    setFocusedIndex(index) {
      focusedIndex.current = index;
    },
  };
}
