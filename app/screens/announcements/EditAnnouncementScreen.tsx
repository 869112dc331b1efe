import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnAnnouncements } from '../../model/announcements.ts';
import { useOwnProfile } from '../../model/profiles.ts';
import NotFoundScreen from '../../navigation/NotFoundScreen.tsx';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { AnnouncementEditor } from './AnnouncementEditor.tsx';

export default function EditAnnouncementScreen({
  route,
}: ScreenProps<'EditAnnouncement'>): ReactNode {
  const { t } = useTranslation('places');
  const own = useOwnAnnouncements();
  const profile = useOwnProfile();
  if (!own.data || !profile.data)
    return <WaitingScreen title={t('announcementEditor.edit')} queries={[own, profile]} />;
  const saved = own.data.announcements.find(({ id }) => id === route.params.announcementId);
  return saved ? <AnnouncementEditor profile={profile.data} saved={saved} /> : <NotFoundScreen />;
}
