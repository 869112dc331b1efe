import { useNavigation } from '@react-navigation/native';
import { permits } from '@ripieno/contract/ensembles/terms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { useProjectEvents } from '../../model/events.ts';
import { useHome } from '../../model/home.ts';
import { useNow } from '../../model/use-now.ts';
import { GUTTER } from '../../theme/measures.ts';
import { Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { useEventSelection } from '../events/use-event-selection.ts';
import { NextStep } from '../home/NextStep.tsx';
import type { ProjectSubject } from './project-subject.ts';
import { ProjectEventRow } from './ProjectEventRow.tsx';

const ActionBar = styled(Inline)`
  padding: 12px ${GUTTER}px 4px;
`;

export function ProjectEvents({ project, ensemble, params }: ProjectSubject): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const dates = useDates();
  const now = useNow();
  const query = useProjectEvents(project.id);
  const events = query.data?.events ?? [];
  const { selectedId, open } = useEventSelection(events, params.event, now);
  const [wantsEarlier, setWantsEarlier] = useState(false);

  const zone = ensemble.timeZone;
  const organizes = permits(ensemble.permission, 'organizer');
  const coming = events.filter(event => Date.parse(event.endsAt) > now);
  const selectsEarlier = selectedId !== undefined && !coming.some(({ id }) => id === selectedId);
  const shown = wantsEarlier || selectsEarlier || coming.length === 0 ? events : coming;
  const earlierCount = events.length - shown.length;

  return (
    <QueryView query={query}>
      {() => (
        <List
          items={shown}
          keyOf={event => event.id}
          groupOf={event => dates.month(toWallClock(event.startsAt, zone).date)}
          renderItem={event => (
            <ProjectEventRow
              event={event}
              zone={zone}
              sections={ensemble.sections}
              selected={event.id === selectedId}
              onOpen={open}
            />
          )}
          header={
            <>
              {organizes && events.length > 0 && <OrganizerActions projectId={project.id} />}
              {events.length > 0 && <InviteStep ensembleId={ensemble.id} />}
              {earlierCount > 0 && (
                <Button
                  bare
                  icon="history"
                  label={t('project.earlier', { count: earlierCount })}
                  onPress={() => setWantsEarlier(true)}
                />
              )}
            </>
          }
          empty={
            organizes ? (
              <EmptyState
                icon="calendar-plus"
                title={t('steps.events.title')}
                text={t('steps.events.text', { ensemble: ensemble.name })}
                action={{
                  label: t('steps.events.action'),
                  icon: 'plus',
                  onPress: () => navigation.navigate('NewEvent', { projectId: project.id }),
                }}
              />
            ) : (
              <EmptyState
                icon="calendar-blank-outline"
                title={t('project.empty.title')}
                text={t('project.empty.text')}
              />
            )
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}

function OrganizerActions({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation(['schedule', 'attendance']);
  const navigation = useNavigation();
  return (
    <ActionBar>
      <Button
        grow
        icon="plus"
        label={t('eventEditor.add')}
        onPress={() => navigation.navigate('NewEvent', { projectId })}
      />
      <Button
        grow
        icon="table"
        label={t('attendance:grid.title')}
        onPress={() => navigation.navigate('AttendanceGrid', { projectId })}
      />
    </ActionBar>
  );
}

/** Leads a new admin on, once the first events exist. */
function InviteStep({ ensembleId }: { ensembleId: string }): ReactNode {
  const ensemble = useHome().data?.ensembles.find(({ id }) => id === ensembleId);
  return ensemble?.nextSteps[0] === 'invite' && <NextStep ensemble={ensemble} />;
}
