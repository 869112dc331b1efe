import { pointOf, roundPoint, type Point } from '@ripieno/contract/places/points';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useDevice } from '../../contexts/device.tsx';
import { cameraOn } from '../../model/map-geometry.ts';
import { InputBox, Stack } from '../../theme/primitives.ts';
import { Button } from '../Button.tsx';
import { ButtonRow } from '../ButtonRow.tsx';
import { FieldFrame } from '../fields/FieldFrame.tsx';
import { useField } from '../fields/use-field.ts';
import { Remark } from '../Remark.tsx';
import { MapFrame } from './MapFrame.tsx';
import { PinFace } from './PinFace.tsx';
import { useLocateAction } from './use-locate-action.ts';
import { useMapControl } from './use-map-control.ts';

interface PlaceFieldProps {
  label: string;
  hint: string;
  /** For an ensemble. A person's pin jumps to the rounded place that others will see. */
  exact?: boolean;
  /** Where the map opens while there is no pin. */
  near?: Point;
  /** Draws a circle around the pin. */
  radiusKm?: number;
}

const REGION_ZOOM = 8;

const MapBox = styled(InputBox)`
  align-items: stretch;
  overflow: hidden;
  height: 280px;
`;

/** Sets the form's `lat` and `lng` by a tap on the map, or from the device's location. */
export function PlaceField({ label, hint, exact, near, radiusKm = 0 }: PlaceFieldProps): ReactNode {
  const { t } = useTranslation('places');
  const hasMap = !!useDevice().views.MapView;
  const lat = useField<number | null>('lat');
  const lng = useField<number | null>('lng');
  const pin = pointOf({ lat: lat.value, lng: lng.value });
  const control = useMapControl(cameraOn(pin ?? near, REGION_ZOOM));

  function place(point: Point | undefined): void {
    const kept = point && !exact ? roundPoint(point) : point;
    lng.onChange(kept?.lng ?? null);
    lat.onChange(kept?.lat ?? null);
  }

  const locate = useLocateAction(point => {
    place(point);
    control.moveTo(cameraOn(point, REGION_ZOOM));
  });
  const face = <PinFace round tone="accent" icon="map-marker" />;

  return (
    <FieldFrame label={label} hint={hint} error={lat.error ?? lng.error}>
      <Stack>
        {hasMap && (
          <MapBox>
            <MapFrame
              inPage
              label={label}
              control={control}
              subject={pin}
              markers={pin ? [{ ...pin, key: 'pin', label: t('place.pin'), face }] : []}
              circle={pin && radiusKm > 0 ? { ...pin, radiusKm } : undefined}
              button={{
                icon: 'map-marker-plus-outline',
                label: t('place.middle'),
                onPress: () => place(control.viewport ?? pin),
              }}
              onPress={place}
            />
          </MapBox>
        )}
        {hasMap && <Remark icon="gesture-tap">{t(pin ? 'place.move' : 'place.tap')}</Remark>}
        {!hasMap && pin && (
          <Remark icon="check" tone="yes">
            {t('place.placed')}
          </Remark>
        )}
        <ButtonRow>
          <Button {...locate} />
          {pin && <Button quiet label={t('place.remove')} onPress={() => place(undefined)} />}
        </ButtonRow>
      </Stack>
    </FieldFrame>
  );
}
