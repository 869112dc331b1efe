import * as L from 'leaflet';
import type towns from 'virtual:towns';

export type Towns = typeof towns;

const LETTER_WIDTH = 7;
/** The clear space around a name. */
const MARGIN = L.point(16, 20);
const PIXELS_PER_NAME = 9000;

function nameMarker(name: string, at: L.LatLng, pane: string): L.Marker {
  const html = Object.assign(document.createElement('span'), { textContent: name });
  const icon = L.divIcon({ html, className: 'map-town', iconSize: [5, 5] });
  return L.marker(at, { icon, pane, interactive: false, keyboard: false });
}

/** The names of the largest towns in view that fit without touching each other. */
export function townNames(map: L.Map, { names, lats, lngs }: Towns, pane: string): L.Marker[] {
  const view = map.getBounds();
  const size = map.getSize();
  const most = (size.x * size.y) / PIXELS_PER_NAME;
  const taken: L.Bounds[] = [];
  const markers: L.Marker[] = [];
  for (const [index, name] of names.entries()) {
    const at = L.latLng((lats[index] ?? 0) / 100, (lngs[index] ?? 0) / 100);
    if (!view.contains(at)) continue;
    const dot = map.latLngToContainerPoint(at);
    const box = L.bounds(
      dot.subtract(MARGIN),
      dot.add(MARGIN).add([name.length * LETTER_WIDTH, 0]),
    );
    if (taken.some(other => other.overlaps(box))) continue;
    taken.push(box);
    if (markers.push(nameMarker(name, at, pane)) >= most) break;
  }
  return markers;
}
