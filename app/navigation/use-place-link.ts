import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import type { TouchableProps } from '../widgets/Touchable.tsx';
import { TABS } from './access.ts';
import { hasModalOnTop, pathOf } from './links.ts';
import type { Place } from './places.ts';

interface PlaceLink {
  label: string;
  badge: number;
  link: TouchableProps & { 'aria-current'?: 'page' };
}

type Click = GestureResponderEvent & { ctrlKey?: boolean; metaKey?: boolean; shiftKey?: boolean };

const useNoBadge = (): number => 0;

/** What a tab and a sidebar entry have in common. */
export function usePlaceLink(
  { name, spot, useBadge = useNoBadge }: Place,
  current: boolean,
): PlaceLink {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badge = useBadge();
  const label = t(`places.${name}`);

  function open(event?: Click): void {
    // With these keys, the browser opens the link in a new tab.
    if (event?.ctrlKey || event?.metaKey || event?.shiftKey) return;
    event?.preventDefault();
    if (spot === 'tab') return navigation.dispatch(StackActions.popTo(TABS, { screen: name }));
    // An editor is closed, not covered, so that it asks about unsaved edits now.
    navigation.dispatch(state =>
      hasModalOnTop(state) && !state.routes.some(route => route.name === name)
        ? StackActions.replace(name)
        : CommonActions.navigate(name, undefined, { pop: true }),
    );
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
      onPress: open,
    },
  };
}
