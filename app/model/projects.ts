import type { Project, ProjectInput, ProjectList } from '@ripieno/contract/schedule/projects';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { scheduleKeys, useRefreshSchedule } from './schedule-cache.ts';

export function useProjects(ensembleId: string): UseQueryResult<ProjectList> {
  const api = useApi();
  return useQuery({
    queryKey: scheduleKeys.projects(ensembleId),
    queryFn: () => api.get<ProjectList>(`/ensembles/${ensembleId}/projects`),
  });
}

export function useProject(projectId: string | undefined): UseQueryResult<Project> {
  const api = useApi();
  return useQuery({
    queryKey: scheduleKeys.project(projectId),
    queryFn: projectId
      ? () => api.get<Project>(`/projects/${encodeURIComponent(projectId)}`)
      : skipToken,
  });
}

/** Creates the project when there is no `projectId` yet. */
export function useSaveProject(
  ensembleId: string,
  projectId?: string,
): UseMutationResult<Project, Error, ProjectInput> {
  const api = useApi();
  const client = useQueryClient();
  const refresh = useRefreshSchedule();
  return useMutation({
    mutationFn: input =>
      projectId
        ? api.put<Project>(`/projects/${projectId}`, input)
        : api.post<Project>(`/ensembles/${ensembleId}/projects`, input),
    onSuccess(project) {
      refresh();
      client.setQueryData(scheduleKeys.project(project.id), project);
    },
  });
}

export function useDeleteProject(project: Project): UseMutationResult<void, Error, void> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/projects/${project.id}`),
    onSuccess() {
      // Its screens are still open, and a refetch for them would be refused with a toast.
      for (const queryKey of [scheduleKeys.project(project.id), scheduleKeys.events(project.id)]) {
        client.removeQueries({ queryKey });
      }
      for (const queryKey of [scheduleKeys.home, scheduleKeys.projects(project.ensembleId)]) {
        void client.invalidateQueries({ queryKey });
      }
    },
  });
}
