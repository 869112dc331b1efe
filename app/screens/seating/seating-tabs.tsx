import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenTab } from '../../widgets/TabbedScreen.tsx';
import type { EventSubject } from '../events/event-subject.ts';
import type { ProjectSubject } from '../projects/project-subject.ts';

// The gesture libraries come with these, when a tab is first opened.
const EventSeating = lazy(() => import('./EventSeating.tsx'));
const ProjectSeating = lazy(() => import('./ProjectSeating.tsx'));

export function useEventSeatingTab(subject: EventSubject): ScreenTab {
  const { t } = useTranslation('seating');
  return { value: 'seating', label: t('title'), content: <EventSeating {...subject} /> };
}

export function useProjectSeatingTab(subject: ProjectSubject): ScreenTab {
  const { t } = useTranslation('seating');
  return { value: 'seating', label: t('title'), content: <ProjectSeating {...subject} /> };
}
