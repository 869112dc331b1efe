import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { NoEnsemble } from '../home/NoEnsemble.tsx';

interface CurrentEnsembleProps {
  title: string;
  children(ensemble: EnsembleSummary): ReactNode;
}

/** A screen about the chosen ensemble, or the way to get one. */
export function CurrentEnsemble({ title, children }: CurrentEnsembleProps): ReactNode {
  const { current, query } = useEnsembleChoice();
  if (current) return children(current);

  return (
    <Screen title={title}>
      <QueryView query={query}>{() => <NoEnsemble />}</QueryView>
    </Screen>
  );
}
