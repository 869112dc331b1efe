import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaces } from '../navigation/places.ts';
import { useWide } from '../theme/use-wide.ts';
import { Menu, type MenuItem } from './Menu.tsx';

/** A tab's own menu items and, where there is no sidebar, the places that have no tab. */
export function OverflowMenu({ items = [] }: { items?: readonly MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWide();
  const places = usePlaces()
    .filter(({ spot }) => !wide && spot !== 'tab')
    .map(({ name, icon }) => ({
      icon,
      label: t(`places.${name}`),
      onPress: () => navigation.dispatch(StackActions.push(name)),
    }));
  return <Menu label={t('more')} items={[...items, ...places]} />;
}
