import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectEvents } from '../../model/events.ts';
import type { ScreenTab } from '../../widgets/TabbedScreen.tsx';
import type { ProjectSubject } from './project-subject.ts';
import { ProjectEvents } from './ProjectEvents.tsx';
import { SelectedEvent } from './SelectedEvent.tsx';

interface ProjectTab extends ScreenTab {
  /** Fills the rest of a wide window. Without it, the tab's content takes the whole width. */
  beside?: ReactNode;
}

export function useProjectTabs(subject: ProjectSubject): ProjectTab[] {
  const { t } = useTranslation('schedule');
  const isEmpty = useProjectEvents(subject.project.id).data?.events.length === 0;
  return [
    {
      value: 'events',
      label: t('project.events'),
      content: <ProjectEvents {...subject} />,
      beside: !isEmpty && <SelectedEvent {...subject} />,
    },
  ];
}
