import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { Stack } from '../../theme/primitives.ts';
import { ReportUnsaved } from '../DialogFrame.tsx';
import { Notice } from '../Notice.tsx';
import { OfflineBanner } from '../OfflineBanner.tsx';
import { firstMessage } from './first-message.ts';
import type { SchemaForm, Submission } from './use-schema-form.ts';

interface FormScope extends Submission {
  /** The names of the fields on screen. */
  shown: Set<string>;
}

interface FormProps<Values extends FieldValues, Parsed> {
  form: SchemaForm<Values, Parsed>;
  /** False if the form submits offline, or its screen shows the banner itself. */
  hasOfflineBanner?: boolean;
  children: ReactNode;
}

export const FormScopeContext = createContext<FormScope | null>(null);

export function Form<Values extends FieldValues, Parsed>({
  form,
  hasOfflineBanner = true,
  children,
}: FormProps<Values, Parsed>): ReactNode {
  const { submit, busy, unsaved, hold, ...methods } = form;
  const [shown] = useState(() => new Set<string>());
  const reportUnsaved = useContext(ReportUnsaved);
  // An error with no field to show it would make the submit button seem dead.
  const strayError = firstMessage(methods.formState.errors, shown);

  useEffect(() => {
    reportUnsaved?.(unsaved);
    return () => reportUnsaved?.(false);
  }, [reportUnsaved, unsaved]);

  return (
    <FormProvider {...methods}>
      <FormScopeContext value={{ submit, busy, unsaved, hold, shown }}>
        <Stack role="form" $gap={16}>
          {hasOfflineBanner && <OfflineBanner />}
          {children}
          {!!strayError && <Notice tone="danger">{strayError}</Notice>}
        </Stack>
      </FormScopeContext>
    </FormProvider>
  );
}
