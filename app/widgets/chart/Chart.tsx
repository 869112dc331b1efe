import { PODIUM_SIZE, type Floor, type Point } from '@ripieno/contract/seating/geometry';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { styled, useTheme } from 'styled-components/native';
import useLatestCallback from 'use-latest-callback';
import { RADIUS } from '../../theme/measures.ts';
import { SeatDisc, type SeatFace } from './SeatDisc.tsx';
import { useArrowKeys } from './use-arrow-keys.ts';
import type { Camera } from './use-camera.ts';
import { usePressAfterDrag } from './use-carrying.ts';
import { useChartGestures, type Lifting } from './use-chart-gestures.ts';

interface ChartProps {
  label: string;
  podiumLabel: string;
  floor: Floor;
  /** One for each spot of the floor. */
  faces: readonly SeatFace[];
  camera: Camera;
  /** The seat that has a ring. */
  chosen: number;
  onPress(at: number): void;
  lifting?: Lifting;
}

// With `hidden`, a browser would scroll a focused seat into view behind the camera's back.
const Room = styled.View`
  flex: 1;
  overflow: ${Platform.OS === 'web' ? 'clip' : 'hidden'};
`;

/** Seats, stands and the podium, filling the room that it is given. Needs a gesture root above it. */
export function Chart({
  label,
  podiumLabel,
  floor,
  faces,
  camera,
  chosen,
  onPress,
  lifting,
}: ChartProps): ReactNode {
  const theme = useTheme();
  const { shot, zoom, framing } = camera;
  const { press, setDragging } = usePressAfterDrag(onPress);
  const arrowKeys = useArrowKeys(floor.spots);
  const handleFocus = useLatestCallback((index: number) => {
    arrowKeys.setFocusedIndex(index);
    camera.reveal(floor.spots[index]!);
  });
  const gesture = useChartGestures(camera, setDragging, lifting);
  const moving = useAnimatedStyle(() => {
    const now = shot.get();
    return { transform: [{ translateX: now.x }, { translateY: now.y }, { scale: now.zoom }] };
  });

  const scale = framing.fit * zoom;
  const place = ({ x, y }: Point): { left: number; top: number } => ({
    left: (x - floor.centre.x + floor.width / 2) * scale,
    top: (y - floor.centre.y + floor.height / 2) * scale,
  });
  const box = ({ x, y }: Point, width: number, height: number): ViewStyle => ({
    position: 'absolute',
    ...place({ x: x - width / 2, y: y - height / 2 }),
    width: width * scale,
    height: height * scale,
  });
  // Drawn at the settled zoom and scaled back, so that text is sharp and a pinch needs no redraw.
  const drawing: ViewStyle = {
    position: 'absolute',
    width: floor.width * scale,
    height: floor.height * scale,
    left: (framing.room.width - floor.width * scale) / 2,
    top: (framing.room.height - floor.height * scale) / 2,
    transform: [{ scale: 1 / zoom }],
  };

  return (
    <GestureDetector gesture={gesture} touchAction={lifting || zoom > 1 ? 'none' : 'pan-y'}>
      <Room
        role="group"
        aria-label={label}
        collapsable={false}
        {...arrowKeys.containerProps}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && camera.setRoom({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, moving]}>
          {scale > 0 && (
            <View style={drawing}>
              {floor.stands.map(([a, b], number) => (
                <View
                  key={number}
                  style={[
                    box(
                      { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 },
                      Math.hypot(b.x - a.x, b.y - a.y) - 0.4,
                      0.09,
                    ),
                    {
                      backgroundColor: theme.muted,
                      opacity: 0.4,
                      transform: [{ rotate: `${Math.atan2(b.y - a.y, b.x - a.x).toFixed(3)}rad` }],
                    },
                  ]}
                />
              ))}
              <View
                accessible
                role="img"
                aria-label={podiumLabel}
                style={[
                  box(floor.podium, PODIUM_SIZE.width, PODIUM_SIZE.height),
                  { borderWidth: 2, borderRadius: RADIUS, borderColor: theme.accent },
                ]}
              />
              {faces.map((face, at) => (
                <SeatDisc
                  key={at}
                  {...face}
                  {...place(floor.spots[at]!)}
                  at={at}
                  scale={scale}
                  ringed={at === chosen}
                  onPress={press}
                  onFocus={handleFocus}
                  setView={arrowKeys.setView}
                />
              ))}
            </View>
          )}
        </Animated.View>
      </Room>
    </GestureDetector>
  );
}
