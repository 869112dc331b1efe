import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstrumentNames } from '../../formatters/use-instrument-names.ts';
import { useAnnouncementsBy } from '../../model/announcements.ts';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Row } from '../../widgets/Row.tsx';
import { AnnouncementActions } from './AnnouncementActions.tsx';
import { AnnouncementBody } from './AnnouncementBody.tsx';

/** Someone else's announcements, on their profile. */
export function AnnouncementsBy({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('places');
  const names = useInstrumentNames();
  return (
    <QueryView query={useAnnouncementsBy(userId)}>
      {({ announcements }) => (
        <>
          {announcements.length > 0 && <GroupHeading>{t('announcements.title')}</GroupHeading>}
          {announcements.map(announcement => (
            <Row
              key={announcement.id}
              title={names.name(announcement.instrument)}
              detail={t(`offers.${announcement.kind}`)}
              footer={<AnnouncementActions announcement={announcement} />}
            >
              <AnnouncementBody {...announcement} />
            </Row>
          ))}
        </>
      )}
    </QueryView>
  );
}
