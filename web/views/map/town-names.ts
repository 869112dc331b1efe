import type { Point } from '@ripieno/contract/places/points';
import * as L from 'leaflet';
import type towns from 'virtual:towns';

const LETTER_WIDTH = 7;
const LINE_HEIGHT = 18;
const DOT = 5;
const PIN_REACH = 20;
/** The clear space between names. */
const MARGIN = L.point(32, 22);
const PIXELS_PER_NAME = 9000;
/** Each step of zoom lets twice as many of the world's largest towns compete for a place. */
const TOWNS_AT_ZOOM_0 = 128;

function nameMarker(name: string, at: L.LatLngTuple, offset: L.Point, pane: string): L.Marker {
  const html = Object.assign(document.createElement('span'), { textContent: name });
  html.style.translate = `${offset.x + DOT / 2}px ${offset.y + DOT / 2}px`;
  const icon = L.divIcon({ html, className: 'map-town', iconSize: [DOT, DOT] });
  return L.marker(at, { icon, pane, interactive: false, keyboard: false });
}

/** Beside the dot, or else below or above a pin that stands on it. */
function spotsFor(name: string, dot: L.Point): L.Bounds[] {
  const width = name.length * LETTER_WIDTH;
  const corners = [
    dot.add([DOT + 2, -LINE_HEIGHT / 2]),
    ...[1, 1.6].flatMap(reach => [
      dot.add([-width / 2, reach * PIN_REACH]),
      dot.add([-width / 2, -reach * PIN_REACH - LINE_HEIGHT]),
    ]),
  ];
  return corners.map(corner => L.bounds(corner, corner.add([width, LINE_HEIGHT])));
}

/** The names of the largest towns in view that touch neither each other nor a pin. */
export function townNames(
  map: L.Map,
  { names, lats, lngs }: typeof towns,
  pins: readonly Point[],
  pane: string,
): L.Marker[] {
  const view = map.getBounds();
  const size = map.getSize();
  const most = (size.x * size.y) / PIXELS_PER_NAME;
  const reach = L.point(PIN_REACH, PIN_REACH);
  const taken = pins
    .map(pin => map.latLngToContainerPoint(pin))
    .map(middle => L.bounds(middle.subtract(reach), middle.add(reach)));
  const markers: L.Marker[] = [];
  const named: L.Bounds[] = [];
  for (const [index, name] of names.slice(0, TOWNS_AT_ZOOM_0 * 2 ** map.getZoom()).entries()) {
    const at: L.LatLngTuple = [(lats[index] ?? 0) / 100, (lngs[index] ?? 0) / 100];
    if (!view.contains(at)) continue;
    const dot = map.latLngToContainerPoint(at);
    if (named.some(other => other.contains(dot))) continue;
    const spot = spotsFor(name, dot).find(
      box => ![...taken, ...named].some(other => other.overlaps(box)),
    );
    if (!spot) continue;
    named.push(L.bounds(spot.getTopLeft().subtract(MARGIN), spot.getBottomRight().add(MARGIN)));
    if (markers.push(nameMarker(name, at, spot.getTopLeft().subtract(dot), pane)) >= most) break;
  }
  return markers;
}
