import type { MapFilter, Pin } from '@ripieno/contract/places/map';
import { pointOf, roundPoint, type Point } from '@ripieno/contract/places/points';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device.tsx';
import { useUser } from '../../contexts/session.tsx';
import { useOwnAnnouncements } from '../../model/announcements.ts';
import { boundsOf, cameraOn, holds, isWorldView } from '../../model/map-geometry.ts';
import { useDevicePoint } from '../../model/map.ts';
import { useOwnProfile } from '../../model/profiles.ts';
import { Grow } from '../../theme/primitives.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button } from '../../widgets/Button.tsx';
import { useMapControl } from '../../widgets/map/use-map-control.ts';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Shimmer } from '../../widgets/Shimmer.tsx';
import { Split } from '../../widgets/Split.tsx';
import { MapFilters } from './MapFilters.tsx';
import { NearbyList } from './NearbyList.tsx';
import { NoPlaceBanner } from './NoPlaceBanner.tsx';
import { PinHeading } from './PinHeading.tsx';
import { PinMap } from './PinMap.tsx';

export default function MapTab(): ReactNode {
  const located = useDevicePoint({ askAtOnce: true });
  const profileQuery = useOwnProfile();
  const announcementsQuery = useOwnAnnouncements({ enabled: useUser().kind === 'musician' });
  if (announcementsQuery.isLoading) return <Shimmer />;

  const announcementPoint = announcementsQuery.data?.announcements
    .map(({ approxLat: lat, approxLng: lng }) => pointOf({ lat, lng }))
    .find(Boolean);
  return (
    <QueryView query={profileQuery}>
      {profile => <Explorer home={located.data ?? pointOf(profile) ?? announcementPoint} />}
    </QueryView>
  );
}

/** `home` is where the device is, or else the profile's city, or else the pin of an own announcement. */
function Explorer({ home }: { home: Point | undefined }): ReactNode {
  const { t } = useTranslation('places');
  const wide = useWide();
  const hasMap = !!useDevice().views.MapView;
  const control = useMapControl(cameraOn(home));
  const [filter, setFilter] = useState<MapFilter>({});
  const [selected, setSelected] = useState<Pin>();
  const [asList, setAsList] = useState(!hasMap);
  const [centredOn, setCentredOn] = useState(home);
  const { viewport, moveTo } = control;

  if (home && (home.lat !== centredOn?.lat || home.lng !== centredOn.lng)) {
    setCentredOn(home);
    moveTo(cameraOn(home));
  }

  function select(pin: Pin | undefined): void {
    setSelected(pin);
    // On a phone the list takes the lower half, which may be where the pin was.
    if (pin && !wide) moveTo(cameraOn(pin, viewport?.zoom));
  }

  function toggleList(): void {
    setAsList(!asList);
    setSelected(undefined);
    if (viewport && !asList) moveTo(viewport);
  }

  const isAway = !!viewport && !isWorldView(viewport) && !(home && holds(viewport, home));
  const from = isAway && !selected ? roundPoint(viewport) : home;
  const list = (
    <Grow>
      {selected && <PinHeading pin={selected} onClose={() => select(undefined)} />}
      <NearbyList
        query={{ ...filter, ...from, ...(selected && boundsOf(selected)) }}
        nearHeading={
          selected || !from ? undefined : t(isAway ? 'nearby.nearMiddle' : 'nearby.nearYou')
        }
        onShowAll={filter.instrument || filter.type ? () => setFilter({}) : undefined}
      />
    </Grow>
  );
  const map = <PinMap control={control} filter={filter} selected={selected} onSelect={select} />;
  const top = (
    <>
      <MapFilters
        filter={filter}
        onChange={changed => {
          setFilter(changed);
          setSelected(undefined);
        }}
      >
        {hasMap && !wide && (
          <Button
            iconOnly
            icon={asList ? 'map-outline' : 'format-list-bulleted'}
            label={t(asList ? 'map.asMap' : 'map.asList')}
            onPress={toggleList}
          />
        )}
      </MapFilters>
      {!home && !selected && <NoPlaceBanner />}
    </>
  );

  if (wide && hasMap)
    return (
      <Split
        list={
          <>
            {top}
            {list}
          </>
        }
        detail={map}
      />
    );
  return (
    <>
      {top}
      {!asList && map}
      {(asList || selected) && list}
    </>
  );
}
