import { useNavigation } from '@react-navigation/native';
import type { ListedAnnouncement } from '@ripieno/contract/places/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { useInstrumentNames } from '../../formatters/use-instrument-names.ts';
import { whereabouts } from '../../formatters/whereabouts.ts';
import { Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ExpandingRow } from '../../widgets/ExpandingRow.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { AnnouncementActions } from './AnnouncementActions.tsx';
import { AnnouncementBody } from './AnnouncementBody.tsx';

interface AnnouncementRowProps {
  announcement: ListedAnnouncement;
  startsOpen: boolean;
}

/** An announcement with its author, in the map's list. */
export function AnnouncementRow({ announcement, startsOpen }: AnnouncementRowProps): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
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
        <Button
          icon="account-outline"
          label={t('profile.title')}
          onPress={() => navigation.navigate('Profile', { userId: announcement.userId })}
        />
      </AnnouncementActions>
    </ExpandingRow>
  );
}
