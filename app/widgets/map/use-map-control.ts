import { useState } from 'react';
import type { Camera, Viewport } from '../../services/map-view.ts';

export interface MapControl {
  /** Where the app last sent the map. */
  camera: Camera;
  /** Where the map is, once it has been drawn. */
  viewport: Viewport | undefined;
  moveTo(camera: Camera): void;
  settle(viewport: Viewport): void;
}

export function useMapControl(start: Camera): MapControl {
  const [camera, moveTo] = useState(start);
  const [viewport, settle] = useState<Viewport>();
  return { camera, viewport, moveTo, settle };
}
