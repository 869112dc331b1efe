import type { ReactNode } from 'react';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { useWide } from '../../theme/use-wide.ts';
import { EnsembleSwitcher } from '../../widgets/EnsembleSwitcher.tsx';

/** A screen's `heading` that switches ensembles, where there are several and no sidebar. */
export function useSwitcherHeading(props: { title: string; allowAll?: boolean }): ReactNode {
  const isWide = useWide();
  const { ensembles } = useEnsembleChoice();
  return isWide || ensembles.length < 2 ? undefined : <EnsembleSwitcher {...props} />;
}
