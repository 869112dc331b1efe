export interface Point {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const WORLD: Bounds = { south: -90, west: -180, north: 90, east: 180 };

const STEPS_PER_DEGREE = 20;

// Adding zero turns -0 into 0.
const roundDegrees = (degrees: number): number =>
  Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE + 0;

/** To 0.05°, about 5 km: all that is ever kept or shown of where a person is. */
export function roundPoint({ lat, lng }: Point): Point {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

interface MaybePlaced {
  lat?: number | null;
  lng?: number | null;
}

export function pointOf({ lat, lng }: MaybePlaced): Point | undefined {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
}

export function roundedPointOf(placed: MaybePlaced): Point | undefined {
  const point = pointOf(placed);
  return point && roundPoint(point);
}

/** The side, in degrees, of the squares in which pins gather: 64 px wide at that zoom. */
export const clusterDegrees = (zoom: number): number => 90 / 2 ** zoom;

const KM_PER_DEGREE = 111;

/** Holds every point within this distance. Near a pole or the date line it circles the world. */
export function boundsAround({ lat, lng }: Point, km: number): Bounds {
  const upwards = km / KM_PER_DEGREE;
  const across = upwards / Math.cos((Math.min(90, Math.abs(lat) + upwards) * Math.PI) / 180);
  return {
    ...(Math.abs(lng) + across > 180 ? WORLD : { west: lng - across, east: lng + across }),
    south: lat - upwards,
    north: lat + upwards,
  };
}
