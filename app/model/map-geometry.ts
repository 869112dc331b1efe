import type { Pin } from '@ripieno/contract/places/map';
import { WORLD, type Bounds, type Point } from '@ripieno/contract/places/points';
import { MARKER_SIZE, WORLD_PIXELS, type Camera, type Viewport } from '../services/map-view.ts';

const COUNTRY_ZOOM = 5;
const TOWNS_ZOOM = 9;
const WHOLE_WORLD: Camera = { lat: 40, lng: 0, zoom: 2 };
const STEPS_INTO_CLUSTER = 2;

export function cameraOn(point: Point | undefined, zoom = TOWNS_ZOOM): Camera {
  return point ? { lat: point.lat, lng: point.lng, zoom } : WHOLE_WORLD;
}

/** The middle of such a view is nobody's location, so distances from it would mislead. */
export const isWorldView = ({ zoom }: Camera): boolean => zoom < COUNTRY_ZOOM;

export function holds({ south, west, north, east }: Bounds, { lat, lng }: Point): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export const boundsOf = ({ south, west, north, east }: Bounds): Bounds => ({
  south,
  west,
  north,
  east,
});

/** The view, grown to a coarse grid: a small move asks nothing new, and no URL gives its centre. */
export function areaToFetch(view: Viewport): Bounds & { zoom: number } {
  const zoom = Math.max(0, Math.min(20, Math.round(view.zoom)));
  const step = 360 / 2 ** zoom;
  const down = (edge: number, least: number): number =>
    Math.max(least, Math.floor(edge / step) * step);
  const up = (edge: number, most: number): number => Math.min(most, Math.ceil(edge / step) * step);
  const { west, east } = view.west < WORLD.west || view.east > WORLD.east ? WORLD : view;
  return {
    zoom,
    south: down(view.south, WORLD.south),
    west: down(west, WORLD.west),
    north: up(view.north, WORLD.north),
    east: up(east, WORLD.east),
  };
}

export const sizeOf = (pin: Pin): number => pin.ensembles + pin.announcements;

export function touches(one: Point, other: Point, zoom: number): boolean {
  const across = (360 * MARKER_SIZE) / (WORLD_PIXELS * 2 ** zoom);
  const upwards = across * Math.cos(((one.lat + other.lat) * Math.PI) / 360);
  return Math.abs(one.lng - other.lng) < across && Math.abs(one.lat - other.lat) < upwards;
}

function absorb(host: Pin, guest: Pin): Pin {
  return {
    lat: host.lat,
    lng: host.lng,
    south: Math.min(host.south, guest.south),
    west: Math.min(host.west, guest.west),
    north: Math.max(host.north, guest.north),
    east: Math.max(host.east, guest.east),
    ensembles: host.ensembles + guest.ensembles,
    positions: host.positions + guest.positions,
    announcements: host.announcements + guest.announcements,
    name: null,
    instrument: null,
  };
}

/** Pins of neighbouring squares can still cover each other: the larger takes the smaller in. */
export function mergeTouching(pins: readonly Pin[], zoom: number): Pin[] {
  const apart: Pin[] = [];
  const largestFirst = [...pins].sort(
    (a, b) => sizeOf(b) - sizeOf(a) || a.lat - b.lat || a.lng - b.lng,
  );
  for (const pin of largestFirst) {
    const index = apart.findIndex(other => touches(other, pin, zoom));
    const host = apart[index];
    if (host) apart[index] = absorb(host, pin);
    else apart.push(pin);
  }
  return apart;
}

/** A closer look at a cluster, unless no zoom would part it. */
export function cameraInto(pin: Pin, view: Viewport): Camera | undefined {
  const isOnePoint = pin.south === pin.north && pin.west === pin.east;
  if (isOnePoint || !view.canZoomIn) return undefined;
  const middle = { lat: (pin.south + pin.north) / 2, lng: (pin.west + pin.east) / 2 };
  return cameraOn(middle, view.zoom + STEPS_INTO_CLUSTER);
}
