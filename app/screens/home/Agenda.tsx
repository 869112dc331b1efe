import { useNavigation } from '@react-navigation/native';
import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { Home, HomeEnsemble } from '@ripieno/contract/schedule/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeriodHeading } from '../../formatters/use-period-heading.ts';
import { takesAnswers } from '../../model/answers.ts';
import { useOwnSubstitutions } from '../../model/substitutions.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { List } from '../../widgets/List.tsx';
import { useOverlapWarnings } from '../events/use-overlap-warnings.ts';
import { EventCard } from './EventCard.tsx';
import { HomeNotices } from './HomeNotices.tsx';
import { NextStep } from './NextStep.tsx';
import { NoEnsemble } from './NoEnsemble.tsx';

interface AgendaProps {
  home: Home;
  /** Those of `home` that the switcher lets through. */
  ensembles: HomeEnsemble[];
  events: EventSummary[];
  now: number;
  selectedId: string | undefined;
  onOpen(eventId: string): void;
  onRefresh(): Promise<unknown>;
}

export function Agenda({
  home,
  ensembles,
  events,
  now,
  selectedId,
  onOpen,
  onRefresh,
}: AgendaProps): ReactNode {
  const periodHeading = usePeriodHeading(now);
  const substitutions = useOwnSubstitutions();
  const offerCount = substitutions.data?.offers.length ?? 0;
  const ensembleById = new Map(home.ensembles.map(ensemble => [ensemble.id, ensemble]));
  const zoneOf = (event: EventSummary): string =>
    ensembleById.get(event.ensembleId)?.timeZone ?? 'UTC';
  const ensembleNameOf = (event: EventSummary): string =>
    ensembleById.get(event.ensembleId)?.name ?? '';
  // A clash matters even when the switcher hides the other ensemble.
  const getOverlapWarning = useOverlapWarnings(home);

  const unfinished = ensembles.filter(ensemble => ensemble.nextSteps.length > 0);
  const isBlank =
    unfinished.length === 0 && home.invitations.length + home.ownRequests.length + offerCount === 0;
  return (
    <List
      items={events}
      keyOf={event => event.id}
      groupOf={event => periodHeading(event.startsAt, zoneOf(event))}
      renderItem={event => (
        <EventCard
          event={event}
          zone={zoneOf(event)}
          ensembleName={ensembles.length > 1 ? ensembleNameOf(event) : undefined}
          overlapWarning={getOverlapWarning(event)}
          takesAnswers={takesAnswers(event, now)}
          selected={event.id === selectedId}
          onOpen={onOpen}
        />
      )}
      header={
        <>
          <HomeNotices invitations={home.invitations} ownRequests={home.ownRequests} />
          {unfinished.map(ensemble => (
            <NextStep
              key={ensemble.id}
              ensemble={ensemble}
              alone={events.length === 0 && unfinished.length === 1}
            />
          ))}
        </>
      }
      empty={isBlank && (ensembles.length === 0 ? <NoEnsemble /> : <NothingComing />)}
      onRefresh={() =>
        Promise.all([onRefresh(), substitutions.isEnabled && substitutions.refetch()])
      }
    />
  );
}

function NothingComing(): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('home.empty.title')}
      text={t('home.empty.text')}
      action={{ label: t('home.empty.action'), onPress: () => navigation.navigate('Projects') }}
    />
  );
}
