import { useNavigation } from '@react-navigation/native';
import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { projectFacts } from '../../formatters/project-facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { todayIn } from '../../formatters/zones.ts';
import { byRelevance, phaseOf } from '../../model/project-phases.ts';
import { useProjects } from '../../model/projects.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { EnsembleSwitcher } from '../../widgets/EnsembleSwitcher.tsx';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Row } from '../../widgets/Row.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { NoEnsemble } from '../home/NoEnsemble.tsx';

export default function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactNode {
  const { t } = useTranslation('schedule');
  const wide = useWide();
  const { current, ensembles, query } = useEnsembleChoice();
  const add =
    current && permits(current.permission, 'organizer')
      ? () => navigation.navigate('NewProject', { ensembleId: current.id })
      : undefined;
  const switches = !wide && ensembles.length > 1;
  return (
    <Screen
      layout="fill"
      title={t('projects.title')}
      heading={switches ? <EnsembleSwitcher title={t('projects.title')} /> : undefined}
      subtitle={current?.name}
      actions={
        add && <Button iconOnly={!wide} icon="plus" label={t('projects.add')} onPress={add} />
      }
    >
      <QueryView query={query}>
        {() => (current ? <ProjectRows ensemble={current} onAdd={add} /> : <NoEnsemble />)}
      </QueryView>
    </Screen>
  );
}

function ProjectRows({
  ensemble,
  onAdd,
}: {
  ensemble: EnsembleSummary;
  onAdd?(): void;
}): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const dates = useDates();
  const query = useProjects(ensemble.id);
  const today = todayIn(ensemble.timeZone);
  return (
    <QueryView query={query}>
      {({ projects }) => (
        <List
          items={byRelevance(projects, today)}
          keyOf={project => project.id}
          groupOf={project => t(`projects.phases.${phaseOf(project, today)}`)}
          renderItem={project => (
            <Row
              title={project.theme}
              detail={projectFacts(project, dates, t)}
              onPress={() => navigation.navigate('Project', { projectId: project.id })}
            />
          )}
          empty={
            <EmptyState
              icon="folder-music-outline"
              title={t('projects.empty.title')}
              text={
                onAdd
                  ? t('steps.project.text', { ensemble: ensemble.name })
                  : t('projects.empty.text')
              }
              action={onAdd && { label: t('steps.project.action'), icon: 'plus', onPress: onAdd }}
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
