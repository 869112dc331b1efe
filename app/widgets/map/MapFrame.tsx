import type { Point } from '@ripieno/contract/places/points';
import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { styled } from 'styled-components/native';
import { useDevice } from '../../contexts/device.tsx';
import { cameraOn, holds } from '../../model/map-geometry.ts';
import { useMapSettings } from '../../model/map.ts';
import { MIN_ZOOM, type MapViewProps } from '../../services/map-view.ts';
import { RADIUS } from '../../theme/measures.ts';
import { Grow, Stack } from '../../theme/primitives.ts';
import { Button, type ButtonProps } from '../Button.tsx';
import { Shimmer } from '../Shimmer.tsx';
import type { MapControl } from './use-map-control.ts';

interface MapFrameProps extends Pick<
  MapViewProps,
  'label' | 'markers' | 'circle' | 'inPage' | 'onPress'
> {
  control: MapControl;
  /** What the zoom buttons keep in the middle, while it is in view. */
  subject?: Point;
  /** Below the zoom buttons. */
  button: ButtonProps;
}

const Clipped = styled(Grow)`
  overflow: hidden;
`;

const Buttons = styled(Stack)`
  position: absolute;
  top: 8px;
  right: 8px;
`;

const Backing = styled.View`
  border-radius: ${RADIUS}px;
  background-color: ${({ theme }) => theme.ground};
`;

/** The device's map with the app's own buttons. It fills its parent. */
export function MapFrame({ control, subject, button, ...map }: MapFrameProps): ReactNode {
  const { t } = useTranslation('places');
  const { MapView } = useDevice().views;
  const settings = useMapSettings();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const { camera, viewport, moveTo, settle } = control;

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another covers measures nothing.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  function zoomBy(steps: number): void {
    if (!viewport) return;
    moveTo(
      cameraOn(subject && holds(viewport, subject) ? subject : viewport, viewport.zoom + steps),
    );
  }

  const buttons: ButtonProps[] = [
    {
      icon: 'plus',
      label: t('map.zoomIn'),
      disabled: !viewport?.canZoomIn,
      onPress: () => zoomBy(1),
    },
    {
      icon: 'minus',
      label: t('map.zoomOut'),
      disabled: !viewport || viewport.zoom <= MIN_ZOOM,
      onPress: () => zoomBy(-1),
    },
    button,
  ];

  return (
    <Clipped testID="map-frame" onLayout={measure}>
      <Suspense fallback={<Shimmer />}>
        {MapView && size && !settings.isPending ? (
          <MapView
            {...map}
            {...size}
            camera={camera}
            tiles={settings.data?.tiles ?? null}
            onSettle={settle}
          />
        ) : (
          <Shimmer />
        )}
      </Suspense>
      <Buttons>
        {buttons.map(one => (
          <Backing key={one.label}>
            <Button iconOnly {...one} />
          </Backing>
        ))}
      </Buttons>
    </Clipped>
  );
}
