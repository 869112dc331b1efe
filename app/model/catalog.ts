import type { CatalogMatches, PieceName, SubmissionQueue } from '@ripieno/contract/music/catalog';
import type { LibraryPieceInput, Piece } from '@ripieno/contract/music/pieces';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { appendQuery } from '../services/query-string.ts';
import { type Mutation, useMusicMutation } from './mutations.ts';

/** The last matches stay on screen while those for the next letter load. */
export function useCatalogSearch(ensembleId: string, text: string): UseQueryResult<CatalogMatches> {
  const api = useApi();
  return useQuery({
    queryKey: ['music', 'catalog', ensembleId, text],
    queryFn: () =>
      api.get<CatalogMatches>(appendQuery(`/ensembles/${ensembleId}/catalog`, { q: text })),
    enabled: text !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useFindNearMatches(ensembleId: string): Mutation<PieceName, CatalogMatches> {
  const api = useApi();
  return useMutation({
    mutationFn({ title, composer }) {
      const path = `/ensembles/${ensembleId}/catalog/near-matches`;
      return api.get<CatalogMatches>(appendQuery(path, { title, composer }));
    },
  });
}

/** A piece of the catalog, or the name of one to submit. */
export type PieceChoice = LibraryPieceInput | PieceName;

/** Adds to the library, and to a project's program if one is given. */
export function useAddPiece(ensembleId: string, projectId?: string): Mutation<PieceChoice, Piece> {
  return useMusicMutation(async (api, choice) => {
    const route = 'title' in choice ? 'submissions' : 'pieces';
    const piece = await api.post<Piece>(`/ensembles/${ensembleId}/${route}`, choice);
    if (projectId)
      await api.post(`/projects/${encodeURIComponent(projectId)}/program`, { pieceId: piece.id });
    return piece;
  });
}

export function useSubmissions(): UseQueryResult<SubmissionQueue> {
  const api = useApi();
  return useQuery({
    queryKey: ['music', 'submissions'],
    queryFn: () => api.get<SubmissionQueue>('/submissions'),
  });
}

export function useSubmissionMatches(id: string): UseQueryResult<CatalogMatches> {
  const api = useApi();
  return useQuery({
    // Outside the topic that a verdict refreshes, since a merged submission is gone.
    queryKey: ['submission-matches', id],
    queryFn: () => api.get<CatalogMatches>(`/submissions/${id}/near-matches`),
    gcTime: 0,
  });
}

export function useApproveSubmission(id: string): Mutation<PieceName> {
  return useMusicMutation((api, { title, composer, arranger }) =>
    api.post(`/submissions/${id}/approve`, { title, composer, arranger }),
  );
}

export function useRejectSubmission(id: string): Mutation<string> {
  return useMusicMutation((api, reason) => api.post(`/submissions/${id}/reject`, { reason }));
}
