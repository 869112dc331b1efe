import type { ListedAnnouncement } from '@ripieno/contract/places/map';
import type { ReactNode } from 'react';
import { useUser } from '../../contexts/session.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { SafetyMenu } from '../../widgets/reports/SafetyMenu.tsx';
import { MessageButton } from '../conversations/MessageButton.tsx';

interface AnnouncementActionsProps {
  announcement: ListedAnnouncement;
  /** Buttons that depend on where the announcement is shown. */
  children?: ReactNode;
}

/** What a reader can do about an announcement, on the map and on its author's profile. */
export function AnnouncementActions({
  announcement,
  children,
}: AnnouncementActionsProps): ReactNode {
  const isOwn = useUser().id === announcement.userId;
  return (
    <ButtonRow role="group" aria-label={announcement.name}>
      {!isOwn && <MessageButton to="announcement" id={announcement.id} name={announcement.name} />}
      {children}
      <SafetyMenu
        subjectType="announcement"
        subjectId={announcement.id}
        authorId={announcement.userId}
        authorName={announcement.name}
      />
    </ButtonRow>
  );
}
