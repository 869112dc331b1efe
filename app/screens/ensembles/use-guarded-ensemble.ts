import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { useConfirmDiscard, useHasUnsavedEdits } from '../../widgets/fields/use-unsaved-guard.ts';

/** Follows `current`, but asks first if the screen has unsaved edits. Keeping them undoes the switch. */
export function useGuardedEnsemble(current: EnsembleSummary): EnsembleSummary {
  const { setCurrent } = useEnsembleChoice();
  const hasUnsavedEdits = useHasUnsavedEdits();
  const confirmDiscard = useConfirmDiscard();
  const [displayed, setDisplayed] = useState(current);
  const isSwitchBlocked = hasUnsavedEdits && current.id !== displayed.id;
  if (!isSwitchBlocked && current !== displayed) setDisplayed(current);

  const confirmSwitch = useLatestCallback(() =>
    confirmDiscard(
      () => setDisplayed(current),
      () => setCurrent(displayed.id),
    ),
  );
  useEffect(() => {
    if (isSwitchBlocked) confirmSwitch();
  }, [isSwitchBlocked, confirmSwitch]);

  return displayed;
}
