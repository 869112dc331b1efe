import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { useEnsembleChoice } from '../contexts/ensemble-choice.tsx';
import { joinFacts } from '../formatters/facts.ts';
import { TOUCH_TARGET } from '../theme/measures.ts';
import { LongTitle, Title } from '../theme/primitives.ts';
import { Icon } from './Icon.tsx';
import { Menu, type MenuItem } from './Menu.tsx';
import { SelectBox } from './SelectBox.tsx';
import { Touchable } from './Touchable.tsx';

interface EnsembleSwitcherProps {
  /** Offers "All ensembles" to someone who has several. */
  allowAll?: boolean;
  /** The sidebar's look, in place of a screen title's. */
  boxed?: boolean;
  /** Shown in place of the ensemble's name, on a screen that names it below. */
  title?: string;
}

/** The characters that fit beside two actions at 360 px. */
const MAX_SHORT_TITLE_LENGTH = 13;

// The negative margin keeps the header as high as with a plain title.
const TitleButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  max-width: 100%;
  min-height: ${TOUCH_TARGET}px;
  margin: -6px 0px;
`;

export const EnsembleSwitcher = memo(function EnsembleSwitcher({
  allowAll,
  boxed,
  title,
}: EnsembleSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ensembles, chosen, current, choose, setCurrent } = useEnsembleChoice();
  if (!current)
    return boxed ? null : (
      <Title role="heading" aria-level={1}>
        {t('appName')}
      </Title>
    );

  const offersAll = allowAll && ensembles.length > 1;
  const shown = offersAll ? chosen : current;
  const name = shown?.name ?? t('switcher.all');
  const spokenLabel = joinFacts(title, t('switcher.label', { name }));
  const items: MenuItem[] = [
    ...(offersAll
      ? [{ label: t('switcher.all'), chosen: !shown, onPress: () => choose(null) }]
      : []),
    ...ensembles.map(({ id, name: label }) => ({
      label,
      chosen: id === shown?.id,
      onPress: () => (offersAll ? choose(id) : setCurrent(id)),
    })),
    {
      label: t('switcher.create'),
      icon: 'plus',
      onPress: () => navigation.navigate('CreateEnsemble'),
    },
  ];

  const headingText = title ?? name;
  const Heading = headingText.length > MAX_SHORT_TITLE_LENGTH ? LongTitle : Title;
  const trigger = (open: () => void): ReactNode =>
    boxed ? (
      <SelectBox text={name} spokenLabel={spokenLabel} onPress={open} />
    ) : (
      <View role="heading" aria-level={1}>
        <TitleButton feedback="fade" aria-label={spokenLabel} aria-haspopup="menu" onPress={open}>
          <Heading numberOfLines={2}>{headingText}</Heading>
          <Icon name="menu-down" />
        </TitleButton>
      </View>
    );

  return <Menu label={t('switcher.title')} items={items} trigger={trigger} />;
});
