import { useNavigationState } from '@react-navigation/native';
import { createContext, type ReactNode } from 'react';
import { TABS } from './access.ts';

/** True for a route that stays in the stack only for the browser's Back. It renders no screen. */
export const IsHistoryOnly = createContext(false);

interface HistoryEntryProps {
  routeKey: string;
  children: ReactNode;
}

/** Marks the routes below the topmost tabs route; `usePlaceLink` pushes further ones. */
export function HistoryEntry({ routeKey, children }: HistoryEntryProps): ReactNode {
  const isBelowTabs = useNavigationState(({ routes }) => {
    const index = routes.findIndex(({ key }) => key === routeKey);
    return index >= 0 && routes.slice(index + 1).some(({ name }) => name === TABS);
  });
  return <IsHistoryOnly value={isBelowTabs}>{children}</IsHistoryOnly>;
}
