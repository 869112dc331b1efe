import type { MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlasUrl from 'world-atlas/countries-50m.json?url';

const ANTARCTICA = '010';

/** A ring that crosses the date line would be drawn as a stripe around the world. */
function keepWhole(ring: Position[]): Position[] {
  const crosses = ring.some(
    ([lng = 0], index) => Math.abs(lng - (ring[index - 1]?.[0] ?? lng)) > 180,
  );
  return crosses ? ring.map(([lng = 0, lat = 0]) => [lng < 0 ? lng + 360 : lng, lat]) : ring;
}

/** One polygon for each piece of land, so that Leaflet can skip those out of view. */
export async function loadCountries(): Promise<Polygon[]> {
  const atlas = (await (await fetch(atlasUrl)).json()) as Topology<{
    countries: GeometryCollection;
  }>;
  return feature(atlas, atlas.objects.countries)
    .features.filter(country => country.id !== ANTARCTICA)
    .map(country => country.geometry as Polygon | MultiPolygon)
    .flatMap(shape => (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates))
    .map(rings => ({ type: 'Polygon', coordinates: rings.map(keepWhole) }));
}
