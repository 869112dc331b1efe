import { Children, isValidElement, type ReactNode } from 'react';
import { Body } from '../theme/primitives.ts';

/** Lets a widget take either plain words or elements as its children. */
export function Prose({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children).some(isValidElement) ? children : <Body>{children}</Body>;
}
