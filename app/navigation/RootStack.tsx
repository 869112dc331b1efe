import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSession } from '../contexts/session.tsx';
import { FIRST_SCREEN, isTab, mayOpen, SCREEN_NAMES, TABS, visitorOf } from './access.ts';
import { AppFrame } from './AppFrame.tsx';
import { HistoryEntry } from './HistoryEntry.tsx';
import { usePlaces } from './places.ts';
import type { ScreenName } from './route-table.ts';
import { ROUTES } from './routes.ts';
import { ScreenHost } from './ScreenHost.tsx';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// In a browser any other presentation takes covered screens out of the layout, where a list finds
// that its rows have no height and draws them all. ScreenHost hides those screens instead.
const KEEP_COVERED_LAYOUT = Platform.select({ web: { presentation: 'transparentModal' } as const });

// Not a native modal presentation: on iOS that covers the toasts, turns each screen pushed after it
// into a sheet, and fails while a dialog is being dismissed.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

/** The sidebar's own places are here too; without a sidebar, they open on the stack. */
function TabScreens(): ReactNode {
  const places = usePlaces();
  return (
    // AppFrame draws the bar, so that it stays below the screens that open above a tab.
    <Tab.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
    >
      {places.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={ScreenHost} />
      ))}
    </Tab.Navigator>
  );
}

/** Holds only the screens that the visitor may open, so signing in or out changes the screen. */
export function RootStack(): ReactNode {
  const { user } = useSession();
  const visitor = visitorOf(user);
  const first = FIRST_SCREEN[visitor];
  const others = SCREEN_NAMES.filter(
    name => name !== first && mayOpen(visitor, name) && !isTab(user, name),
  );

  const declare = (name: ScreenName): ReactNode => (
    <Stack.Screen key={name} name={name} component={ScreenHost} />
  );

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, ...KEEP_COVERED_LAYOUT }}
      screenLayout={({ route, children }) => (
        <HistoryEntry routeKey={route.key}>{children}</HistoryEntry>
      )}
      layout={({ state, children }) => <AppFrame state={state}>{children}</AppFrame>}
    >
      {first === TABS ? <Stack.Screen name={TABS} component={TabScreens} /> : declare(first)}
      {others.filter(name => !ROUTES[name].modal).map(declare)}
      <Stack.Group screenOptions={{ ...MODAL_OPTIONS, ...KEEP_COVERED_LAYOUT }}>
        {others.filter(name => ROUTES[name].modal).map(declare)}
      </Stack.Group>
    </Stack.Navigator>
  );
}
