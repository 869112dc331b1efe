import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { useDates } from '../../formatters/use-dates.ts';
import { TOUCH_TARGET } from '../../theme/measures.ts';
import { Caption, Stack, Title } from '../../theme/primitives.ts';

interface DayMarkProps {
  date: string;
  /** The weekday or the month, above the day's number. */
  caption: string;
  isCancelled: boolean;
}

const Frame = styled(Stack)`
  min-width: ${TOUCH_TARGET}px;
  padding-top: 4px;
`;

/** The date that leads an event's row. */
export function DayMark({ date, caption, isCancelled }: DayMarkProps): ReactNode {
  const dates = useDates();
  return (
    <Frame accessible role="img" aria-label={dates.longDay(date)} $center $gap={0}>
      <Caption $tone={isCancelled ? 'muted' : 'accent'}>{caption}</Caption>
      <Title $tone={isCancelled ? 'muted' : 'ink'}>{Number(date.slice(8))}</Title>
    </Frame>
  );
}
