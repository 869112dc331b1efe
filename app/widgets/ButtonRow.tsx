import { createContext, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Inline } from '../theme/primitives.ts';
import { useWide } from '../theme/use-wide.ts';

/** True within a `ButtonRow` whose labelled buttons grow to fill their line. */
export const IsInJustifiedRow = createContext(false);

interface ButtonRowProps extends ViewProps {
  /** Justifies the buttons in a wide window too. */
  alwaysJustify?: boolean;
}

/** Buttons that wrap. In a narrow window, each line of them spans the full width. */
export function ButtonRow({ alwaysJustify, ...view }: ButtonRowProps): ReactNode {
  const isWide = useWide();
  return (
    <IsInJustifiedRow value={alwaysJustify || !isWide}>
      <Inline $wrap $top {...view} />
    </IsInJustifiedRow>
  );
}
