import { StackActions, useNavigation } from '@react-navigation/native';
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
export function usePlaceLink({ name, useBadge = useNoBadge }: Place, current: boolean): PlaceLink {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badge = useBadge();
  const label = t(`places.${name}`);

  function open(event?: Click): void {
    // With these keys, the browser opens the link in a new tab.
    if (event?.ctrlKey || event?.metaKey || event?.shiftKey) return;
    event?.preventDefault();
    const show = (): void => navigation.dispatch(StackActions.popTo(TABS, { screen: name }));
    const state = navigation.getState();
    // An editor may hold the move back to ask about unsaved edits, so it gets it in one piece.
    if (!state?.index || hasModalOnTop(state)) return show();
    // Done in one step, this would rewind a browser's history to the place's last visit.
    navigation.dispatch(StackActions.popToTop());
    setTimeout(show);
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
