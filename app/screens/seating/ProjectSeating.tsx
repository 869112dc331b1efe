import { useNavigation } from '@react-navigation/native';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useProjectSeating } from '../../model/seating.ts';
import { Padded } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import type { ProjectSubject } from '../projects/project-subject.ts';
import { ChartView } from './ChartView.tsx';
import { PlanOffer } from './PlanOffer.tsx';
import { PrintButton } from './PrintButton.tsx';

export default function ProjectSeating({ project, ensemble }: ProjectSubject): ReactNode {
  const { t } = useTranslation('seating');
  const navigation = useNavigation();
  const seating = useProjectSeating(project.id);
  const organizes = permits(ensemble.permission, 'organizer');
  const edit = (): void => navigation.navigate('EditSeating', { projectId: project.id });

  return (
    <QueryView query={seating}>
      {({ plan, players, ownId }) => {
        if (!plan && organizes)
          return (
            <PlanOffer
              projectId={project.id}
              ensemble={ensemble}
              players={players}
              onCreated={edit}
            />
          );
        if (!plan)
          return (
            <EmptyState icon="seat-outline" title={t('none.title')} text={t('none.forMember')} />
          );
        return (
          <ScrollView>
            <ChartView
              lineUp={ensemble}
              arrangement={plan}
              players={players}
              ownId={ownId}
              showing="players"
              action={<PrintButton path={`/projects/${project.id}/seating.pdf`} />}
            />
            <Padded>
              <ButtonRow>
                {organizes && (
                  <Button filled icon="seat-outline" label={t('edit')} onPress={edit} />
                )}
              </ButtonRow>
            </Padded>
          </ScrollView>
        );
      }}
    </QueryView>
  );
}
