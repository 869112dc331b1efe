import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';

/** What the device stores of the ensemble switcher. */
export interface EnsembleSelection {
  ensembleId: string | null;
  /** Set while the tabs are filtered to `ensembleId`: the user's ensembles when the filter was set. */
  filteredAmongIds?: string[];
}

export interface ResolvedSelection {
  /** The filter of Home, Projects and Parts. `null` stands for all ensembles. */
  chosen: EnsembleSummary | null;
  /** For screens that show one ensemble: the last selected one, or else the first. */
  current: EnsembleSummary | null;
}

/** Joining another ensemble ends the filter, which would otherwise hide all of its events. */
export function resolveSelection(
  { ensembleId, filteredAmongIds = [] }: EnsembleSelection,
  ensembles: readonly EnsembleSummary[],
): ResolvedSelection {
  const selected = ensembles.find(({ id }) => id === ensembleId) ?? null;
  const isFiltered = ensembles.every(({ id }) => filteredAmongIds.includes(id));
  return { chosen: isFiltered ? selected : null, current: selected ?? ensembles[0] ?? null };
}
