import { useNavigation } from '@react-navigation/native';
import type { EventDetail } from '@ripieno/contract/schedule/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../widgets/Button.tsx';
import { RemindButton } from './attendance/RemindButton.tsx';
import { CancelEventButton } from './CancelEventButton.tsx';
import { useRoomyHeader } from './use-roomy-header.ts';

export function EventActions({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const roomy = useRoomyHeader();
  return (
    <>
      {roomy && <RemindButton event={event} />}
      <Button
        iconOnly
        icon="pencil-outline"
        label={t('eventEditor.edit')}
        onPress={() => navigation.navigate('EditEvent', { eventId: event.id })}
      />
      {roomy && <CancelEventButton event={event} />}
    </>
  );
}
