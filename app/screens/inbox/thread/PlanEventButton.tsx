import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../formatters/use-dates.ts';
import { useProjects } from '../../../model/projects.ts';
import { Button } from '../../../widgets/Button.tsx';
import { Menu } from '../../../widgets/Menu.tsx';
import { Notice } from '../../../widgets/Notice.tsx';

interface PlanEventButtonProps {
  ensembleId: string;
  date: string;
  time: string;
}

/** Opens the event editor at a poll's winning date, in a project that includes that day. */
export function PlanEventButton({ ensembleId, date, time }: PlanEventButtonProps): ReactNode {
  const { t } = useTranslation(['messages', 'schedule']);
  const navigation = useNavigation();
  const label = t('poll.plan', { day: useDates().date(date) });
  const projects = useProjects(ensembleId).data?.projects;
  if (!projects) return null;

  const choices = projects
    .filter(({ startDate, endDate }) => startDate <= date && date <= endDate)
    .map(({ id, theme }) => ({
      label: theme,
      onPress: () =>
        navigation.navigate('NewEvent', { projectId: id, date, time: time || undefined }),
    }));
  const button = (onPress: () => void): ReactNode => (
    <Button filled icon="calendar-plus" label={label} onPress={onPress} />
  );

  if (choices.length > 1)
    return <Menu label={t('poll.whichProject')} items={choices} trigger={button} />;
  if (choices[0]) return button(choices[0].onPress);
  const addProject = {
    label: t('schedule:projects.add'),
    onPress: () => navigation.navigate('NewProject', { ensembleId }),
  };
  return <Notice action={addProject}>{t('poll.noProject')}</Notice>;
}
