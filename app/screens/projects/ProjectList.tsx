import { useNavigation } from '@react-navigation/native';
import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import type { Project } from '@ripieno/contract/schedule/projects';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { projectFacts } from '../../formatters/project-facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { todayIn } from '../../formatters/zones.ts';
import { byRelevance, phaseOf, type Phase } from '../../model/project-phases.ts';
import { useProjectLists } from '../../model/projects.ts';
import { Body } from '../../theme/primitives.ts';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Row } from '../../widgets/Row.tsx';

interface ProjectListProps {
  ensembles: readonly EnsembleSummary[];
  empty: ReactElement;
}

/** The projects of all `ensembles` in one list, grouped by phase. */
export function ProjectList({ ensembles, empty }: ProjectListProps): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const dates = useDates();
  const queries = useProjectLists(ensembles.map(({ id }) => id));
  const unloadedQuery = queries.find(({ data }) => !data);
  if (unloadedQuery) return <QueryView query={unloadedQuery}>{() => null}</QueryView>;

  const projects = queries.flatMap(({ data }) => data?.projects ?? []);
  const ensembleById = new Map(ensembles.map(ensemble => [ensemble.id, ensemble]));
  const getPhase = (project: Project): Phase =>
    phaseOf(project, todayIn(ensembleById.get(project.ensembleId)?.timeZone ?? 'UTC'));
  return (
    <List
      items={byRelevance(projects, getPhase)}
      keyOf={project => project.id}
      groupOf={project => t(`projects.phases.${getPhase(project)}`)}
      renderItem={project => (
        <Row
          title={project.theme}
          detail={projectFacts(project, dates, t)}
          onPress={() => navigation.navigate('Project', { projectId: project.id })}
        >
          {ensembles.length > 1 && (
            <Body $tone="muted" numberOfLines={1}>
              {ensembleById.get(project.ensembleId)?.name}
            </Body>
          )}
        </Row>
      )}
      empty={empty}
      onRefresh={() => Promise.all(queries.map(query => query.refetch()))}
    />
  );
}
