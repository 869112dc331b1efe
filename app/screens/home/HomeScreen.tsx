import { useCallback, type ReactNode } from 'react';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { useHome } from '../../model/home.ts';
import { useNow } from '../../model/use-now.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { useWide } from '../../theme/use-wide.ts';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Split } from '../../widgets/Split.tsx';
import { EventPane } from '../events/EventPane.tsx';
import { useEventSelection } from '../events/use-event-selection.ts';
import { Agenda } from './Agenda.tsx';
import { HomeFrame } from './HomeFrame.tsx';

export default function HomeScreen({ route, navigation }: ScreenProps<'Home'>): ReactNode {
  const query = useHome();
  const now = useNow();
  const wide = useWide();
  const { chosen } = useEnsembleChoice();
  const isShown = (ensembleId: string): boolean => !chosen || chosen.id === ensembleId;
  const events =
    query.data?.events.filter(
      event => isShown(event.ensembleId) && Date.parse(event.endsAt) > now,
    ) ?? [];
  const { detailId, selectedId, open } = useEventSelection(events, route.params?.event, now);
  const showView = useCallback((view: string) => navigation.setParams({ view }), [navigation]);

  const list = (
    <HomeFrame>
      <QueryView query={query}>
        {home => (
          <Agenda
            home={home}
            ensembles={home.ensembles.filter(({ id }) => isShown(id))}
            events={events}
            now={now}
            selectedId={selectedId}
            onOpen={open}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </HomeFrame>
  );
  // With nothing to open beside it, the empty state takes the whole window.
  if (wide && query.data && events.length === 0) return list;

  return (
    <Split
      list={list}
      detail={
        detailId && <EventPane eventId={detailId} view={route.params?.view} onView={showView} />
      }
    />
  );
}
