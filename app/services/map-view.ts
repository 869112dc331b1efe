import type { MapSettings } from '@ripieno/contract/places/map';
import type { Bounds, Point } from '@ripieno/contract/places/points';
import type { ReactNode } from 'react';

/** The width of the whole world at zoom 0. Each step doubles it. */
export const WORLD_PIXELS = 256;
export const MIN_ZOOM = 1;
/** The side of the square in which a marker's face is centred. */
export const MARKER_SIZE = 48;

export interface Camera extends Point {
  zoom: number;
}

export interface Viewport extends Camera, Bounds {
  canZoomIn: boolean;
}

export interface MapMarker extends Point {
  key: string;
  /** Changes whenever the face does, since a phone draws each face only once. */
  look?: string;
  label: string;
  face: ReactNode;
  onPress?(): void;
}

/** It fills its parent, whose size it is told. */
export interface MapViewProps {
  width: number;
  height: number;
  label: string;
  /** The map goes there each time this is another object. */
  camera: Camera;
  markers: readonly MapMarker[];
  circle?: Point & { radiusKm: number };
  /** It is part of a page that scrolls, so a mouse wheel zooms it only once it has the focus. */
  inPage?: boolean;
  /** For a browser. A phone draws its own system's map. */
  tiles: MapSettings['tiles'];
  /** The map has first been drawn, or has come to rest. */
  onSettle(viewport: Viewport): void;
  onPress?(point: Point): void;
}
