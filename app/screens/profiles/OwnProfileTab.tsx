import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../model/profiles.ts';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { OwnAnnouncements } from '../announcements/OwnAnnouncements.tsx';
import { ProfileView } from './ProfileView.tsx';

export default function OwnProfileTab(): ReactNode {
  const { t } = useTranslation('places');
  return (
    <QueryView query={useOwnProfile()}>
      {profile => (
        <ProfileView
          profile={profile}
          remarks={
            <>
              <Remark icon={profile.isPrivate ? 'lock-outline' : 'earth'}>
                {t(profile.isPrivate ? 'profile.private' : 'profile.public')}
              </Remark>
              {profile.hideLocation && (
                <Remark icon="map-marker-off-outline">{t('profile.hidden')}</Remark>
              )}
              {profile.instruments.length === 0 && (
                <Remark icon="music-note" tone="accent">
                  {t('profile.blank')}
                </Remark>
              )}
            </>
          }
          announcements={<OwnAnnouncements />}
        />
      )}
    </QueryView>
  );
}
