import { proxyAnswerInput, type Attendee } from '@ripieno/contract/schedule/answers';
import { ANSWERS } from '@ripieno/contract/schedule/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordProxyAnswer } from '../../../model/attendance.ts';
import { ChoiceField } from '../../../widgets/fields/ChoiceField.tsx';
import { Form } from '../../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../../widgets/fields/use-schema-form.ts';

interface ProxyAnswerFormProps {
  eventId: string;
  attendee: Attendee;
  onSaved(): void;
}

export default function ProxyAnswerForm({
  eventId,
  attendee,
  onSaved,
}: ProxyAnswerFormProps): ReactNode {
  const { t } = useTranslation(['attendance', 'schedule']);
  const recordAnswer = useRecordProxyAnswer(eventId, attendee.userId);
  const form = useSchemaForm({
    schema: proxyAnswerInput,
    defaultValues: {
      answer: attendee.answer === 'pending' ? undefined : attendee.answer,
      note: attendee.note,
    },
    async onSubmit(input) {
      await recordAnswer.mutateAsync(input);
      onSaved();
    },
  });
  return (
    <Form form={form}>
      <ChoiceField
        name="answer"
        label={t('proxy.answer')}
        options={ANSWERS.map(value => ({ value, label: t(`schedule:answers.${value}`) }))}
      />
      <TextField name="note" label={t('proxy.note')} hint={t('proxy.noteHint')} />
      <SubmitButton label={t('proxy.save')} />
    </Form>
  );
}
