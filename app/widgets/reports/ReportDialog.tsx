import { reportInput } from '@ripieno/contract/social/reports';
import { REPORT_REASONS, type ReportSubjectType } from '@ripieno/contract/social/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useSendReport } from '../../model/reports.ts';
import { Dialog } from '../Dialog.tsx';
import { ChoiceField } from '../fields/ChoiceField.tsx';
import { FooterSubmitButton } from '../fields/FooterSubmitButton.tsx';
import { Form } from '../fields/Form.tsx';
import { MultilineField } from '../fields/MultilineField.tsx';
import { useSchemaForm } from '../fields/use-schema-form.ts';
import { Remark } from '../Remark.tsx';

interface ReportDialogProps {
  subjectType: ReportSubjectType;
  subjectId: string;
  onClose(): void;
}

function ReportForm({ subjectType, subjectId, onClose }: ReportDialogProps): ReactNode {
  const { t } = useTranslation('social');
  const sendReport = useSendReport();
  const form = useSchemaForm({
    schema: reportInput,
    defaultValues: { subjectType, subjectId, reason: undefined, note: '' },
    async onSubmit(input) {
      await sendReport.mutateAsync(input);
      onClose();
      Toast.show({ type: 'success', text1: t('report.sent') });
    },
  });
  return (
    <Form form={form}>
      <ChoiceField
        name="reason"
        label={t('report.reason')}
        options={REPORT_REASONS.map(value => ({ value, label: t(`report.reasons.${value}`) }))}
      />
      <MultilineField name="note" label={t('report.note')} />
      <Remark icon="eye-outline">
        {t(subjectType === 'direct_message' ? 'report.messageDisclosure' : 'report.disclosure')}
      </Remark>
      <FooterSubmitButton label={t('report.submit')} />
    </Form>
  );
}

export function ReportDialog(props: ReportDialogProps): ReactNode {
  const { t } = useTranslation('social');
  return (
    <Dialog open title={t('report.title')} onClose={props.onClose}>
      <ReportForm {...props} />
    </Dialog>
  );
}
