import { useNavigation } from '@react-navigation/native';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import type { ProjectSubject } from '../projects/project-subject.ts';

export function NoProgram({ project, ensemble }: ProjectSubject): ReactNode {
  const { t } = useTranslation('music');
  const navigation = useNavigation();
  const organizes = permits(ensemble.permission, 'organizer');
  const add = (): void =>
    navigation.navigate('AddPiece', { ensembleId: ensemble.id, projectId: project.id });
  return (
    <EmptyState
      icon="playlist-music-outline"
      title={t('program.empty.title')}
      text={t(organizes ? 'program.empty.organizer' : 'program.empty.member')}
      action={organizes ? { label: t('add.title'), icon: 'plus', onPress: add } : undefined}
    />
  );
}
