import {
  absenceInput,
  type AbsenceInput,
  type AffectedEvent,
} from '@ripieno/contract/attendance/absences';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { eventName } from '../../formatters/event-name.ts';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { useCreateAbsence, usePreviewAbsence } from '../../model/absences.ts';
import { Body, Stack } from '../../theme/primitives.ts';
import { DateField } from '../../widgets/fields/DateField.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { ANSWER_ICONS } from '../events/answer/answer-icons.ts';

interface Warning {
  input: AbsenceInput;
  /** Events in the range of `input` that the user has answered yes or late. */
  acceptedEvents: AffectedEvent[];
}

/** A submit that would replace a yes or late which is not yet listed only lists it; the next one saves. */
export function AbsenceForm({ onSaved }: { onSaved(): void }): ReactNode {
  const { t } = useTranslation('attendance');
  const previewAbsence = usePreviewAbsence();
  const createAbsence = useCreateAbsence();
  const [warning, setWarning] = useState<Warning>();
  const form = useSchemaForm({
    schema: absenceInput,
    defaultValues: { startDate: '', endDate: '', note: '' },
    onSubmit: submitAbsence,
  });
  const [startDate, endDate] = form.watch(['startDate', 'endDate']);
  const isWarningCurrent =
    warning?.input.startDate === startDate && warning.input.endDate === endDate;
  const listedEvents = isWarningCurrent ? warning.acceptedEvents : [];

  async function submitAbsence(input: AbsenceInput): Promise<void> {
    const { events } = await previewAbsence.mutateAsync(input);
    const acceptedEvents = events.filter(({ answer }) => answer !== 'pending');
    const listedIds = listedEvents.map(({ id }) => id);
    if (acceptedEvents.some(({ id }) => !listedIds.includes(id))) {
      setWarning({ input, acceptedEvents });
      return;
    }
    await createAbsence.mutateAsync(input);
    const count = events.length;
    Toast.show({
      type: 'success',
      text1: count > 0 ? t('away.declined', { count }) : t('away.saved'),
    });
    onSaved();
  }

  return (
    // The form counts as saved after any submit, including one that only showed the warning.
    <Form form={{ ...form, unsaved: form.unsaved || !!warning }}>
      <DateField name="startDate" label={t('away.startDate')} />
      <DateField name="endDate" label={t('away.endDate')} hint={t('away.endDateHint')} />
      <TextField name="note" label={t('away.note')} hint={t('away.noteHint')} />
      {listedEvents.length > 0 && <ReplacedAnswers events={listedEvents} />}
      <SubmitButton label={t(listedEvents.length > 0 ? 'away.replace' : 'away.save')} />
    </Form>
  );
}

function ReplacedAnswers({ events }: { events: AffectedEvent[] }): ReactNode {
  const { t } = useTranslation('attendance');
  const { t: translateSchedule } = useTranslation('schedule');
  const dates = useDates();
  return (
    <Notice tone="late">
      <Stack>
        <Body>{t('away.replaces', { count: events.length })}</Body>
        {events.map(event => (
          <Remark key={event.id} icon={ANSWER_ICONS[event.answer].icon} tone="ink">
            {joinFacts(
              dates.shortDay(event.date),
              eventName(event, translateSchedule),
              event.ensembleName,
            )}
          </Remark>
        ))}
      </Stack>
    </Notice>
  );
}
