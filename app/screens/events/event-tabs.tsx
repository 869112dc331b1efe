import { permits } from '@ripieno/contract/ensembles/terms';
import { useTranslation } from 'react-i18next';
import type { ScreenTab } from '../../widgets/TabbedScreen.tsx';
import { useEventSeatingTab } from '../seating/seating-tabs.tsx';
import { AttendanceList } from './attendance/AttendanceList.tsx';
import type { EventSubject } from './event-subject.ts';
import { EventDetails } from './EventDetails.tsx';

export function useEventTabs(subject: EventSubject): ScreenTab[] {
  const { t } = useTranslation('schedule');
  const hidden = !permits(subject.ensemble.permission, 'organizer');
  const seatingTab = useEventSeatingTab(subject);
  return [
    { value: 'details', label: t('event.details'), content: <EventDetails {...subject} /> },
    { value: 'list', label: t('event.list'), content: <AttendanceList {...subject} />, hidden },
    seatingTab,
  ];
}
