import { useNavigation } from '@react-navigation/native';
import { isRollCallOpen } from '@ripieno/contract/attendance/terms';
import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../model/use-now.ts';
import { Padded } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';

export function RollCallLink({ event }: { event: EventSummary }): ReactNode {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const now = useNow();
  if (event.state === 'cancelled' || !isRollCallOpen(event, now)) return null;
  return (
    <Padded>
      <Button
        icon="clipboard-check-outline"
        label={t('rollCall.title')}
        onPress={() => navigation.navigate('RollCall', { eventId: event.id })}
      />
    </Padded>
  );
}
