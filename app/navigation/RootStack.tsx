import type { ReactNode } from 'react';
import { useDevice } from '../contexts/device.tsx';
import { useSession } from '../contexts/session.tsx';
import type { RouteDefinition } from '../services/navigators.ts';
import { FIRST_SCREEN, isTab, mayOpen, SCREEN_NAMES, TABS, visitorOf } from './access.ts';
import { AppFrame } from './AppFrame.tsx';
import { HistoryEntry } from './HistoryEntry.tsx';
import { usePlaces } from './places.ts';
import type { ScreenName } from './route-table.ts';
import { ROUTES } from './routes.ts';
import { ScreenHost } from './ScreenHost.tsx';

/** The sidebar's own places are here too; without a sidebar, they open on the stack. */
function TabScreens(): ReactNode {
  const { TabNavigator } = useDevice().views;
  const routes = usePlaces().map(({ name }) => defineRoute(name));
  // AppFrame draws the bar, so that it stays below the screens that open above a tab.
  return <TabNavigator routes={routes} />;
}

function defineRoute(name: ScreenName | typeof TABS): RouteDefinition {
  if (name === TABS) return { name, component: TabScreens };
  return { name, component: ScreenHost, isModal: ROUTES[name].modal };
}

/** Holds only the screens that the visitor may open, so signing in or out changes the screen. */
export function RootStack(): ReactNode {
  const { StackNavigator } = useDevice().views;
  const { user } = useSession();
  const visitor = visitorOf(user);
  const first = FIRST_SCREEN[visitor];
  const others = SCREEN_NAMES.filter(
    name => name !== first && mayOpen(visitor, name) && !isTab(user, name),
  );

  return (
    <StackNavigator
      routes={[first, ...others].map(defineRoute)}
      screenLayout={({ route, children }) => (
        <HistoryEntry routeKey={route.key}>{children}</HistoryEntry>
      )}
      layout={({ state, children }) => <AppFrame state={state}>{children}</AppFrame>}
    />
  );
}
