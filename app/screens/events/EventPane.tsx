import { useRoute } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleLabel } from '../../contexts/ensemble-choice.tsx';
import { eventName } from '../../formatters/event-name.ts';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { useEnsemble } from '../../model/ensembles.ts';
import { useEvent } from '../../model/events.ts';
import { TabbedScreen } from '../../widgets/TabbedScreen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { mayChange, type EventSubject } from './event-subject.ts';
import { useEventTabs } from './event-tabs.tsx';
import { EventActions } from './EventActions.tsx';

interface EventPaneProps {
  eventId: string;
  /** The open tab. */
  view?: string;
  onView(view: string): void;
}

/** An event's detail, as a screen of its own or beside a list. */
export const EventPane = memo(function EventPane({ eventId, ...tab }: EventPaneProps): ReactNode {
  const { t } = useTranslation('schedule');
  const event = useEvent(eventId);
  const ensemble = useEnsemble(event.data?.ensembleId);
  if (!event.data || !ensemble.data)
    return <WaitingScreen title={t('event.title')} queries={[event, ensemble]} />;
  return <LoadedEvent key={eventId} event={event.data} ensemble={ensemble.data} {...tab} />;
});

function LoadedEvent({
  view,
  onView,
  ...subject
}: EventSubject & Omit<EventPaneProps, 'eventId'>): ReactNode {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const tabs = useEventTabs(subject);
  const { event, ensemble } = subject;
  const ensembleLabel = useEnsembleLabel(ensemble.id);
  // The project's header, beside this one, names the ensemble already.
  const isInProject = useRoute().name === 'Project';
  const day = dates.shortDay(toWallClock(event.startsAt, ensemble.timeZone).date);
  return (
    <TabbedScreen
      title={eventName(event, t)}
      subtitle={joinFacts(
        day,
        dates.time(event.startsAt, ensemble.timeZone),
        !isInProject && ensembleLabel,
        event.venue,
      )}
      actions={mayChange(subject) && <EventActions event={event} />}
      tabs={tabs}
      tab={view}
      onTab={onView}
    />
  );
}
