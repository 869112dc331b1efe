import type { DepartureInput, Handover } from '@ripieno/contract/accounts/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  useDeleteAccount,
  useHandovers,
  useSuspendAccount,
} from '../../../model/account-settings.ts';
import { Body } from '../../../theme/primitives.ts';
import { Form } from '../../../widgets/fields/Form.tsx';
import { SelectField } from '../../../widgets/fields/SelectField.tsx';
import { SubmitButton } from '../../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../../widgets/fields/use-schema-form.ts';
import { Notice } from '../../../widgets/Notice.tsx';
import { QueryView } from '../../../widgets/QueryView.tsx';

type Way = 'suspend' | 'delete';

interface DepartureProps {
  way: Way;
  /** Must be typed before it goes ahead. */
  phrase?: string;
  onSubmit(input: DepartureInput): Promise<void>;
}

function HandoverField({ way, handover }: { way: Way; handover: Handover }): ReactNode {
  const { t } = useTranslation('accounts');
  const { ensembleId, name: ensemble, successors, hasOtherMembers } = handover;
  if (successors.length === 0) {
    return (
      <Notice tone="late">
        {t(`${way}.${hasOtherMembers ? 'nobodyActive' : 'alone'}`, { ensemble })}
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

function DepartureForm({ way, phrase = '', onSubmit }: DepartureProps): ReactNode {
  const { t } = useTranslation('accounts');
  const query = useHandovers();
  const choices = (query.data?.handovers ?? [])
    .filter(({ successors }) => successors.length > 0)
    .map(({ ensembleId }) => [ensembleId, z.string('choice')] as const);
  const form = useSchemaForm({
    schema: z.object({
      successors: z.object(Object.fromEntries(choices)),
      typed: z
        .string()
        .refine(typed => typed.trim().toLowerCase() === phrase.toLowerCase(), 'phrase'),
    }),
    defaultValues: { successors: {}, typed: '' },
    onSubmit: ({ successors }) => onSubmit({ successors }),
    guard: false,
  });
  return (
    <QueryView query={query}>
      {({ handovers }) => (
        <Form form={form}>
          <Body>{t(`${way}.text`)}</Body>
          {handovers.map(handover => (
            <HandoverField key={handover.ensembleId} way={way} handover={handover} />
          ))}
          {!!phrase && (
            <TextField
              name="typed"
              label={t('delete.type', { phrase })}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
          <SubmitButton tone="danger" label={t(`${way}.submit`)} />
        </Form>
      )}
    </QueryView>
  );
}

export function SuspendForm(): ReactNode {
  return <DepartureForm way="suspend" onSubmit={useSuspendAccount().mutateAsync} />;
}

export function DeleteForm(): ReactNode {
  const { t } = useTranslation('accounts');
  return (
    <DepartureForm
      way="delete"
      phrase={t('delete.phrase')}
      onSubmit={useDeleteAccount().mutateAsync}
    />
  );
}
