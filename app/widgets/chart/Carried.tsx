import type { Point } from '@ripieno/contract/seating/geometry';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { styled, useTheme } from 'styled-components/native';
import { RADIUS } from '../../theme/measures.ts';
import { Strong } from '../../theme/primitives.ts';
import { discSize } from './SeatDisc.tsx';
import { toFloor, toRoom, type Camera } from './use-camera.ts';
import { DROP_REACH, nearest, type Carrying } from './use-carrying.ts';

interface CarriedProps {
  label: string;
  carrying: Carrying;
  camera: Camera;
  /** Where it can land. */
  targets: readonly Point[];
}

const WIDTH = 240;

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  // Above the finger, which would hide it.
  tag: { position: 'absolute', left: -WIDTH / 2, top: -64, width: WIDTH, alignItems: 'center' },
  ring: { position: 'absolute', borderWidth: 3 },
  // Gives it a layer of its own in a browser, so that moving it does not paint the seats again.
  moving: { backfaceVisibility: 'hidden' },
});

const Tag = styled.View`
  max-width: 100%;
  padding: 4px 10px;
  border-width: 2px;
  border-radius: ${RADIUS}px;
  border-color: ${({ theme }) => theme.accent};
  background-color: ${({ theme }) => theme.panel};
`;

/** What follows the pointer during a drag, and a ring on the seat where it would land. */
export function Carried({
  label,
  carrying: { pointer },
  camera: { framing, shot, zoom },
  targets,
}: CarriedProps): ReactNode {
  const theme = useTheme();
  const size = discSize(framing.fit * zoom) + 14;

  const following = useAnimatedStyle(() => {
    const point = pointer.get();
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });

  const landing = useAnimatedStyle(() => {
    const point = pointer.get();
    const target =
      point && targets[nearest(targets, toFloor(framing, shot.get(), point), DROP_REACH)];
    const { x, y } = target ? toRoom(framing, shot.get(), target) : { x: 0, y: 0 };
    return { opacity: target ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });

  const ring = {
    left: -size / 2,
    top: -size / 2,
    width: size,
    height: size,
    borderRadius: size / 2,
    borderColor: theme.ink,
  };
  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View style={[styles.ring, styles.moving, ring, landing]} />
      <Animated.View style={[styles.tag, styles.moving, following]}>
        {!!label && (
          <Tag>
            <Strong numberOfLines={1}>{label}</Strong>
          </Tag>
        )}
      </Animated.View>
    </View>
  );
}
