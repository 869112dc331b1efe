import type { Point } from '@ripieno/contract/places/points';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';
import { useTheme } from 'styled-components/native';
import type { MapMarker, MapViewProps } from '../../app/services/map-view.ts';
import { regionOf, viewportOf } from './map-regions.ts';

const CENTRED = { x: 0.5, y: 0.5 };
const MOVE_MS = 300;
const DRAWN_AFTER_MS = 500;

const coordinateOf = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

/** Apple's map on iOS and Google's on Android. */
export function PhoneMap(props: MapViewProps): ReactNode {
  const { isDark } = useTheme();
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <NativeMap key={Platform.OS === 'android' ? String(isDark) : undefined} {...props} />;
}

function NativeMap({
  width,
  height,
  label,
  camera,
  markers,
  circle,
  onSettle,
  onPress,
}: MapViewProps): ReactNode {
  const theme = useTheme();
  const map = useRef<MapView>(null);
  const shown = useRef(camera);
  const [start] = useState(() => regionOf(camera, width));
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready || shown.current === camera) return;
    shown.current = camera;
    map.current?.animateToRegion(regionOf(camera, width), MOVE_MS);
  }, [ready, camera, width]);

  function begin(): void {
    setReady(true);
    // The first region is not reported on every system.
    onSettle(
      viewportOf({ ...start, latitudeDelta: (start.longitudeDelta * height) / width }, width),
    );
  }

  return (
    <MapView
      ref={map}
      style={{ width, height }}
      accessibilityLabel={label}
      initialRegion={start}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={begin}
      onRegionChangeComplete={region => onSettle(viewportOf(region, width))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press')
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {circle && (
        <Circle
          center={coordinateOf(circle)}
          radius={circle.radiusKm * 1000}
          strokeColor={theme.accent}
          fillColor={`${theme.accent}26`}
        />
      )}
      {markers.map(marker => (
        <FaceMarker key={[marker.key, marker.look].join()} marker={marker} />
      ))}
    </MapView>
  );
}

function FaceMarker({ marker }: { marker: MapMarker }): ReactNode {
  // Android redraws a tracked face on every frame, and leaves one blank that was never tracked.
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={coordinateOf(marker)}
      anchor={CENTRED}
      accessibilityLabel={marker.label}
      tracksViewChanges={!drawn}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {marker.face}
    </Marker>
  );
}
