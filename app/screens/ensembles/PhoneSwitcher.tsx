import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { Padded } from '../../theme/primitives.ts';
import { useWide } from '../../theme/use-wide.ts';
import { EnsembleSwitcher } from '../../widgets/EnsembleSwitcher.tsx';

const SwitcherRow = styled(Padded)`
  padding-top: 0px;
  padding-bottom: 6px;
`;

/** For a screen's header, where no sidebar offers the choice. */
export function PhoneSwitcher(): ReactNode {
  const wide = useWide();
  const { ensembles } = useEnsembleChoice();
  if (wide || ensembles.length < 2) return null;
  return (
    <SwitcherRow>
      <EnsembleSwitcher boxed />
    </SwitcherRow>
  );
}
