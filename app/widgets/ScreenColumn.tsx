import { createContext, useContext, type ReactNode } from 'react';
import { ContentColumn } from './columns.ts';

/** The `centered` prop of the surrounding `Screen`. */
export const IsScreenCentered = createContext(false);

/** A `ContentColumn` on a centered screen. Panels and scroll views keep their full width around it. */
export function ScreenColumn({ children }: { children: ReactNode }): ReactNode {
  return useContext(IsScreenCentered) ? <ContentColumn>{children}</ContentColumn> : children;
}
