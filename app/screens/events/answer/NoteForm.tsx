import { rsvpInput } from '@ripieno/contract/schedule/answers';
import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { Answer } from '@ripieno/contract/schedule/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitAnswer } from '../../../model/answers.ts';
import { Form } from '../../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../../widgets/fields/use-schema-form.ts';

interface NoteFormProps {
  event: EventSummary;
  answer: Answer;
  onSaved(): void;
}

const noteInput = rsvpInput.pick({ note: true });

export default function NoteForm({ event, answer, onSaved }: NoteFormProps): ReactNode {
  const { t } = useTranslation('schedule');
  const submitAnswer = useSubmitAnswer(event);
  const form = useSchemaForm({
    schema: noteInput,
    defaultValues: { note: event.answerNote },
    async onSubmit({ note = '' }) {
      submitAnswer(answer, note);
      onSaved();
    },
  });
  return (
    <Form form={form} hasOfflineBanner={false}>
      <TextField autoFocus name="note" label={t('answer.note')} hint={t('answer.noteHint')} />
      <SubmitButton label={t('answer.saveNote')} />
    </Form>
  );
}
