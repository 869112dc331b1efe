import type { ListedAnnouncement } from '@ripieno/contract/places/map';
import type { ReactNode } from 'react';
import { Inline } from '../../theme/primitives.ts';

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
  return (
    <Inline $wrap role="group" aria-label={announcement.name}>
      {children}
    </Inline>
  );
}
