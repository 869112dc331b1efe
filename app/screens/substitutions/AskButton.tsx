import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import type { Submission } from '../../widgets/fields/use-schema-form.ts';

export function AskButton({ form, count }: { form: Submission; count: number }): ReactNode {
  const { t } = useTranslation('substitutions');
  const label = count === 0 ? t('find.choose') : t('find.ask', { count });
  return <SubmitButton form={form} icon="send-outline" label={label} disabled={count === 0} />;
}
