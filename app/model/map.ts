import type {
  MapFilter,
  MapPins,
  MapSettings,
  NearbyPage,
  NearbyQuery,
  NearbyResult,
} from '@ripieno/contract/places/map';
import type { Point } from '@ripieno/contract/places/points';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDevice } from '../contexts/device.tsx';
import { useApi } from '../contexts/session.tsx';
import type { Viewport } from '../services/map-view.ts';
import { appendQuery } from '../services/query-string.ts';
import { areaToFetch } from './map-geometry.ts';

export function useMapSettings(): UseQueryResult<MapSettings> {
  const api = useApi();
  return useQuery({
    queryKey: ['map-settings'],
    queryFn: () => api.get<MapSettings>('/map/settings'),
    staleTime: Infinity,
  });
}

/** Null when the user or the device declines. Once asked, it asks again only on `refetch`. */
export function useDevicePoint({
  askAtOnce,
}: {
  askAtOnce: boolean;
}): UseQueryResult<Point | null> {
  const device = useDevice();
  return useQuery({
    queryKey: ['device-point'],
    queryFn: () => device.locate(),
    enabled: askAtOnce,
    staleTime: 'static',
  });
}

export function usePins(
  filter: MapFilter,
  viewport: Viewport | undefined,
): UseQueryResult<MapPins> {
  const api = useApi();
  const query = viewport && { ...filter, ...areaToFetch(viewport) };
  return useQuery({
    queryKey: ['network', 'pins', query],
    queryFn: query ? () => api.get<MapPins>(appendQuery('/map', query)) : skipToken,
    placeholderData: keepPreviousData,
  });
}

/** Something published between two pages pushes the end of one onto the next. */
function joinPages({ pages }: InfiniteData<NearbyPage>): NearbyResult[] {
  const results = pages.flatMap(page => page.results);
  return [...new Map(results.map(result => [result.id, result])).values()];
}

export function useNearby(query: NearbyQuery): UseInfiniteQueryResult<NearbyResult[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['network', 'nearby', query],
    queryFn: ({ pageParam: offset }) =>
      api.get<NearbyPage>(appendQuery('/map/nearby', { ...query, offset })),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: joinPages,
  });
}
