import type { NavigationState } from '@react-navigation/native';
import type { ComponentType, FunctionComponent, ReactElement, ReactNode } from 'react';

export interface RouteDefinition {
  name: string;
  component: FunctionComponent<{ route: { name: string } }>;
  isModal?: boolean;
}

export interface TabNavigatorProps {
  /** The first is the initial route. */
  routes: readonly RouteDefinition[];
}

export interface StackNavigatorProps extends TabNavigatorProps {
  /** Wraps the whole navigator. */
  layout(props: { state: NavigationState; children: ReactNode }): ReactElement;
  /** Wraps each route. */
  screenLayout(props: { route: { key: string }; children: ReactNode }): ReactElement;
}

export interface Navigators {
  /** Keeps covered routes mounted. It renders no header. */
  StackNavigator: ComponentType<StackNavigatorProps>;
  /** Mounts a route on its first visit and keeps it mounted. It renders no header or tab bar. */
  TabNavigator: ComponentType<TabNavigatorProps>;
}
