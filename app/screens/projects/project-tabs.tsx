import { useTranslation } from 'react-i18next';
import { useProjectEvents } from '../../model/events.ts';
import { useMusicTabs } from '../program/music-tabs.tsx';
import { useProjectSeatingTab } from '../seating/seating-tabs.tsx';
import type { ProjectSubject, ProjectTab } from './project-subject.ts';
import { ProjectEvents } from './ProjectEvents.tsx';
import { SelectedEvent } from './SelectedEvent.tsx';

export function useProjectTabs(subject: ProjectSubject): ProjectTab[] {
  const { t } = useTranslation('schedule');
  const isEmpty = useProjectEvents(subject.project.id).data?.events.length === 0;
  const musicTabs = useMusicTabs(subject);
  const seatingTab = useProjectSeatingTab(subject);
  return [
    {
      value: 'events',
      label: t('project.events'),
      content: <ProjectEvents {...subject} />,
      beside: !isEmpty && <SelectedEvent {...subject} />,
    },
    ...musicTabs,
    seatingTab,
  ];
}
