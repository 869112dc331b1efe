import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { StackNavigatorProps, TabNavigatorProps } from '../../app/services/navigators.ts';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// Not a native modal presentation: on iOS that covers the toasts, turns each screen pushed after it
// into a sheet, and fails while a dialog is being dismissed.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function StackNavigator({ routes, ...layouts }: StackNavigatorProps): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} {...layouts}>
      {routes.map(({ name, component, isModal }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={isModal ? MODAL_OPTIONS : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}

export function TabNavigator({ routes }: TabNavigatorProps): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
    >
      {routes.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
