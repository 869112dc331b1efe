import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { MARKER_SIZE } from '../../services/map-view.ts';
import { RADIUS } from '../../theme/measures.ts';
import type { Tone } from '../../theme/palettes.ts';
import { Detail } from '../../theme/primitives.ts';
import { Icon, type IconName } from '../Icon.tsx';

export interface PinLook {
  tone: Tone;
  icon?: IconName;
  count?: number;
  round?: boolean;
  /** A small sign in the corner. */
  mark?: IconName;
  selected?: boolean;
}

const SIDE = 36;

const Square = styled.View`
  align-items: center;
  justify-content: center;
  width: ${MARKER_SIZE}px;
  height: ${MARKER_SIZE}px;
`;

const Face = styled.View<{ $tone: Tone; $round?: boolean }>`
  align-items: center;
  justify-content: center;
  min-width: ${SIDE}px;
  height: ${SIDE}px;
  padding: 0px 3px;
  border-width: 2px;
  border-radius: ${({ $round }) => ($round ? SIDE / 2 : 2 * RADIUS)}px;
  border-color: ${({ theme }) => theme.ground};
  background-color: ${({ theme, $tone }) => theme[$tone]};
`;

// In px, since a marker has a fixed size.
const Count = styled(Detail)`
  font-size: 15px;
  line-height: 20px;
  color: ${({ theme }) => theme.ground};
`;

const Mark = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  padding: 2px;
  border-radius: 9px;
  background-color: ${({ theme }) => theme.ink};
`;

export function PinFace({ tone, icon, count, round, mark, selected }: PinLook): ReactNode {
  return (
    <Square collapsable={false}>
      <Face $tone={selected ? 'ink' : tone} $round={round}>
        {icon ? (
          <Icon name={icon} tone="ground" size={22} />
        ) : (
          <Count $strong allowFontScaling={false} numberOfLines={1}>
            {count}
          </Count>
        )}
      </Face>
      {mark && (
        <Mark>
          <Icon name={mark} tone="ground" size={14} />
        </Mark>
      )}
    </Square>
  );
}
