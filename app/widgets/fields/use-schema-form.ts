import { toNestErrors } from '@hookform/resolvers';
import { describeIssue } from '@ripieno/contract/problems';
import type { TFunction } from 'i18next';
import { useCallback, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Refusal, SignInChanged, Unreachable } from '../../services/failures.ts';
import { useUnsavedGuard } from './use-unsaved-guard.ts';

// Otherwise zod compiles object schemas with eval, which the Content Security Policy forbids.
// Only forms parse objects. In an entry point, this call would add zod to the first-visit bundle.
z.config({ jitless: true });

interface SchemaFormOptions<Values extends FieldValues, Parsed> {
  schema: z.ZodType<Parsed, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** Await the mutation here: the form is busy meanwhile, and shows a refusal's `fields`. */
  onSubmit(values: NoInfer<Parsed>): unknown;
  /** Whether leaving with unsaved edits asks first. True unless given. */
  guard?: boolean;
}

export interface Submission {
  submit(): void;
  busy: boolean;
  unsaved: boolean;
  /** Until the result is called, submitting only shows the reason beside the named field. */
  hold(name: string, reason: string): () => void;
}

export type SchemaForm<Values extends FieldValues, Parsed = Values> = UseFormReturn<
  Values,
  unknown,
  Parsed
> &
  Submission;

function resolveInWords<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  t: TFunction<'problems'>,
): Resolver<Values, unknown, Parsed> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      const { key, limit = 0 } = describeIssue(issue);
      errors[issue.path.join('.') || 'whole'] ??= { type: issue.code, message: t(key, { limit }) };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}

/** react-hook-form, checked by a zod schema, with errors in words and a guard on unsaved edits. */
export function useSchemaForm<Values extends FieldValues, Parsed>({
  schema,
  defaultValues,
  onSubmit,
  guard = true,
}: SchemaFormOptions<Values, Parsed>): SchemaForm<Values, Parsed> {
  const { t } = useTranslation('problems');
  const form = useForm<Values, unknown, Parsed>({
    defaultValues,
    resolver: resolveInWords(schema, t),
  });
  const { isDirty, isSubmitting } = form.formState;
  const [holds, setHolds] = useState<{ name: string; reason: string }[]>([]);
  const hold = useCallback((name: string, reason: string) => {
    const added = { name, reason };
    setHolds(others => [...others, added]);
    return () => setHolds(all => all.filter(held => held !== added));
  }, []);
  const unsaved = guard && (isDirty || holds.length > 0);
  // `onSubmit` may leave the screen, or Enter come twice, before the next render.
  const saving = useRef(false);
  useUnsavedGuard(unsaved && !isSubmitting, () => saving.current);

  async function save(values: Parsed): Promise<void> {
    try {
      await onSubmit(values);
      form.reset(form.getValues(), { keepValues: true, keepErrors: true });
    } catch (error) {
      // The mutation has already shown the message of either failure.
      if (error instanceof Unreachable || error instanceof SignInChanged) return;
      if (!(error instanceof Refusal)) throw error;
      Object.entries(error.fields).forEach(([name, message], index) =>
        form.setError(
          name as Path<Values>,
          { type: 'refused', message },
          { shouldFocus: index === 0 },
        ),
      );
    }
  }

  function submit(): void {
    for (const { name, reason } of holds)
      form.setError(name as Path<Values>, { type: 'held', message: reason });
    if (saving.current || holds.length > 0) return;
    saving.current = true;
    void form
      .handleSubmit(save)()
      .finally(() => {
        saving.current = false;
      });
  }

  return { ...form, submit, busy: isSubmitting, unsaved, hold };
}
