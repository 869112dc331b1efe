import type { Message } from '@ripieno/contract/messages/messages';
import { leadingOptions, readDateOption, withOwnVote } from '@ripieno/contract/messages/poll-rules';
import type { Poll } from '@ripieno/contract/messages/polls';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../contexts/device.tsx';
import { useEnsembleTimeZone } from '../../../contexts/ensemble-choice.tsx';
import { joinFacts } from '../../../formatters/facts.ts';
import { useDates } from '../../../formatters/use-dates.ts';
import { toInstant } from '../../../formatters/zones.ts';
import { useClosePoll, useVote } from '../../../model/polls.ts';
import { Caption, Detail, Stack } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';
import { ButtonRow } from '../../../widgets/ButtonRow.tsx';
import { NarrowStack } from '../../../widgets/columns.ts';
import { PlanEventButton } from './PlanEventButton.tsx';
import { PollOption } from './PollOption.tsx';

export function PollView({ message, poll: saved }: { message: Message; poll: Poll }): ReactNode {
  const { ensembleId, organizes } = message;
  const { t } = useTranslation('messages');
  const device = useDevice();
  const dates = useDates();
  const zone = useEnsembleTimeZone(ensembleId);
  const vote = useVote(message.id, saved.id);
  const close = useClosePoll(message.id, saved.id);
  const [showsNames, setShowsNames] = useState(false);
  const { kind, options, totals, voters, ownVote, isClosed } = vote.isPending
    ? withOwnVote(saved, vote.variables)
    : saved;
  const allVotes = totals.reduce((sum, total) => sum + total, 0);
  const winners = isClosed ? leadingOptions(totals) : [];
  const winningDates =
    kind === 'date' ? winners.flatMap(index => readDateOption(options[index] ?? '') ?? []) : [];
  const openHint = ownVote === null ? t('poll.choose') : t('poll.changeable');

  function choose(index: number): void {
    device.haptic('selection');
    vote.mutate(index);
  }

  function renderOption(option: string, index: number): ReactNode {
    const dateTime = kind === 'date' ? readDateOption(option) : null;
    const label = dateTime
      ? joinFacts(
          dates.longDay(dateTime.date),
          dateTime.time && dates.time(toInstant(dateTime, zone), zone),
        )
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
    <NarrowStack>
      <Caption>{t(`poll.title.${kind}`)}</Caption>
      <Stack role="radiogroup" aria-label={t(`poll.title.${kind}`)}>
        {options.map(renderOption)}
      </Stack>
      <Detail>
        {joinFacts(
          t('poll.votes', { count: allVotes }),
          isClosed ? t('poll.state.closed') : openHint,
        )}
      </Detail>
      {organizes &&
        winningDates.map(dateTime => (
          <PlanEventButton
            key={dateTime.date + dateTime.time}
            ensembleId={ensembleId}
            {...dateTime}
          />
        ))}
      <ButtonRow>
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
      </ButtonRow>
    </NarrowStack>
  );
}
