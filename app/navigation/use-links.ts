import {
  CommonActions,
  type LinkingOptions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import type { User } from '@ripieno/contract/accounts/schemas';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useDevice } from '../contexts/device.tsx';
import { mayOpen, visitorOf } from './access.ts';
import { focusedTarget, pathOf, stackFor, targetOf, type Target } from './links.ts';

/** Follows URLs and tapped notifications. One that needs a sign-in is kept until there is one. */
export function useLinks(
  navigation: NavigationContainerRef<ParamListBase>,
  ready: boolean,
  user: User | null,
): LinkingOptions<ParamListBase> {
  const { serverUrl, notifier } = useDevice();
  const kept = useRef<Target>(undefined);

  const admit = useCallback(
    (path: string): Target | undefined => {
      const target = targetOf(path);
      if (!target || mayOpen(visitorOf(user), target.name)) return target;
      if (mayOpen('signedIn', target.name)) kept.current = target;
      return undefined;
    },
    [user],
  );

  useEffect(() => {
    if (!ready || !kept.current || visitorOf(user) !== 'signedIn') return;
    navigation.resetRoot(stackFor(kept.current, user));
    kept.current = undefined;
  }, [navigation, ready, user]);

  useEffect(() => {
    if (!ready) return undefined;
    return notifier.onOpen(path => {
      const target = admit(path);
      if (target) navigation.dispatch(CommonActions.navigate(target.name, target.params));
    });
  }, [admit, navigation, notifier, ready]);

  return useMemo(
    () => ({
      prefixes: ['ripieno://', serverUrl],
      getStateFromPath: path => stackFor(admit(path), user),
      getPathFromState: state => pathOf(focusedTarget(state) ?? { name: 'Home' }),
      // A link that arrives while the app runs opens on top, so that nothing being edited is lost.
      getActionFromState(state) {
        const target = focusedTarget(state);
        return target && { type: 'NAVIGATE', payload: target };
      },
    }),
    [admit, serverUrl, user],
  );
}
