import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { takesAnswers } from '../../model/answers.ts';
import { useEnsemble } from '../../model/ensembles.ts';
import { useEvent, useProjectEvents } from '../../model/events.ts';
import { useHome } from '../../model/home.ts';
import { useRoleCandidates } from '../../model/substitutions.ts';
import { useNow } from '../../model/use-now.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import type { EventSubject } from '../events/event-subject.ts';
import { OrganizersOnly } from '../projects/OrganizersOnly.tsx';
import { FindPlayerForm } from './FindPlayerForm.tsx';

function PlayerSearch({ event, ensemble, roleId }: EventSubject & { roleId: string }): ReactNode {
  const { t } = useTranslation('substitutions');
  const now = useNow();
  const candidates = useRoleCandidates(roleId);
  const home = useHome();
  const project = useProjectEvents(event.projectId);
  if (!candidates.data || !home.data || !project.data)
    return <WaitingScreen title={t('title')} queries={[candidates, home, project]} />;

  const upcomingEvents = home.data.events.filter(
    upcoming => upcoming.ensembleId === ensemble.id && takesAnswers(upcoming, now),
  );
  const vacantEventIds = project.data.events
    .filter(({ missingRoleIds }) => missingRoleIds?.includes(roleId))
    .map(({ id }) => id);

  return (
    <FindPlayerForm
      ensemble={ensemble}
      roleId={roleId}
      events={upcomingEvents}
      initialEventId={event.id}
      vacantEventIds={vacantEventIds}
      candidates={candidates.data}
    />
  );
}

export default function FindPlayerScreen({ route }: ScreenProps<'FindPlayer'>): ReactNode {
  const { t } = useTranslation('substitutions');
  const event = useEvent(route.params.eventId);
  const ensemble = useEnsemble(event.data?.ensembleId);
  if (!event.data || !ensemble.data)
    return <WaitingScreen title={t('title')} queries={[event, ensemble]} />;
  return (
    <OrganizersOnly ensemble={ensemble.data}>
      <PlayerSearch event={event.data} ensemble={ensemble.data} roleId={route.params.roleId} />
    </OrganizersOnly>
  );
}
