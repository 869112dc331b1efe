import type { Floor, Point } from '@ripieno/contract/seating/geometry';
import { useEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

// In pixels for each seat.
const LARGEST_FIT = 104;
const LARGEST_ZOOM = 150;
const ZOOM_STEP = 1.9;

export interface Room {
  width: number;
  height: number;
}

/** How the whole floor fits its room. */
export interface Framing {
  room: Room;
  floor: Room;
  centre: Point;
  /** Pixels for each seat, before zooming. */
  fit: number;
  maxZoom: number;
}

/** The zoom, and how many pixels the floor's centre is from the room's. */
export interface Shot extends Point {
  zoom: number;
}

export interface Camera {
  framing: Framing;
  shot: SharedValue<Shot>;
  /** The zoom when the last gesture ended, which decides how much each seat says. */
  zoom: number;
  setRoom(room: Room): void;
  settle(zoom: number): void;
  zoomIn?(): void;
  zoomOut?(): void;
  reveal(spot: Point): void;
}

export function keptInRoom({ room, floor, fit }: Framing, { x, y, zoom }: Shot): Shot {
  'worklet';
  const slackX = Math.max(0, (floor.width * fit * zoom - room.width) / 2);
  const slackY = Math.max(0, (floor.height * fit * zoom - room.height) / 2);
  return {
    zoom,
    x: Math.max(-slackX, Math.min(slackX, x)),
    y: Math.max(-slackY, Math.min(slackY, y)),
  };
}

/** Keeps what is under `focus`, a point of the room, in place. */
export function zoomed(framing: Framing, shot: Shot, factor: number, focus: Point): Shot {
  'worklet';
  const zoom = Math.max(1, Math.min(framing.maxZoom, shot.zoom * factor));
  const growth = zoom / shot.zoom;
  const x = focus.x - framing.room.width / 2;
  const y = focus.y - framing.room.height / 2;
  return keptInRoom(framing, { zoom, x: x + (shot.x - x) * growth, y: y + (shot.y - y) * growth });
}

export function toFloor({ room, centre, fit }: Framing, shot: Shot, point: Point): Point {
  'worklet';
  return {
    x: centre.x + (point.x - room.width / 2 - shot.x) / (fit * shot.zoom),
    y: centre.y + (point.y - room.height / 2 - shot.y) / (fit * shot.zoom),
  };
}

export function toRoom({ room, centre, fit }: Framing, shot: Shot, spot: Point): Point {
  'worklet';
  return {
    x: room.width / 2 + shot.x + (spot.x - centre.x) * fit * shot.zoom,
    y: room.height / 2 + shot.y + (spot.y - centre.y) * fit * shot.zoom,
  };
}

/** The height at which a floor fills this width. */
export const naturalHeight = (floor: Floor, width: number): number =>
  floor.height * Math.min(LARGEST_FIT, width / floor.width);

/** The zoom buttons close in on `subject`, if there is one. */
export function useCamera({ width, height, centre: { x, y } }: Floor, subject?: Point): Camera {
  const [room, setRoom] = useState<Room>({ width: 0, height: 0 });
  const [zoom, settle] = useState(1);
  const shot = useSharedValue<Shot>({ x: 0, y: 0, zoom: 1 });

  const framing = useMemo<Framing>(() => {
    const fit = Math.min(LARGEST_FIT, room.width / width, room.height / height);
    return {
      room,
      floor: { width, height },
      centre: { x, y },
      fit,
      maxZoom: LARGEST_ZOOM / (fit || 1),
    };
  }, [room, width, height, x, y]);

  useEffect(() => shot.set(keptInRoom(framing, shot.get())), [framing, shot]);

  function aim(spot: Point, wanted: number): void {
    const next = Math.max(1, Math.min(framing.maxZoom, Math.round(wanted * 100) / 100));
    const scale = framing.fit * next;
    shot.set(keptInRoom(framing, { zoom: next, x: (x - spot.x) * scale, y: (y - spot.y) * scale }));
    settle(next);
  }

  function step(factor: number): void {
    const middle = toFloor(framing, shot.get(), { x: room.width / 2, y: room.height / 2 });
    aim(subject ?? middle, zoom * factor);
  }

  return {
    framing,
    shot,
    zoom,
    setRoom,
    settle,
    zoomIn: zoom < framing.maxZoom ? () => step(ZOOM_STEP) : undefined,
    zoomOut: zoom > 1 ? () => step(1 / ZOOM_STEP) : undefined,
    reveal(spot) {
      const point = toRoom(framing, shot.get(), spot);
      if (point.x < 0 || point.y < 0 || point.x > room.width || point.y > room.height)
        aim(spot, zoom);
    },
  };
}
