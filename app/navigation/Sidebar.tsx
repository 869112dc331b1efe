import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { useEnsembleChoice } from '../contexts/ensemble-choice.tsx';
import { GUTTER, toFontLength, TOUCH_TARGET } from '../theme/measures.ts';
import { Body, Grow, Stack, Title } from '../theme/primitives.ts';
import { Badge } from '../widgets/Badge.tsx';
import { EnsembleSwitcher } from '../widgets/EnsembleSwitcher.tsx';
import { Icon } from '../widgets/Icon.tsx';
import { Touchable } from '../widgets/Touchable.tsx';
import type { Place } from './places.ts';
import { usePlaceLink } from './use-place-link.ts';

const Column = styled.View`
  width: ${toFontLength(212)};
  border-right-width: 1px;
  border-color: ${({ theme }) => theme.line};
  background-color: ${({ theme }) => theme.panel};
`;

/** Has room for a two-line ensemble name, so that the entries do not move when it changes. */
const Head = styled(Stack)<{ $hasSwitcher: boolean }>`
  min-height: ${({ $hasSwitcher }) => ($hasSwitcher ? 132 : 72)}px;
  padding: 18px 12px 8px;
`;

const Name = styled(Title)`
  padding-left: 4px;
`;

const Line = styled(Touchable)<{ $current: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${TOUCH_TARGET}px;
  padding: 0px ${GUTTER}px;
  border-left-width: 3px;
  border-color: ${({ theme, $current }) => ($current ? theme.accent : 'transparent')};
`;

function Entry({ place, current }: { place: Place; current: boolean }): ReactNode {
  const { label, badge, link } = usePlaceLink(place, current);
  const tone = current ? 'ink' : 'muted';
  return (
    <Line {...link} $current={current}>
      <Icon name={place.icon} tone={tone} />
      <Grow>
        <Body $tone={tone} $strong={current}>
          {label}
        </Body>
      </Grow>
      <Badge count={badge} />
    </Line>
  );
}

export function Sidebar({ places, current }: { places: Place[]; current?: Place }): ReactNode {
  const { t } = useTranslation();
  const { ensembles } = useEnsembleChoice();
  const insets = useSafeAreaInsets();
  const entriesAt = (...spots: Place['spot'][]): ReactNode =>
    places
      .filter(({ spot }) => spots.includes(spot))
      .map(place => <Entry key={place.name} place={place} current={place === current} />);

  return (
    <Column
      role="navigation"
      aria-label={t('places.label')}
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <Head $gap={12} $hasSwitcher={ensembles.length > 0}>
        <Name $tone="accent">{t('appName')}</Name>
        <EnsembleSwitcher boxed allowAll={current?.spansEnsembles} />
      </Head>
      <ScrollView>{entriesAt('tab', 'side')}</ScrollView>
      {entriesAt('foot')}
    </Column>
  );
}
