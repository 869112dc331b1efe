import type { Point } from '@ripieno/contract/seating/geometry';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { keptInRoom, toFloor, zoomed, type Camera } from './use-camera.ts';
import { nearest, type Carrying } from './use-carrying.ts';

export interface Lifting {
  carrying: Carrying;
  /** Where things can be picked up. */
  handles: readonly (Point | null)[];
  onLift(handle: number): void;
}

// In seat widths. Zoomed in, the gaps between the discs are left for panning.
const GRIP = 0.5;
const ZOOMED_GRIP = 0.33;
const DRAG_FROM_PIXELS = 6;

/** A drag carries what it starts on, or else pans. Two fingers zoom. */
export function useChartGestures(
  { framing, shot, settle, zoom }: Camera,
  setDragging: (dragging: boolean) => void,
  lifting?: Lifting,
): ReturnType<typeof useSimultaneousGestures> {
  const held = useSharedValue(-1);
  const { handles = [], onLift } = lifting ?? {};
  const { pointer, drop } = lifting?.carrying ?? {};

  function letGo(where: Point | null): void {
    'worklet';
    if (drop && pointer?.get()) scheduleOnRN(drop, where);
    pointer?.set(null);
    held.set(-1);
  }

  const pan = usePanGesture({
    // A chart that is only read leaves swipes to the page until it is zoomed.
    enabled: !!lifting || zoom > 1,
    minDistance: DRAG_FROM_PIXELS,
    averageTouches: true,
    onBegin({ x, y }) {
      'worklet';
      const grip = shot.get().zoom > 1 ? ZOOMED_GRIP : GRIP;
      held.set(nearest(handles, toFloor(framing, shot.get(), { x, y }), grip));
    },
    onActivate({ x, y }) {
      'worklet';
      scheduleOnRN(setDragging, true);
      if (held.get() < 0 || !onLift) return;
      pointer?.set({ x, y });
      scheduleOnRN(onLift, held.get());
    },
    onUpdate({ x, y, changeX, changeY }) {
      'worklet';
      const now = shot.get();
      if (held.get() >= 0) pointer?.set({ x, y });
      else
        shot.set(keptInRoom(framing, { zoom: now.zoom, x: now.x + changeX, y: now.y + changeY }));
    },
    onDeactivate({ x, y, canceled }) {
      'worklet';
      letGo(canceled ? null : { x, y });
      scheduleOnRN(setDragging, false);
    },
  });

  const pinch = usePinchGesture({
    onActivate() {
      'worklet';
      letGo(null);
    },
    onUpdate({ scaleChange, focalX, focalY }) {
      'worklet';
      shot.set(zoomed(framing, shot.get(), scaleChange, { x: focalX, y: focalY }));
    },
    onDeactivate() {
      'worklet';
      scheduleOnRN(settle, shot.get().zoom);
    },
  });

  return useSimultaneousGestures(pan, pinch);
}
