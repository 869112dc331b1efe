import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useDevice } from '../contexts/device.tsx';
import { useSession } from '../contexts/session.tsx';
import { Ground } from '../theme/primitives.ts';
import { Toasts } from '../widgets/Toasts.tsx';
import { isTab, TABS } from './access.ts';
import { RootStack } from './RootStack.tsx';
import { useLinks } from './use-links.ts';
import { useReadOnVisit } from './use-read-on-visit.ts';

export function Navigation(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const palette = useTheme();
  const { state, user } = useSession();
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [ready, setReady] = useState(false);
  const linking = useLinks(navigation, ready, user);
  const readOnVisit = useReadOnVisit();

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: { ...DefaultTheme.colors, background: palette.ground },
    }),
    [palette],
  );
  useEffect(() => device.matchPalette?.(palette), [device, palette]);

  /** The stack does not know the tabs inside it; this lets any screen go to one by its name. */
  function openTab(action: NavigationAction): void {
    const { name = '', params } = (action.payload ?? {}) as { name?: string; params?: object };
    if (isTab(user, name)) navigation.dispatch(StackActions.popTo(TABS, { screen: name, params }));
  }

  return (
    <Ground>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <Toasts>
        {state !== 'loading' && (
          <NavigationContainer
            ref={navigation}
            theme={theme}
            linking={linking}
            documentTitle={{
              formatter: options =>
                [...new Set([options?.title, t('appName')])].filter(Boolean).join(' · '),
            }}
            onStateChange={readOnVisit}
            onUnhandledAction={openTab}
            onReady={() => {
              setReady(true);
              device.hideSplash();
            }}
          >
            <RootStack />
          </NavigationContainer>
        )}
      </Toasts>
    </Ground>
  );
}
