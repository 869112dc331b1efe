import { useNavigation, useRoute } from '@react-navigation/native';
import type { EventDetail } from '@ripieno/contract/schedule/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { useEvent } from '../../model/events.ts';
import { useProject } from '../../model/projects.ts';
import { Body, Detail, Hairline, Padded, Strong } from '../../theme/primitives.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { RefreshScrollView } from '../../widgets/RefreshScrollView.tsx';
import { Row } from '../../widgets/Row.tsx';
import { EventProgram } from '../program/EventProgram.tsx';
import { OwnAnswer } from './answer/OwnAnswer.tsx';
import { AnswerSourceNotice } from './attendance/AnswerSourceNotice.tsx';
import { CancelEventButton } from './CancelEventButton.tsx';
import { involvedNames, mayChange, type EventSubject } from './event-subject.ts';
import { EventFact } from './EventFact.tsx';
import { useRoomyHeader } from './use-roomy-header.ts';

export function EventDetails(subject: EventSubject): ReactNode {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const roomy = useRoomyHeader();
  const { event, ensemble } = subject;
  const { refetch } = useEvent(event.id);
  const zone = ensemble.timeZone;
  return (
    <RefreshScrollView onRefresh={refetch}>
      <Padded $gap={24}>
        {event.state === 'cancelled' ? (
          <Notice tone="no" icon="cancel">
            {t('event.cancelled', { reason: event.cancelReason ?? '' })}
          </Notice>
        ) : (
          <OwnAnswer event={event} zone={zone} />
        )}
        {event.state === 'scheduled' && <AnswerSourceNotice event={event} />}
        {!!event.title && (
          <EventFact icon="music" label={t(`types.${event.type}`)}>
            <Body selectable>{event.title}</Body>
          </EventFact>
        )}
        <EventFact icon="clock-outline" label={t('event.when')}>
          <Body>{dates.longDay(toWallClock(event.startsAt, zone).date)}</Body>
          <Body>{dates.timeRange(event, zone)}</Body>
          {!!event.callAt && (
            <Strong>{t('event.call', { time: dates.time(event.callAt, zone) })}</Strong>
          )}
        </EventFact>
        <EventFact icon="map-marker-outline" label={t('event.where')}>
          <Body selectable $tone={event.venue ? 'ink' : 'muted'}>
            {event.venue || t('event.noVenue')}
          </Body>
        </EventFact>
        <EventFact icon="account-group-outline" label={t('event.who')}>
          <Body>{involvedNames(subject, t)}</Body>
          <Detail>{joinFacts(ensemble.name, event.isPublic && t('event.isPublic'))}</Detail>
        </EventFact>
        {!!event.notes && (
          <EventFact icon="text" label={t('event.notes')}>
            <Body selectable>{event.notes}</Body>
          </EventFact>
        )}
      </Padded>
      <ProjectLink event={event} />
      <EventProgram projectId={event.projectId} />
      {mayChange(subject) && !roomy && (
        <Padded>
          <CancelEventButton event={event} />
        </Padded>
      )}
    </RefreshScrollView>
  );
}

function ProjectLink({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const dates = useDates();
  const isInProject = useRoute().name === 'Project';
  const project = useProject(event.projectId).data;
  if (!project || isInProject) return null;
  return (
    <>
      <Hairline />
      <Row
        icon="folder-music-outline"
        title={project.theme}
        detail={joinFacts(t('event.project'), dates.dateRange(project.startDate, project.endDate))}
        onPress={() => navigation.navigate('Project', { projectId: project.id, event: event.id })}
      />
    </>
  );
}
