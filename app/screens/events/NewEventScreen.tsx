import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useEnsemble } from '../../model/ensembles.ts';
import { newEventValues, startingAt } from '../../model/event-form-defaults.ts';
import type { EventInput } from '../../model/event-form.ts';
import { useCreateEvents, useProjectEvents } from '../../model/events.ts';
import { useProject } from '../../model/projects.ts';
import { useNow } from '../../model/use-now.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { OrganizersOnly } from '../projects/OrganizersOnly.tsx';
import { EventEditor } from './editor/EventEditor.tsx';

export default function NewEventScreen({ route }: ScreenProps<'NewEvent'>): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation('schedule');
  const goBack = useGoBack();
  const now = useNow();
  const project = useProject(projectId);
  const planned = useProjectEvents(projectId);
  const ensemble = useEnsemble(project.data?.ensembleId);
  const create = useCreateEvents(projectId);
  if (!project.data || !planned.data || !ensemble.data) {
    return <WaitingScreen title={t('eventEditor.add')} queries={[project, planned, ensemble]} />;
  }

  async function save(input: EventInput): Promise<void> {
    const { events } = await create.mutateAsync(input);
    Toast.show({ type: 'success', text1: t('eventEditor.created', { count: events.length }) });
    goBack();
  }

  const setting = { project: project.data, zone: ensemble.data.timeZone };
  return (
    <OrganizersOnly ensemble={ensemble.data}>
      <EventEditor
        project={project.data}
        ensemble={ensemble.data}
        defaultValues={startingAt(newEventValues(setting, planned.data.events, now), route.params)}
        onSubmit={save}
      />
    </OrganizersOnly>
  );
}
