import type { EnsembleType } from '@ripieno/contract/ensembles/terms';

/** The i18next context that selects a text's `_choir` variant. */
export function getTextContext(type: EnsembleType): 'choir' | undefined {
  return type === 'choir' ? type : undefined;
}
