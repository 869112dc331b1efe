import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useEnsemble } from '../../model/ensembles.ts';
import { savedEventValues, type EventInput } from '../../model/event-form.ts';
import { useEditEvent, useEvent } from '../../model/events.ts';
import { useProject } from '../../model/projects.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { OrganizersOnly } from '../projects/OrganizersOnly.tsx';
import { CancelEventButton } from './CancelEventButton.tsx';
import { EventEditor } from './editor/EventEditor.tsx';

export default function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactNode {
  const { eventId } = route.params;
  const { t } = useTranslation('schedule');
  const goBack = useGoBack();
  const event = useEvent(eventId);
  const project = useProject(event.data?.projectId);
  const ensemble = useEnsemble(event.data?.ensembleId);
  const edit = useEditEvent(eventId);
  if (!event.data || !project.data || !ensemble.data) {
    return <WaitingScreen title={t('eventEditor.edit')} queries={[event, project, ensemble]} />;
  }

  async function save(input: EventInput): Promise<void> {
    const { events } = await edit.mutateAsync(input);
    Toast.show({ type: 'success', text1: t('eventEditor.saved', { count: events.length }) });
    goBack();
  }

  return (
    <OrganizersOnly ensemble={ensemble.data}>
      <EventEditor
        project={project.data}
        ensemble={ensemble.data}
        saved={event.data}
        defaultValues={savedEventValues(event.data, ensemble.data.timeZone)}
        onSubmit={save}
      >
        <Notice icon="email-outline">{t('eventEditor.changeNotice')}</Notice>
        {event.data.state === 'scheduled' && (
          <CancelEventButton event={event.data} onCancelled={goBack} />
        )}
      </EventEditor>
    </OrganizersOnly>
  );
}
