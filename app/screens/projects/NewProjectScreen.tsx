import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsemble } from '../../model/ensembles.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { ProjectEditor } from './ProjectEditor.tsx';

export default function NewProjectScreen({
  route,
  navigation,
}: ScreenProps<'NewProject'>): ReactNode {
  const { t } = useTranslation('schedule');
  const ensemble = useEnsemble(route.params.ensembleId);
  if (!ensemble.data) return <WaitingScreen title={t('projects.add')} queries={[ensemble]} />;
  return (
    <ProjectEditor
      ensemble={ensemble.data}
      onSaved={project => navigation.replace('Project', { projectId: project.id })}
    />
  );
}
