import { isRollCallOpen, ROLL_CALL_LEAD_HOURS } from '@ripieno/contract/attendance/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsemble } from '../../model/ensembles.ts';
import { useEvent } from '../../model/events.ts';
import { useRollCall } from '../../model/roll-call.ts';
import { useNow } from '../../model/use-now.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { RollCallEditor } from './RollCallEditor.tsx';

export default function RollCallScreen({ route }: ScreenProps<'RollCall'>): ReactNode {
  const { t } = useTranslation('attendance');
  const now = useNow();
  const event = useEvent(route.params.eventId);
  const ensemble = useEnsemble(event.data?.ensembleId);
  const rollCall = useRollCall(route.params.eventId);
  const title = t('rollCall.title');
  if (!event.data || !ensemble.data || !rollCall.data)
    return <WaitingScreen title={title} queries={[event, ensemble, rollCall]} />;

  if (event.data.state === 'cancelled') {
    return (
      <Screen title={title}>
        <EmptyState icon="cancel" title={t('rollCall.cancelled')} />
      </Screen>
    );
  }
  if (!isRollCallOpen(event.data, now)) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="clock-outline"
          title={t('rollCall.tooEarly.title')}
          text={t('rollCall.tooEarly.text', { hours: ROLL_CALL_LEAD_HOURS })}
        />
      </Screen>
    );
  }
  return <RollCallEditor event={event.data} ensemble={ensemble.data} rollCall={rollCall.data} />;
}
