import type { Project } from '@ripieno/contract/schedule/projects';
import type { TFunction } from 'i18next';
import type { DateWords } from './dates.ts';
import { joinFacts } from './facts.ts';

export function projectFacts(project: Project, dates: DateWords, t: TFunction<'schedule'>): string {
  return joinFacts(
    dates.dateRange(project.startDate, project.endDate),
    t('projects.eventCount', { count: project.eventCount }),
  );
}
