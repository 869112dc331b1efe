import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsemble } from '../../model/ensembles.ts';
import { useProject } from '../../model/projects.ts';
import { useProjectSeating } from '../../model/seating.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { OrganizersOnly } from '../projects/OrganizersOnly.tsx';
import { SeatingEditor } from './editor/SeatingEditor.tsx';
import { PlanOffer } from './PlanOffer.tsx';

export default function EditSeatingScreen({ route }: ScreenProps<'EditSeating'>): ReactNode {
  const { t } = useTranslation('seating');
  const { projectId } = route.params;
  const project = useProject(projectId);
  const ensemble = useEnsemble(project.data?.ensembleId);
  const seating = useProjectSeating(projectId);
  if (!project.data || !ensemble.data || !seating.data)
    return <WaitingScreen title={t('title')} queries={[project, ensemble, seating]} />;

  const { plan, players } = seating.data;
  return (
    <OrganizersOnly ensemble={ensemble.data}>
      {plan ? (
        <SeatingEditor key={plan.id} plan={plan} players={players} lineUp={ensemble.data} />
      ) : (
        <Screen title={t('title')} subtitle={project.data.theme} layout="fill">
          <PlanOffer projectId={projectId} ensemble={ensemble.data} players={players} />
        </Screen>
      )}
    </OrganizersOnly>
  );
}
