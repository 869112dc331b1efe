import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '../../model/projects.ts';
import { useAttendanceGrid } from '../../model/roll-call.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { SaveButton } from '../../widgets/files/SaveButton.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { GridTable } from './GridTable.tsx';

export default function AttendanceGridScreen({ route }: ScreenProps<'AttendanceGrid'>): ReactNode {
  const { t } = useTranslation('attendance');
  const project = useProject(route.params.projectId);
  const grid = useAttendanceGrid(route.params.projectId);
  if (!project.data || !grid.data)
    return <WaitingScreen title={t('grid.title')} queries={[project, grid]} />;

  const { id, theme } = project.data;
  const hasEvents = grid.data.events.length > 0;
  const file = {
    path: `/projects/${id}/attendance.csv`,
    name: `${t('grid.fileName', { theme })}.csv`,
    mime: 'text/csv',
  };
  return (
    <Screen
      layout="fill"
      title={t('grid.title')}
      subtitle={theme}
      actions={hasEvents && <SaveButton iconOnly file={file} />}
    >
      {hasEvents ? (
        <GridTable grid={grid.data} onRefresh={grid.refetch} />
      ) : (
        <EmptyState icon="table" title={t('grid.empty.title')} text={t('grid.empty.text')} />
      )}
    </Screen>
  );
}
