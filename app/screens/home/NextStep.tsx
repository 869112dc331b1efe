import { useNavigation } from '@react-navigation/native';
import type { HomeEnsemble } from '@ripieno/contract/schedule/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { todayIn } from '../../formatters/zones.ts';
import { byRelevance, phaseOf } from '../../model/project-phases.ts';
import { useProjects } from '../../model/projects.ts';
import { Padded } from '../../theme/primitives.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import type { IconName } from '../../widgets/Icon.tsx';
import { Notice } from '../../widgets/Notice.tsx';

const ICONS: Record<HomeEnsemble['nextSteps'][number], IconName> = {
  project: 'folder-music-outline',
  events: 'calendar-plus',
  invite: 'account-plus-outline',
};

interface NextStepProps {
  ensemble: HomeEnsemble;
  /** It has the screen to itself. */
  alone?: boolean;
}

/** The first thing that a new ensemble still lacks. */
export function NextStep({ ensemble, alone }: NextStepProps): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const projects = useProjects(ensemble.id);
  const [step] = ensemble.nextSteps;
  if (!step) return null;

  function take(): void {
    const today = todayIn(ensemble.timeZone);
    const [project] = byRelevance(projects.data?.projects ?? [], other => phaseOf(other, today));
    if (step === 'invite') navigation.navigate('Invite', { ensembleId: ensemble.id });
    else if (step === 'events' && project)
      navigation.navigate('NewEvent', { projectId: project.id });
    else navigation.navigate('NewProject', { ensembleId: ensemble.id });
  }

  const text = t(`steps.${step}.text`, { ensemble: ensemble.name });
  const action = {
    label: t(`steps.${step}.action`),
    busy: step === 'events' && projects.isPending,
    onPress: take,
  };
  return alone ? (
    <EmptyState icon={ICONS[step]} title={t(`steps.${step}.title`)} text={text} action={action} />
  ) : (
    <Padded>
      <Notice icon={ICONS[step]} action={action}>
        {text}
      </Notice>
    </Padded>
  );
}
