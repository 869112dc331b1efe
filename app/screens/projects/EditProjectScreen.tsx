import { StackActions } from '@react-navigation/native';
import type { Project } from '@ripieno/contract/schedule/projects';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useEnsemble } from '../../model/ensembles.ts';
import { useDeleteProject, useProject } from '../../model/projects.ts';
import { TABS } from '../../navigation/access.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { omitOfflineData } from '../../services/offline-cache.ts';
import { Detail, Hairline } from '../../theme/primitives.ts';
import { HoldButton } from '../../widgets/HoldButton.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { ProjectEditor } from './ProjectEditor.tsx';

export default function EditProjectScreen({
  route,
  navigation,
}: ScreenProps<'EditProject'>): ReactNode {
  const { t } = useTranslation('schedule');
  const goBack = useGoBack();
  const project = omitOfflineData(useProject(route.params.projectId));
  const ensemble = useEnsemble(project.data?.ensembleId);
  if (!project.data || !ensemble.data)
    return <WaitingScreen title={t('projectEditor.edit')} queries={[project, ensemble]} />;
  return (
    <ProjectEditor ensemble={ensemble.data} saved={project.data} onSaved={goBack}>
      <Hairline />
      <DeleteProjectButton
        project={project.data}
        onDeleted={() => navigation.dispatch(StackActions.popTo(TABS))}
      />
    </ProjectEditor>
  );
}

function DeleteProjectButton({
  project,
  onDeleted,
}: {
  project: Project;
  onDeleted(): void;
}): ReactNode {
  const { t } = useTranslation('schedule');
  const deletion = useDeleteProject(project);

  function onSuccess(): void {
    Toast.show({ type: 'success', text1: t('projectEditor.deleted') });
    onDeleted();
  }

  if (project.eventCount > 0) {
    return <Detail>{t('projectEditor.deleteBlocked', { count: project.eventCount })}</Detail>;
  }
  const warning = t('projectEditor.deleteWarning', { theme: project.theme });
  return (
    <>
      <Detail>{warning}</Detail>
      <HoldButton
        label={t('projectEditor.delete')}
        warning={warning}
        busy={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onSuccess })}
      />
    </>
  );
}
