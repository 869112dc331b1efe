import { useNavigation } from '@react-navigation/native';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useEventChart } from '../../model/seating.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { AttendanceList } from '../events/attendance/AttendanceList.tsx';
import type { EventSubject } from '../events/event-subject.ts';
import { ChartView } from './ChartView.tsx';
import { PrintButton } from './PrintButton.tsx';

export default function EventSeating({ event, ensemble }: EventSubject): ReactNode {
  const { t } = useTranslation('seating');
  const navigation = useNavigation();
  const query = useEventChart(event.id);
  const organizes = permits(ensemble.permission, 'organizer');
  const start = {
    label: t('none.action'),
    onPress: () => navigation.navigate('EditSeating', { projectId: event.projectId }),
  };

  return (
    <QueryView query={query}>
      {({ plan, players, ownId }) => {
        if (!plan) {
          return (
            <EmptyState
              icon="seat-outline"
              title={t('none.title')}
              text={t(organizes ? 'none.forOrganizer' : 'none.forMember')}
              action={organizes ? start : undefined}
            />
          );
        }
        const chart = (
          <ChartView
            lineUp={ensemble}
            arrangement={plan}
            players={players}
            ownId={ownId}
            showing={organizes ? 'answers' : 'players'}
            action={<PrintButton path={`/events/${event.id}/seating.pdf`} />}
          />
        );
        if (!organizes) return <ScrollView>{chart}</ScrollView>;
        return (
          <AttendanceList event={event} ensemble={ensemble}>
            {chart}
          </AttendanceList>
        );
      }}
    </QueryView>
  );
}
