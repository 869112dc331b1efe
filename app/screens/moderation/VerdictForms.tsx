import { pieceNameInput, rejectionInput, type Submission } from '@ripieno/contract/music/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useApproveSubmission, useRejectSubmission } from '../../model/catalog.ts';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { PieceNameFields } from '../catalog/PieceNameFields.tsx';

interface VerdictFormProps {
  submission: Submission;
  onDone(): void;
}

export function CorrectionForm({ submission, onDone }: VerdictFormProps): ReactNode {
  const { t } = useTranslation('music');
  const approve = useApproveSubmission(submission.id);
  const { title, composer, arranger } = submission;
  const form = useSchemaForm({
    schema: pieceNameInput,
    defaultValues: { title, composer, arranger },
    async onSubmit(name) {
      await approve.mutateAsync(name);
      Toast.show({ type: 'success', text1: t('moderation.approved', { title: name.title }) });
      onDone();
    },
  });
  return (
    <Form form={form}>
      <PieceNameFields />
      <SubmitButton label={t('moderation.correctAndApprove')} />
    </Form>
  );
}

export function RejectionForm({ submission, onDone }: VerdictFormProps): ReactNode {
  const { t } = useTranslation('music');
  const reject = useRejectSubmission(submission.id);
  const form = useSchemaForm({
    schema: rejectionInput,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await reject.mutateAsync(reason);
      Toast.show({ type: 'success', text1: t('moderation.rejected', { title: submission.title }) });
      onDone();
    },
  });
  return (
    <Form form={form}>
      <TextField
        autoFocus
        name="reason"
        label={t('moderation.reason')}
        hint={t('moderation.reasonHint')}
      />
      <SubmitButton tone="danger" label={t('moderation.reject')} />
    </Form>
  );
}
