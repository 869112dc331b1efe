import type { ReactNode } from 'react';
import { useProjectEvents } from '../../model/events.ts';
import { useNow } from '../../model/use-now.ts';
import { EventPane } from '../events/EventPane.tsx';
import { useEventSelection } from '../events/use-event-selection.ts';
import type { ProjectSubject } from './project-subject.ts';

export function SelectedEvent({ project, params, setParams }: ProjectSubject): ReactNode {
  const events = useProjectEvents(project.id).data?.events ?? [];
  const { detailId } = useEventSelection(events, params.event, useNow());
  if (!detailId) return null;
  // Organizers come here for the answers. Members have no such tab, and get the details.
  return (
    <EventPane
      eventId={detailId}
      view={params.view ?? 'list'}
      onView={view => setParams({ view })}
    />
  );
}
