import {
  StackActions,
  useNavigation,
  usePreventRemoveContext,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, type GestureResponderEvent } from 'react-native';
import type { TouchableProps } from '../widgets/Touchable.tsx';
import { TABS } from './access.ts';
import { pathOf } from './links.ts';
import type { Place } from './places.ts';

interface PlaceLink {
  label: string;
  badge: number;
  link: TouchableProps & { 'aria-current'?: 'page' };
}

type Click = GestureResponderEvent & { ctrlKey?: boolean; metaKey?: boolean; shiftKey?: boolean };

const useNoBadge = (): number => 0;

/** What a tab and a sidebar entry have in common. */
export function usePlaceLink({ name, useBadge = useNoBadge }: Place, current: boolean): PlaceLink {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { preventedRoutes } = usePreventRemoveContext();
  const badge = useBadge();
  const label = t(`places.${name}`);
  const hasUnsavedEdits = Object.values(preventedRoutes).some(route => route.preventRemove);
  // Without `merge`, the tab's params are cleared, which can unmount the pane that holds the edits.
  const navigateOptions = { merge: hasUnsavedEdits };

  function openPlace(event?: Click): void {
    // With these keys, the browser opens the link in a new tab.
    if (event?.ctrlKey || event?.metaKey || event?.shiftKey) return;
    event?.preventDefault();
    const isAboveTabs = navigation.getState()?.routes.at(-1)?.name !== TABS;
    if (isAboveTabs) returnToTabs();
    else navigation.navigate(name, undefined, navigateOptions);
  }

  function returnToTabs(): void {
    // A pop rewinds the browser's history and a push extends it, but only a pop asks about edits.
    const shouldPush = Platform.OS === 'web' && !current && !hasUnsavedEdits;
    const createAction = shouldPush ? StackActions.push : StackActions.popTo;
    navigation.dispatch(createAction(TABS, { screen: name, ...navigateOptions }));
  }

  return {
    label,
    badge,
    link: {
      role: 'link',
      href: pathOf({ name }),
      'aria-label': badge > 0 ? t('places.withBadge', { place: label, count: badge }) : label,
      'aria-current': current ? 'page' : undefined,
      accessibilityState: { selected: current },
      onPress: openPlace,
    },
  };
}
