import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import * as z from 'zod';
import { createPhraseSchema } from '../../model/confirmation-phrase.ts';
import { useDeleteEnsemble } from '../../model/ensembles.ts';
import { Body } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { Dialog } from '../../widgets/Dialog.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';

function DeleteForm({ ensemble: { id, name } }: { ensemble: EnsembleSummary }): ReactNode {
  const { t } = useTranslation('ensembles');
  const remove = useDeleteEnsemble(id);
  const phrase = t('settings.deletePhrase', { name });
  const form = useSchemaForm({
    schema: z.object({
      confirmation: createPhraseSchema(phrase),
    }),
    defaultValues: { confirmation: '' },
    async onSubmit() {
      await remove.mutateAsync();
      Toast.show({ type: 'success', text1: t('settings.deleted', { name }) });
    },
    guard: false,
  });
  return (
    <Form form={form}>
      <Body>{t('settings.deleteText', { name })}</Body>
      <TextField
        name="confirmation"
        label={t('settings.deleteLabel', { phrase })}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <SubmitButton tone="danger" label={t('settings.deleteConfirm')} />
    </Form>
  );
}

export function DeleteEnsembleButton({ ensemble }: { ensemble: EnsembleSummary }): ReactNode {
  const { t } = useTranslation('ensembles');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        tone="danger"
        icon="delete-outline"
        label={t('settings.delete')}
        onPress={() => setOpen(true)}
      />
      <Dialog open={open} title={t('settings.delete')} onClose={() => setOpen(false)}>
        <DeleteForm ensemble={ensemble} />
      </Dialog>
    </>
  );
}
