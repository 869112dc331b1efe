import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
} from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import type {
  RouteDefinition,
  StackNavigatorProps,
  TabNavigatorProps,
} from '../../app/services/navigators.ts';
import { useWasEverTrue } from '../../app/widgets/use-was-ever-true.ts';

// Custom navigators, because the libraries' web views are slow. native-stack gives covered routes
// `display: none`, under which a list renders all of its rows. bottom-tabs toggles `pointerEvents`,
// whose CSS rule makes the browser recalculate the style of every element in the tab.

const { Screen }: { Screen: ComponentType<RouteDefinition> } =
  createNavigatorFactory(StackNavigator)();

function declareScreens(routes: readonly RouteDefinition[]): ReactNode {
  return routes.map(({ name, component }) => (
    <Screen key={name} name={name} component={component} />
  ));
}

interface ScenesProps {
  state: NavigationState;
  descriptors: Record<string, { render(): ReactNode }>;
  /** Mounts a route only once it has had the focus. */
  isLazy: boolean;
}

interface SceneProps {
  isFocused: boolean;
  isLazy: boolean;
  children: ReactNode;
}

function Scene({ isFocused, isLazy, children }: SceneProps): ReactNode {
  const wasFocused = useWasEverTrue(isFocused);
  if (isLazy && !wasFocused) return null;
  return (
    <div className="scene" aria-hidden={!isFocused}>
      {children}
    </div>
  );
}

function Scenes({ state, descriptors, isLazy }: ScenesProps): ReactNode {
  return (
    <div className="scenes">
      {state.routes.map(({ key }, index) => (
        <Scene key={key} isFocused={index === state.index} isLazy={isLazy}>
          {descriptors[key]?.render()}
        </Scene>
      ))}
    </div>
  );
}

export function StackNavigator({ routes, ...layouts }: StackNavigatorProps): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, {
    ...layouts,
    children: declareScreens(routes),
  });
  return render(<Scenes state={state} descriptors={descriptors} isLazy={false} />);
}

export function TabNavigator({ routes }: TabNavigatorProps): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(TabRouter, {
    backBehavior: 'fullHistory',
    children: declareScreens(routes),
  });
  return render(<Scenes state={state} descriptors={descriptors} isLazy />);
}
