import AsyncStorage from '@react-native-async-storage/async-storage';
import type { EnsembleList, EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { createContext, type ReactNode, useCallback } from 'react';
import { useDevice } from './device.tsx';
import { useRequiredContext } from './required-context.ts';
import { useAdmittedUserId, useApi } from './session.tsx';

interface EnsembleChoice {
  ensembles: EnsembleSummary[];
  /** `null` stands for all of them. */
  chosen: EnsembleSummary | null;
  /** For screens that show one ensemble: the chosen one, or else the first. */
  current: EnsembleSummary | null;
  choose(ensembleId: string | null): void;
  /** Tells "not loaded" and "failed" from "has no ensemble". */
  query: UseQueryResult<EnsembleList>;
}

const NONE: EnsembleSummary[] = [];

const EnsembleChoiceContext = createContext<EnsembleChoice | null>(null);

export function EnsembleChoiceProvider({ children }: { children: ReactNode }): ReactNode {
  const api = useApi();
  const client = useQueryClient();
  const userId = useAdmittedUserId();
  const storageKey = `ensemble-choice:${userId}`;

  const remembered = useQuery({
    queryKey: [storageKey],
    queryFn: () => AsyncStorage.getItem(storageKey),
    staleTime: 'static',
    enabled: userId !== null,
  });
  const query = useQuery({
    queryKey: ['ensembles', 'of', userId],
    queryFn: () => api.get<EnsembleList>('/ensembles'),
    // Waiting for the choice keeps another ensemble from flashing up first.
    enabled: userId !== null && !remembered.isPending,
  });

  const choose = useCallback(
    (ensembleId: string | null): void => {
      client.setQueryData([storageKey], ensembleId);
      AsyncStorage.setItem(storageKey, ensembleId ?? '').catch(console.warn);
    },
    [client, storageKey],
  );

  const ensembles = query.data?.ensembles ?? NONE;
  const chosen = ensembles.find(ensemble => ensemble.id === remembered.data) ?? null;
  const current = chosen ?? ensembles[0] ?? null;
  return (
    <EnsembleChoiceContext value={{ ensembles, chosen, current, choose, query }}>
      {children}
    </EnsembleChoiceContext>
  );
}

export function useEnsembleChoice(): EnsembleChoice {
  return useRequiredContext(EnsembleChoiceContext, 'DataProviders');
}

/** Falls back to the device's time zone while the ensemble is unknown. */
export function useEnsembleTimeZone(ensembleId: string | undefined): string {
  const device = useDevice();
  const ensemble = useEnsembleChoice().ensembles.find(({ id }) => id === ensembleId);
  return ensemble?.timeZone ?? device.timeZone();
}
