import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { BarLabel } from '../theme/primitives.ts';
import { Badge } from '../widgets/Badge.tsx';
import { Icon } from '../widgets/Icon.tsx';
import { Touchable } from '../widgets/Touchable.tsx';
import type { Place } from './places.ts';
import { usePlaceLink } from './use-place-link.ts';

const Bar = styled.View`
  flex-direction: row;
  background-color: ${({ theme }) => theme.panel};
`;

const Slot = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: 60px;
`;

const OnIcon = styled.View`
  position: absolute;
  top: 4px;
  left: 50%;
  margin-left: 6px;
`;

const Tab = memo(function Tab({ place, current }: { place: Place; current: boolean }): ReactNode {
  const { label, badge, link } = usePlaceLink(place, current);
  const tone = current ? 'accent' : 'muted';
  return (
    <Slot {...link}>
      <Icon name={place.icon} tone={tone} />
      <BarLabel $tone={tone} $strong={current} numberOfLines={1}>
        {label}
      </BarLabel>
      <OnIcon>
        <Badge count={badge} />
      </OnIcon>
    </Slot>
  );
});

export function TabBar({ places, current }: { places: Place[]; current?: Place }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Bar role="navigation" aria-label={t('places.label')} style={{ paddingBottom: insets.bottom }}>
      {places
        .filter(({ spot }) => spot === 'tab')
        .map(place => (
          <Tab key={place.name} place={place} current={place === current} />
        ))}
    </Bar>
  );
}
