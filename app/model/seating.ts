import type {
  EventChart,
  NewPlanInput,
  Plan,
  PlanList,
  ProjectSeating,
} from '@ripieno/contract/seating/schemas';
import {
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { storeWriteResult } from '../services/query-updates.ts';
import type { Mutation } from './mutations.ts';

export const seatingKeys = {
  project: (projectId: string) => ['projects', 'seating', projectId] as const,
  plans: ['projects', 'plans'] as const,
  charts: ['events', 'seating'] as const,
};

export function useProjectSeating(projectId: string): UseQueryResult<ProjectSeating> {
  const api = useApi();
  return useQuery({
    queryKey: seatingKeys.project(projectId),
    queryFn: () => api.get<ProjectSeating>(`/projects/${encodeURIComponent(projectId)}/seating`),
  });
}

export function useEventChart(eventId: string): UseQueryResult<EventChart> {
  const api = useApi();
  return useQuery({
    queryKey: [...seatingKeys.charts, eventId],
    queryFn: () => api.get<EventChart>(`/events/${eventId}/seating`),
  });
}

export function usePlans(ensembleId: string): UseQueryResult<PlanList> {
  const api = useApi();
  return useQuery({
    queryKey: [...seatingKeys.plans, ensembleId],
    queryFn: () => api.get<PlanList>(`/ensembles/${ensembleId}/seating`),
  });
}

export function storePlan(client: QueryClient, projectId: string, plan: Plan | null): void {
  storeWriteResult<ProjectSeating>(
    client,
    seatingKeys.project(projectId),
    seating => seating && { ...seating, plan },
  );
  for (const queryKey of [seatingKeys.plans, seatingKeys.charts])
    void client.invalidateQueries({ queryKey });
}

export function useCreatePlan(
  projectId: string,
  onCreated: () => void,
): Mutation<NewPlanInput, Plan> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: input => api.post<Plan>(`/projects/${projectId}/seating`, input),
    onSuccess(plan) {
      storePlan(client, projectId, plan);
      onCreated();
    },
  });
}

export function useDeletePlan(plan: Plan, onDeleted: () => void): Mutation {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/seating/${plan.id}`),
    onSuccess() {
      onDeleted();
      storePlan(client, plan.projectId, null);
    },
  });
}
