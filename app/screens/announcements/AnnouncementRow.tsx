import type { ListedAnnouncement } from '@ripieno/contract/places/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { useInstrumentNames } from '../../formatters/use-instrument-names.ts';
import { whereabouts } from '../../formatters/whereabouts.ts';
import { Stack } from '../../theme/primitives.ts';
import { ExpandingRow } from '../../widgets/ExpandingRow.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { ProfileButton } from '../profiles/ProfileButton.tsx';
import { AnnouncementActions } from './AnnouncementActions.tsx';
import { AnnouncementBody } from './AnnouncementBody.tsx';

interface AnnouncementRowProps {
  announcement: ListedAnnouncement;
  startsOpen: boolean;
}

/** An announcement with its author, in the map's list. */
export function AnnouncementRow({ announcement, startsOpen }: AnnouncementRowProps): ReactNode {
  const { t } = useTranslation('places');
  const names = useInstrumentNames();
  return (
    <ExpandingRow
      id={announcement.id}
      startsOpen={startsOpen}
      title={announcement.name}
      detail={joinFacts(names.name(announcement.instrument), whereabouts(announcement, t))}
      summary={
        <Remark icon="account-music" tone="late">
          {t(`offers.${announcement.kind}`)}
        </Remark>
      }
    >
      <Stack $gap={4}>
        <AnnouncementBody {...announcement} />
        {announcement.instruments.map(played => (
          <Remark key={played.instrument} icon="music-note">
            {joinFacts(names.name(played.instrument), names.skill(played))}
          </Remark>
        ))}
      </Stack>
      <AnnouncementActions announcement={announcement}>
        <ProfileButton userId={announcement.userId} />
      </AnnouncementActions>
    </ExpandingRow>
  );
}
