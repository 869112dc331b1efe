import type { Message } from '@ripieno/contract/messages/messages';
import { leadingOptions, readDateOption, withOwnVote } from '@ripieno/contract/messages/poll-rules';
import type { Poll } from '@ripieno/contract/messages/polls';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useDevice } from '../../../contexts/device.tsx';
import { useEnsembleChoice } from '../../../contexts/ensemble-choice.tsx';
import { joinFacts } from '../../../formatters/facts.ts';
import { useDates } from '../../../formatters/use-dates.ts';
import { toInstant } from '../../../formatters/zones.ts';
import { useClosePoll, useVote } from '../../../model/polls.ts';
import { FORM_WIDTH } from '../../../theme/measures.ts';
import { Caption, Detail, Inline, Stack } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';
import { PlanEventButton } from './PlanEventButton.tsx';
import { PollOption } from './PollOption.tsx';

const Frame = styled(Stack)`
  max-width: ${FORM_WIDTH}px;
`;

export function PollView({ message, poll: saved }: { message: Message; poll: Poll }): ReactNode {
  const { ensembleId, organizes } = message;
  const { t } = useTranslation('messages');
  const device = useDevice();
  const dates = useDates();
  const zone =
    useEnsembleChoice().ensembles.find(({ id }) => id === ensembleId)?.timeZone ??
    device.timeZone();
  const vote = useVote(message.id, saved.id);
  const close = useClosePoll(message.id, saved.id);
  const [showsNames, setShowsNames] = useState(false);
  const { kind, options, totals, voters, ownVote, isClosed } = vote.isPending
    ? withOwnVote(saved, vote.variables)
    : saved;
  const allVotes = totals.reduce((sum, total) => sum + total, 0);
  const winners = isClosed ? leadingOptions(totals) : [];
  const winningDates = kind === 'date' ? winners.flatMap(index => readDateOption(options[index] ?? '') ?? []) : [];
  const openHint = ownVote === null ? t('poll.choose') : t('poll.changeable');

  function choose(index: number): void {
    device.haptic('selection');
    vote.mutate(index);
  }

  function drawOption(option: string, index: number): ReactNode {
    const when = kind === 'date' ? readDateOption(option) : null;
    const label = when
      ? joinFacts(dates.longDay(when.date), when.time && dates.time(toInstant(when, zone), zone))
      : option;
    const hasWon = winners.includes(index);
    const names = showsNames && voters?.[index]?.join(', ');
    return (
      <Stack key={option}>
        <PollOption
          label={label}
          votes={totals[index] ?? 0}
          allVotes={allVotes}
          chosen={index === ownVote}
          isClosed={isClosed}
          hasWon={hasWon}
          onPress={() => choose(index)}
        />
        {!!names && <Detail>{names}</Detail>}
      </Stack>
    );
  }

  return (
    <Frame>
      <Caption>{t(`poll.title.${kind}`)}</Caption>
      <Stack role="radiogroup" aria-label={t(`poll.title.${kind}`)}>
        {options.map(drawOption)}
      </Stack>
      <Detail>
        {joinFacts(
          t('poll.votes', { count: allVotes }),
          isClosed ? t('poll.state.closed') : openHint,
        )}
      </Detail>
{organizes && winningDates.map(when => <PlanEventButton key={when.date + when.time} ensembleId={ensembleId} {...when} />)}
      <Inline $wrap>
        {!isClosed && ownVote !== null && (
          <Button quiet label={t('poll.withdraw')} onPress={() => vote.mutate(null)} />
        )}
        {organizes && allVotes > 0 && (
          <Button
            quiet
            label={t(showsNames ? 'poll.hideNames' : 'poll.showNames')}
            onPress={() => setShowsNames(!showsNames)}
          />
        )}
        {organizes && (
          <Button
            quiet
            label={t(isClosed ? 'poll.reopen' : 'poll.close')}
            busy={close.isPending}
            onPress={() => close.mutate(!isClosed)}
          />
        )}
      </Inline>
    </Frame>
  );
}
