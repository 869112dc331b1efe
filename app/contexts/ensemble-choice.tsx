import AsyncStorage from '@react-native-async-storage/async-storage';
import type { EnsembleList, EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  resolveSelection,
  type EnsembleSelection,
  type ResolvedSelection,
} from '../model/ensemble-selection.ts';
import { ensembleKeys } from '../model/query-keys.ts';
import { useDevice } from './device.tsx';
import { useRequiredContext } from './required-context.ts';
import { useAdmittedUserId, useApi } from './session.tsx';

interface EnsembleChoice extends ResolvedSelection {
  ensembles: EnsembleSummary[];
  /** Sets the filter, and with it the current ensemble. */
  choose(ensembleId: string | null): void;
  /** An active filter follows the current ensemble, but none is started. */
  setCurrent(ensembleId: string): void;
  /** Tells "not loaded" and "failed" from "has no ensemble". */
  query: UseQueryResult<EnsembleList>;
}

const NONE: EnsembleSummary[] = [];
const NO_SELECTION: EnsembleSelection = { ensembleId: null };

async function readSelection(storageKey: string): Promise<EnsembleSelection> {
  const json = await AsyncStorage.getItem(storageKey);
  return json ? (JSON.parse(json) as EnsembleSelection) : NO_SELECTION;
}

const EnsembleChoiceContext = createContext<EnsembleChoice | null>(null);

export function EnsembleChoiceProvider({ children }: { children: ReactNode }): ReactNode {
  const api = useApi();
  const client = useQueryClient();
  const userId = useAdmittedUserId();
  const storageKey = `ensemble-selection:${userId}`;

  const remembered = useQuery({
    queryKey: [storageKey],
    queryFn: () => readSelection(storageKey),
    staleTime: 'static',
    enabled: userId !== null,
  });
  const query = useQuery({
    queryKey: ensembleKeys.list(userId),
    queryFn: () => api.get<EnsembleList>('/ensembles'),
    // Waiting for the choice keeps another ensemble from flashing up first.
    enabled: userId !== null && !remembered.isPending,
  });

  const ensembles = query.data?.ensembles ?? NONE;
  const { chosen, current } = resolveSelection(remembered.data ?? NO_SELECTION, ensembles);

  const saveSelection = useLatestCallback((ensembleId: string | null, isFiltered: boolean) => {
    const filteredAmongIds = isFiltered ? ensembles.map(({ id }) => id) : undefined;
    const selection: EnsembleSelection = { ensembleId, filteredAmongIds };
    client.setQueryData([storageKey], selection);
    AsyncStorage.setItem(storageKey, JSON.stringify(selection)).catch(console.warn);
  });

  // A stored filter that has ended would apply again once the user leaves the newer ensemble.
  const hasEndedFilter = query.isSuccess && !!remembered.data?.filteredAmongIds && !chosen;
  useEffect(() => {
    if (hasEndedFilter) saveSelection(remembered.data?.ensembleId ?? null, false);
  }, [hasEndedFilter, remembered.data, saveSelection]);

  const choose = (ensembleId: string | null): void =>
    saveSelection(ensembleId ?? current?.id ?? null, ensembleId !== null);
  const setCurrent = (ensembleId: string): void => saveSelection(ensembleId, chosen !== null);

  return (
    <EnsembleChoiceContext value={{ ensembles, chosen, current, choose, setCurrent, query }}>
      {children}
    </EnsembleChoiceContext>
  );
}

export function useEnsembleChoice(): EnsembleChoice {
  return useRequiredContext(EnsembleChoiceContext, 'DataProviders');
}

/** The ensemble's name, or undefined for a user who has only one ensemble. */
export function useEnsembleLabel(ensembleId: string): string | undefined {
  const { ensembles } = useEnsembleChoice();
  return ensembles.length > 1 ? ensembles.find(({ id }) => id === ensembleId)?.name : undefined;
}

/** Falls back to the device's time zone while the ensemble is unknown. */
export function useEnsembleTimeZone(ensembleId: string | undefined): string {
  const device = useDevice();
  const ensemble = useEnsembleChoice().ensembles.find(({ id }) => id === ensembleId);
  return ensemble?.timeZone ?? device.timeZone();
}
