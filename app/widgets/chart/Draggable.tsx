import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { usePressAfterDrag, type Carrying } from './use-carrying.ts';

interface DraggableProps {
  carrying: Carrying;
  /** Whether its list scrolls sideways. A drag begins across that direction. */
  sideways: boolean;
  onLift(): void;
  onPress(): void;
  children(press: () => void): ReactNode;
}

const ACROSS: [number, number] = [-8, 8];

/** An item of a list that can be dragged onto the chart. */
export function Draggable({
  carrying,
  sideways,
  onLift,
  onPress,
  children,
}: DraggableProps): ReactNode {
  const { origin, pointer, measure, drop } = carrying;
  const { press, setDragging } = usePressAfterDrag(onPress);
  const lift = useLatestCallback(onLift);

  const pan = usePanGesture({
    activeOffsetX: sideways ? undefined : ACROSS,
    activeOffsetY: sideways ? ACROSS : undefined,
    onBegin() {
      'worklet';
      scheduleOnRN(measure);
    },
    onActivate() {
      'worklet';
      scheduleOnRN(setDragging, true);
      scheduleOnRN(lift);
    },
    onUpdate({ absoluteX, absoluteY }) {
      'worklet';
      pointer.set({ x: absoluteX - origin.get().x, y: absoluteY - origin.get().y });
    },
    onDeactivate({ canceled }) {
      'worklet';
      scheduleOnRN(drop, canceled ? null : pointer.get());
      scheduleOnRN(setDragging, false);
      pointer.set(null);
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction={sideways ? 'pan-x' : 'pan-y'}>
      <View collapsable={false}>{children(press)}</View>
    </GestureDetector>
  );
}
