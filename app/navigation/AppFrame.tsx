import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../contexts/session.tsx';
import { RejectedAnswerBanner } from '../screens/events/answer/RejectedAnswerBanner.tsx';
import { Grow } from '../theme/primitives.ts';
import { useWide } from '../theme/use-wide.ts';
import { visitorOf } from './access.ts';
import { BrandPanel } from './BrandPanel.tsx';
import { focusedTarget, hasModalOnTop } from './links.ts';
import { usePlaces, type Place } from './places.ts';
import { Sidebar } from './Sidebar.tsx';
import { TabBar } from './TabBar.tsx';

/** The place that the user last passed on the way to the screen on top. */
function currentPlace(state: NavigationState, places: Place[]): Place | undefined {
  const routeNames = state.routes.map(route => getFocusedRouteNameFromRoute(route) ?? route.name);
  return routeNames.flatMap(name => places.filter(place => place.name === name)).pop() ?? places[0];
}

/** The sidebar or the tab bar, around whichever screen is open. */
export function AppFrame({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactNode {
  const wide = useWide();
  const { left, right } = useSafeAreaInsets();
  const signedIn = visitorOf(useSession().user) === 'signedIn';
  const places = usePlaces();
  const current = currentPlace(state, places);
  const isPublicPage = focusedTarget(state)?.name === 'PublicPage';

  return (
    <Grow
      style={{ flexDirection: wide ? 'row' : 'column', paddingLeft: left, paddingRight: right }}
    >
      {signedIn && wide && <Sidebar places={places} current={current} />}
      {!signedIn && wide && !isPublicPage && <BrandPanel />}
      <Grow role="main">
        {children}
        {signedIn && !hasModalOnTop(state) && <RejectedAnswerBanner />}
      </Grow>
      {signedIn && !wide && !hasModalOnTop(state) && <TabBar places={places} current={current} />}
    </Grow>
  );
}
