import * as L from 'leaflet';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useTheme } from 'styled-components/native';
import { MARKER_SIZE, type MapMarker, type MapViewProps } from '../../../app/services/map-view.ts';

interface OnMap {
  map: L.Map;
}

export function Tiles({ map, url }: OnMap & { url: string }): null {
  useEffect(() => {
    // Tile servers commonly refuse a request that does not say which site it is for.
    const layer = L.tileLayer(url, { noWrap: true, referrerPolicy: 'strict-origin' }).addTo(map);
    return () => void layer.remove();
  }, [map, url]);
  return null;
}

export function Circle({
  map,
  lat,
  lng,
  radiusKm,
}: OnMap & NonNullable<MapViewProps['circle']>): null {
  const { accent } = useTheme();
  useEffect(() => {
    const look = { color: accent, weight: 2, fillOpacity: 0.15, interactive: false };
    const circle = L.circle([lat, lng], { ...look, radius: radiusKm * 1000 }).addTo(map);
    return () => void circle.remove();
  }, [map, lat, lng, radiusKm, accent]);
  return null;
}

export function Marker({ map, marker }: OnMap & { marker: MapMarker }): ReactNode {
  const { lat, lng, label, face, onPress } = marker;
  const [html] = useState(() => document.createElement('div'));

  useEffect(() => {
    const icon = L.divIcon({ html, className: '', iconSize: [MARKER_SIZE, MARKER_SIZE] });
    const layer = L.marker([lat, lng], { icon, interactive: false, keyboard: false }).addTo(map);
    return () => void layer.remove();
  }, [map, html, lat, lng]);

  return createPortal(
    onPress ? (
      <button type="button" className="map-pin" aria-label={label} title={label} onClick={onPress}>
        {face}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {face}
      </div>
    ),
    html,
  );
}
