import { cancelEventInput, type EventDetail } from '@ripieno/contract/schedule/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { eventName } from '../../formatters/event-name.ts';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { useEnsemble } from '../../model/ensembles.ts';
import { useCancelEvent } from '../../model/events.ts';
import { Strong } from '../../theme/primitives.ts';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { ScopeField } from './editor/ScopeField.tsx';

interface CancelEventFormProps {
  event: EventDetail;
  onCancelled(): void;
}

export default function CancelEventForm({ event, onCancelled }: CancelEventFormProps): ReactNode {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const zone = useEnsemble(event.ensembleId).data?.timeZone;
  const cancel = useCancelEvent(event.id);
  const form = useSchemaForm({
    schema: cancelEventInput,
    defaultValues: { reason: '', scope: 'this' },
    async onSubmit(input) {
      const { events } = await cancel.mutateAsync(input);
      Toast.show({ type: 'success', text1: t('cancel.done', { count: events.length }) });
      onCancelled();
    },
  });
  const count = form.watch('scope') === 'following' ? event.followingCount + 1 : 1;
  return (
    <Form form={form}>
      <Strong>
        {joinFacts(
          eventName(event, t),
          zone && dates.longDay(toWallClock(event.startsAt, zone).date),
        )}
      </Strong>
      <TextField autoFocus name="reason" label={t('cancel.reason')} hint={t('cancel.reasonHint')} />
      <ScopeField event={event} />
      <SubmitButton tone="danger" label={t('cancel.confirm', { count })} />
    </Form>
  );
}
