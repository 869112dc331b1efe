import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { RADIUS, TOUCH_TARGET } from '../../../theme/measures.ts';
import { Body, Grow, Inline, Strong } from '../../../theme/primitives.ts';
import { Icon } from '../../../widgets/Icon.tsx';
import { Touchable } from '../../../widgets/Touchable.tsx';

interface PollOptionProps {
  label: string;
  votes: number;
  allVotes: number;
  chosen: boolean;
  isClosed: boolean;
  hasWon: boolean;
  onPress(): void;
}

const Frame = styled(Touchable)<{ $marked: boolean }>`
  gap: 8px;
  min-height: ${TOUCH_TARGET}px;
  padding: 10px;
  border-width: 2px;
  border-radius: ${RADIUS}px;
  border-color: ${({ theme, $marked }) => ($marked ? theme.accent : theme.line)};
`;

const Track = styled.View`
  height: 6px;
  background-color: ${({ theme }) => theme.line};
`;

const Share = styled(Track)<{ $percent: number; $won: boolean }>`
  width: ${({ $percent }) => $percent}%;
  background-color: ${({ theme, $won }) => ($won ? theme.yes : theme.accent)};
`;

export function PollOption({
  label,
  votes,
  allVotes,
  chosen,
  isClosed,
  hasWon,
  onPress,
}: PollOptionProps): ReactNode {
  const { t } = useTranslation('messages');
  return (
    <Frame
      role="radio"
      aria-checked={chosen}
      aria-label={t(hasWon ? 'poll.winningOption' : 'poll.option', { label, count: votes })}
      disabled={isClosed}
      $marked={chosen}
      onPress={onPress}
    >
      <Inline $top>
        {(!isClosed || chosen) && (
          <Icon name={chosen ? 'check-circle' : 'circle-outline'} tone="accent" />
        )}
        <Grow>
          <Body $strong={chosen || hasWon}>{label}</Body>
        </Grow>
        {hasWon && <Icon name="trophy-outline" tone="yes" />}
        <Strong>{votes}</Strong>
      </Inline>
      <Track>
        <Share $percent={Math.round((100 * votes) / Math.max(1, allVotes))} $won={hasWon} />
      </Track>
    </Frame>
  );
}
