import type { Region } from 'react-native-maps';
import { WORLD_PIXELS, type Camera, type Viewport } from '../../app/services/map-view.ts';

const STREET_ZOOM = 16;

export function regionOf({ lat, lng, zoom }: Camera, width: number): Region {
  const longitudeDelta = Math.min(350, (360 * width) / (WORLD_PIXELS * 2 ** zoom));
  // A map shows at least the region asked for, so a flat one lets the width decide.
  return { latitude: lat, longitude: lng, longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

export function viewportOf(region: Region, width: number): Viewport {
  const { latitude: lat, longitude: lng, latitudeDelta } = region;
  // Android gives a negative span when the date line is in view.
  const span = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  const zoom = Math.log2((360 * width) / (WORLD_PIXELS * span));
  return {
    lat,
    lng,
    zoom,
    canZoomIn: zoom < STREET_ZOOM,
    south: lat - latitudeDelta / 2,
    north: lat + latitudeDelta / 2,
    west: lng - span / 2,
    east: lng + span / 2,
  };
}
