import type { EventDetail } from '@ripieno/contract/schedule/events';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useEnsemble } from '../../model/ensembles.ts';
import { savedEventValues } from '../../model/event-form-defaults.ts';
import type { EventInput } from '../../model/event-form.ts';
import { useEditEvent, useEvent } from '../../model/events.ts';
import { useProject } from '../../model/projects.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { isRefusal } from '../../services/failures.ts';
import { omitOfflineData } from '../../services/offline-cache.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { OrganizersOnly } from '../projects/OrganizersOnly.tsx';
import { CancelEventButton } from './CancelEventButton.tsx';
import { ConflictDialog } from './editor/ConflictDialog.tsx';
import { EventEditor } from './editor/EventEditor.tsx';

export default function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactNode {
  const { eventId } = route.params;
  const { t } = useTranslation('schedule');
  const goBack = useGoBack();
  const event = omitOfflineData(useEvent(eventId));
  const project = useProject(event.data?.projectId);
  const ensemble = useEnsemble(event.data?.ensembleId);
  const edit = useEditEvent(eventId);
  // The version that the form is based on. A live refetch must not advance it unnoticed.
  const [baseEvent, setBaseEvent] = useState<EventDetail>();
  const [outdatedEvent, setOutdatedEvent] = useState<EventDetail>();
  if (event.data && !baseEvent) setBaseEvent(event.data);
  if (!event.data || !baseEvent || !project.data || !ensemble.data) {
    return <WaitingScreen title={t('eventEditor.edit')} queries={[event, project, ensemble]} />;
  }

  async function rebaseForm(): Promise<void> {
    const { data: latestEvent } = await event.refetch();
    setOutdatedEvent(baseEvent);
    setBaseEvent(latestEvent);
  }

  async function saveEvent(input: EventInput): Promise<void> {
    try {
      const { events } = await edit.mutateAsync({
        ...input,
        expectedSequence: baseEvent?.sequence,
      });
      Toast.show({ type: 'success', text1: t('eventEditor.saved', { count: events.length }) });
      goBack();
    } catch (error) {
      if (isRefusal(error, 'event_changed')) await rebaseForm();
      throw error;
    }
  }

  return (
    <OrganizersOnly ensemble={ensemble.data}>
      <EventEditor
        project={project.data}
        ensemble={ensemble.data}
        saved={baseEvent}
        defaultValues={savedEventValues(baseEvent, ensemble.data.timeZone)}
        onSubmit={saveEvent}
      >
        <Notice icon="email-outline">{t('eventEditor.changeNotice')}</Notice>
        {event.data.state === 'scheduled' && (
          <CancelEventButton event={event.data} onCancelled={goBack} />
        )}
        {outdatedEvent && (
          <ConflictDialog
            ensemble={ensemble.data}
            outdatedEvent={outdatedEvent}
            latestEvent={baseEvent}
            onClose={() => setOutdatedEvent(undefined)}
          />
        )}
      </EventEditor>
    </OrganizersOnly>
  );
}
