import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { useTheme } from 'styled-components/native';
import { MIN_ZOOM, type MapViewProps, type Viewport } from '../../../app/services/map-view.ts';
import { Basemap } from './Basemap.tsx';
import { Circle, Marker, Tiles } from './layers.tsx';
import './map.css';

const BASEMAP_CREDIT = 'Natural Earth · GeoNames (CC BY 4.0)';
// Without streets, a closer view would show nothing.
const BASEMAP_MAX_ZOOM = 12;
const TILES_MAX_ZOOM = 17;

const OPTIONS: L.MapOptions = {
  center: [0, 0],
  zoom: MIN_ZOOM,
  minZoom: MIN_ZOOM,
  maxBounds: L.latLngBounds([-85, -180], [85, 192]),
  maxBoundsViscosity: 1,
  preferCanvas: true,
  zoomControl: false,
  attributionControl: false,
  // Leaflet drops a move asked for during this animation, and fails if removed during it.
  zoomAnimation: false,
  trackResize: false,
};

function viewportOf(map: L.Map): Viewport {
  const bounds = map.getBounds();
  return {
    ...map.getCenter(),
    zoom: map.getZoom(),
    canZoomIn: map.getZoom() < map.getMaxZoom(),
    south: bounds.getSouth(),
    west: bounds.getWest(),
    north: bounds.getNorth(),
    east: bounds.getEast(),
  };
}

export default function WebMap(props: MapViewProps): ReactNode {
  const { width, height, label, camera, markers, circle, tiles } = props;
  const theme = useTheme();
  const [map, setMap] = useState<L.Map>();
  const maxZoom = tiles ? TILES_MAX_ZOOM : BASEMAP_MAX_ZOOM;
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  const attach = useCallback((element: HTMLDivElement) => {
    const created = L.map(element, OPTIONS);
    created.on('moveend', () => latest.current.onSettle(viewportOf(created)));
    created.on('click', ({ latlng, originalEvent }) => {
      const { lat, lng } = latlng.wrap();
      if (!(originalEvent.target as Element).closest('.map-pin'))
        latest.current.onPress?.({ lat, lng });
    });
    if (latest.current.inPage) {
      const wheel = created.scrollWheelZoom.disable();
      created.on('focus', () => wheel.enable()).on('blur', () => wheel.disable());
    }
    setMap(created);
    return () => void created.remove();
  }, []);

  useEffect(() => void map?.setMaxZoom(maxZoom), [map, maxZoom]);
  useEffect(() => void map?.invalidateSize(), [map, width, height]);
  // An animated move would end off centre when the map is resized meanwhile.
  useEffect(() => void map?.setView(camera, camera.zoom, { animate: false }), [map, camera]);

  const colours = { '--sea': theme.line, '--muted': theme.muted };
  return (
    <div className="map" style={colours as CSSProperties}>
      <div ref={attach} role="group" aria-label={label} style={{ width, height }} />
      <div className="map-credit">{tiles ? tiles.credit : BASEMAP_CREDIT}</div>
      {map && (
        <>
          {tiles ? <Tiles map={map} url={tiles.url} /> : <Basemap map={map} pins={markers} />}
          {circle && <Circle map={map} {...circle} />}
          {markers.map(marker => (
            <Marker key={marker.key} map={map} marker={marker} />
          ))}
        </>
      )}
    </div>
  );
}
