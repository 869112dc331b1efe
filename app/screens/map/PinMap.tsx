import type { MapFilter, Pin } from '@ripieno/contract/places/map';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { useInstrumentNames } from '../../formatters/use-instrument-names.ts';
import { cameraInto, cameraOn, holds, mergeTouching, sizeOf } from '../../model/map-geometry.ts';
import { usePins } from '../../model/map.ts';
import type { MapMarker } from '../../services/map-view.ts';
import { Grow } from '../../theme/primitives.ts';
import { Banner } from '../../widgets/Banner.tsx';
import { MapFrame } from '../../widgets/map/MapFrame.tsx';
import { PinFace, type PinLook } from '../../widgets/map/PinFace.tsx';
import { useLocateAction } from '../../widgets/map/use-locate-action.ts';
import type { MapControl } from '../../widgets/map/use-map-control.ts';

interface PinMapProps {
  control: MapControl;
  filter: MapFilter;
  selected: Pin | undefined;
  onSelect(pin: Pin | undefined): void;
}

/** A cluster of up to this many is listed at once, without zooming in. */
const SHORT_LIST = 5;

function lookOf(pin: Pin): PinLook {
  const count = sizeOf(pin);
  const isPeople = pin.ensembles === 0;
  const icon = isPeople ? 'account-music' : 'account-group';
  return {
    ...(count > 1 ? { count } : { icon }),
    tone: isPeople ? 'late' : 'accent',
    round: isPeople,
    mark: pin.positions > 0 ? 'seat' : undefined,
  };
}

export function PinMap({ control, filter, selected, onSelect }: PinMapProps): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const instruments = useInstrumentNames();
  const { viewport, moveTo } = control;
  const query = usePins(filter, viewport);
  const locate = useLocateAction(point => moveTo(cameraOn(point)));
  const zoom = viewport?.zoom ?? 0;
  const pins = useMemo(() => mergeTouching(query.data?.pins ?? [], zoom), [query.data, zoom]);
  const visiblePins = pins.filter(pin => viewport && holds(viewport, pin));
  const isEmpty = query.isSuccess && !query.isPlaceholderData && visiblePins.length === 0;

  function open(pin: Pin): void {
    const closer = viewport && sizeOf(pin) > SHORT_LIST && cameraInto(pin, viewport);
    if (closer) moveTo(closer);
    else onSelect(pin);
  }

  const labelOf = ({ name, instrument, ensembles, positions, announcements }: Pin): string =>
    joinFacts(
      name ?? (ensembles > 0 && t('map.ensembles', { count: ensembles })),
      positions > 0 && t('map.positions', { count: positions }),
      announcements > 0 && t('map.announcements', { count: announcements }),
      instrument && instruments.name(instrument),
    );

  function markerOf(pin: Pin): MapMarker {
    const { lat, lng } = pin;
    const isSelected = lat === selected?.lat && lng === selected.lng;
    const look = lookOf(pin);
    // Voice control needs the visible total in the label, which a mixed cluster's counts lack.
    const isMixed = pin.ensembles > 0 && pin.announcements > 0;
    const label = joinFacts(isMixed && String(look.count), labelOf(pin));
    return {
      lat,
      lng,
      label,
      key: [lat, lng, label].join(),
      look: String(isSelected),
      face: <PinFace {...look} selected={isSelected} />,
      onPress: () => open(pin),
    };
  }

  return (
    <Grow>
      <MapFrame
        label={t('map.title')}
        control={control}
        markers={visiblePins.map(markerOf)}
        button={locate}
        onPress={() => onSelect(undefined)}
      />
      {isEmpty && (
        <Banner tone="accent" icon="map-search-outline">
          {t('map.empty')}
        </Banner>
      )}
      {query.isError && (
        <Banner
          tone="danger"
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
        >
          {t('map.failed')}
        </Banner>
      )}
    </Grow>
  );
}
