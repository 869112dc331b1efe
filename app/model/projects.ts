import type { Project, ProjectInput, ProjectList } from '@ripieno/contract/schedule/projects';
import {
  skipToken,
  useMutation,
  useQueries,
  useQuery,
  type UseQueryOptions,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import { refetchTopics, SCHEDULE_TOPICS } from '../services/live-topics.ts';
import type { Mutation } from './mutations.ts';
import { scheduleKeys } from './query-keys.ts';

function createProjectsQuery(api: Api, ensembleId: string): UseQueryOptions<ProjectList> {
  return {
    queryKey: scheduleKeys.projects(ensembleId),
    queryFn: () => api.get<ProjectList>(`/ensembles/${ensembleId}/projects`),
  };
}

export function useProjects(ensembleId: string): UseQueryResult<ProjectList> {
  return useQuery(createProjectsQuery(useApi(), ensembleId));
}

/** One query for each of `ensembleIds`, in that order. */
export function useProjectLists(ensembleIds: readonly string[]): UseQueryResult<ProjectList>[] {
  const api = useApi();
  return useQueries({ queries: ensembleIds.map(id => createProjectsQuery(api, id)) });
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
): Mutation<ProjectInput, Project> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: input =>
      projectId
        ? api.put<Project>(`/projects/${projectId}`, input)
        : api.post<Project>(`/ensembles/${ensembleId}/projects`, input),
    onSuccess(project) {
      void refetchTopics(client, SCHEDULE_TOPICS);
      client.setQueryData(scheduleKeys.project(project.id), project);
    },
  });
}

export function useDeleteProject(project: Project): Mutation {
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
