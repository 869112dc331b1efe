import type { Point } from '@ripieno/contract/places/points';
import { useQuery } from '@tanstack/react-query';
import * as L from 'leaflet';
import { useEffect } from 'react';
import { useTheme } from 'styled-components/native';
import { loadCountries } from './countries.ts';
import { townNames } from './town-names.ts';

const NAMES_PANE = 'townNames';

/** Borders and town names from files of our own, so that the map asks no other host. */
export function Basemap({ map, pins }: { map: L.Map; pins: readonly Point[] }): null {
  const { ground, muted } = useTheme();
  const { data: countries } = useQuery({
    queryKey: ['basemap', 'countries'],
    queryFn: loadCountries,
    staleTime: 'static',
  });
  const { data: towns } = useQuery({
    queryKey: ['basemap', 'towns'],
    queryFn: async () => (await import('virtual:towns')).default,
    staleTime: 'static',
  });

  useEffect(() => {
    if (!countries) return;
    const style = {
      fillColor: ground,
      fillOpacity: 1,
      color: muted,
      opacity: 0.6,
      weight: 1,
    };
    const land = L.geoJSON(countries, { style, interactive: false }).addTo(map).bringToBack();
    return () => void land.remove();
  }, [map, countries, ground, muted]);

  useEffect(() => {
    if (!towns) return;
    const pane = map.getPane(NAMES_PANE) ?? map.createPane(NAMES_PANE);
    pane.setAttribute('aria-hidden', 'true');
    const names = L.layerGroup().addTo(map);
    const redraw = (): void => {
      names.clearLayers();
      for (const name of townNames(map, towns, pins, NAMES_PANE)) names.addLayer(name);
    };
    redraw();
    map.on('moveend', redraw);
    return () => {
      map.off('moveend', redraw);
      names.remove();
    };
  }, [map, towns, pins]);

  return null;
}
