import type { DepartureInput, Handover } from '@ripieno/contract/accounts/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  useDeleteAccount,
  useHandovers,
  useSuspendAccount,
} from '../../../model/account-settings.ts';
import { createPhraseSchema } from '../../../model/confirmation-phrase.ts';
import { Body } from '../../../theme/primitives.ts';
import { Form } from '../../../widgets/fields/Form.tsx';
import { SelectField } from '../../../widgets/fields/SelectField.tsx';
import { SubmitButton } from '../../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../../widgets/fields/use-schema-form.ts';
import { Notice } from '../../../widgets/Notice.tsx';
import { QueryView } from '../../../widgets/QueryView.tsx';

type DepartureAction = 'suspend' | 'delete';

interface DepartureProps {
  action: DepartureAction;
  /** Must be typed before it goes ahead. */
  phrase?: string;
  onSubmit(input: DepartureInput): Promise<void>;
}

function HandoverField({
  action,
  handover,
}: {
  action: DepartureAction;
  handover: Handover;
}): ReactNode {
  const { t } = useTranslation('accounts');
  const { ensembleId, name: ensemble, successors, hasOtherMembers } = handover;
  if (successors.length === 0) {
    return (
      <Notice tone="late">
        {t(`${action}.${hasOtherMembers ? 'nobodyActive' : 'alone'}`, { ensemble })}
      </Notice>
    );
  }
  return (
    <SelectField
      name={`successors.${ensembleId}`}
      label={t('successor.label', { ensemble })}
      hint={t('successor.hint')}
      options={successors.map(({ membershipId, name }) => ({ value: membershipId, label: name }))}
    />
  );
}

function DepartureForm({ action, phrase = '', onSubmit }: DepartureProps): ReactNode {
  const { t } = useTranslation('accounts');
  const query = useHandovers();
  const choices = (query.data?.handovers ?? [])
    .filter(({ successors }) => successors.length > 0)
    .map(({ ensembleId }) => [ensembleId, z.string('choice')] as const);
  const form = useSchemaForm({
    schema: z.object({
      successors: z.object(Object.fromEntries(choices)),
      confirmation: createPhraseSchema(phrase),
    }),
    defaultValues: { successors: {}, confirmation: '' },
    onSubmit: ({ successors }) => onSubmit({ successors }),
    guard: false,
  });
  return (
    <QueryView query={query}>
      {({ handovers }) => (
        <Form form={form}>
          <Body>{t(`${action}.text`)}</Body>
          {handovers.map(handover => (
            <HandoverField key={handover.ensembleId} action={action} handover={handover} />
          ))}
          {!!phrase && (
            <TextField
              name="confirmation"
              label={t('delete.type', { phrase })}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
          <SubmitButton tone="danger" label={t(`${action}.submit`)} />
        </Form>
      )}
    </QueryView>
  );
}

export function SuspendForm(): ReactNode {
  return <DepartureForm action="suspend" onSubmit={useSuspendAccount().mutateAsync} />;
}

export function DeleteForm(): ReactNode {
  const { t } = useTranslation('accounts');
  return (
    <DepartureForm
      action="delete"
      phrase={t('delete.phrase')}
      onSubmit={useDeleteAccount().mutateAsync}
    />
  );
}
