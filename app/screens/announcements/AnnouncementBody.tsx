import type { ListedAnnouncement } from '@ripieno/contract/places/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Stack } from '../../theme/primitives.ts';
import { Remark } from '../../widgets/Remark.tsx';

export function AnnouncementBody({
  text,
  radius: km,
  city,
}: Pick<ListedAnnouncement, 'text' | 'radius' | 'city'>): ReactNode {
  const { t } = useTranslation('places');
  return (
    <Stack $gap={4}>
      {!!text && <Body>{text}</Body>}
      <Remark icon="map-marker-radius-outline">
        {city ? t('announcements.travelsFrom', { km, city }) : t('announcements.travels', { km })}
      </Remark>
    </Stack>
  );
}
