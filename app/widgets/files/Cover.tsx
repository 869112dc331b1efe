import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Ground } from '../../theme/primitives.ts';
import { Overlay } from '../Overlay.tsx';
import { ToastsOnTop } from '../Toasts.tsx';

interface CoverProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Covers the whole app, its sidebar and tabs included. */
export function Cover({ label, onClose, children }: CoverProps): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <Overlay open clear label={label} onClose={onClose}>
      <Ground
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        {children}
      </Ground>
      <ToastsOnTop />
    </Overlay>
  );
}
