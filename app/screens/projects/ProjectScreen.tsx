import { useNavigation } from '@react-navigation/native';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleLabel } from '../../contexts/ensemble-choice.tsx';
import { joinFacts } from '../../formatters/facts.ts';
import { projectFacts } from '../../formatters/project-facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { useEnsemble } from '../../model/ensembles.ts';
import { useProject } from '../../model/projects.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button } from '../../widgets/Button.tsx';
import { useGuardedSetParams } from '../../widgets/fields/use-unsaved-guard.ts';
import { Split } from '../../widgets/Split.tsx';
import { TabbedScreen } from '../../widgets/TabbedScreen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import type { ProjectSubject } from './project-subject.ts';
import { useProjectTabs } from './project-tabs.tsx';

export default function ProjectScreen({ route, navigation }: ScreenProps<'Project'>): ReactNode {
  const { t } = useTranslation('schedule');
  const setParams = useGuardedSetParams(navigation.setParams);
  const project = useProject(route.params.projectId);
  const ensemble = useEnsemble(project.data?.ensembleId);
  if (!project.data || !ensemble.data)
    return <WaitingScreen title={t('project.title')} queries={[project, ensemble]} />;
  return (
    <LoadedProject
      project={project.data}
      ensemble={ensemble.data}
      params={route.params}
      setParams={setParams}
    />
  );
}

function LoadedProject(subject: ProjectSubject): ReactNode {
  const { project, ensemble, params, setParams } = subject;
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const dates = useDates();
  const wide = useWide();
  const ensembleLabel = useEnsembleLabel(ensemble.id);
  const tabs = useProjectTabs(subject);
  const current = tabs.find(tab => tab.value === params.tab && !tab.hidden) ?? tabs[0];

  const screen = (
    <TabbedScreen
      title={project.theme}
      back={!wide}
      subtitle={
        ensembleLabel
          ? joinFacts(ensembleLabel, dates.dateRange(project.startDate, project.endDate))
          : projectFacts(project, dates, t)
      }
      actions={
        permits(ensemble.permission, 'organizer') && (
          <Button
            iconOnly
            icon="pencil-outline"
            label={t('projectEditor.edit')}
            onPress={() => navigation.navigate('EditProject', { projectId: project.id })}
          />
        )
      }
      tabs={tabs}
      tab={current?.value}
      onTab={tab => setParams({ tab })}
    />
  );
  return current?.beside ? <Split list={screen} detail={current.beside} /> : screen;
}
