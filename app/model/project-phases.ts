import type { Project } from '@ripieno/contract/schedule/projects';

export type Phase = 'running' | 'coming' | 'past';

export function phaseOf(project: Project, today: string): Phase {
  if (project.endDate < today) return 'past';
  return project.startDate > today ? 'coming' : 'running';
}

/** Those under way, then those to come, then the past ones from the latest back. */
export function byRelevance(
  projects: readonly Project[],
  getPhase: (project: Project) => Phase,
): Project[] {
  const byStart = [...projects].sort((a, b) => a.startDate.localeCompare(b.startDate));
  const inPhase = (phase: Phase): Project[] =>
    byStart.filter(project => getPhase(project) === phase);
  return [...inPhase('running'), ...inPhase('coming'), ...inPhase('past').reverse()];
}
