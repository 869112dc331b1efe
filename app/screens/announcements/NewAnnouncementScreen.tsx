import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnAnnouncements } from '../../model/announcements.ts';
import { useOwnProfile } from '../../model/profiles.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { AnnouncementEditor } from './AnnouncementEditor.tsx';

export default function NewAnnouncementScreen(): ReactNode {
  const { t } = useTranslation('places');
  const profile = useOwnProfile();
  // An audience account that follows a link here is told at once, not after filling in the form.
  const own = useOwnAnnouncements();
  if (!profile.data || !own.data)
    return <WaitingScreen title={t('announcements.add')} queries={[profile, own]} />;
  return <AnnouncementEditor profile={profile.data} />;
}
