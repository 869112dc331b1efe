import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useRemoveFromLineUp, useUses, type Level } from '../../model/line-up.ts';
import { Body, Stack, Strong } from '../../theme/primitives.ts';
import { Form } from '../../widgets/fields/Form.tsx';
import { SelectField } from '../../widgets/fields/SelectField.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { roleOptions, sectionOptions } from './options.ts';

interface RemovalFormProps {
  ensemble: Ensemble;
  level: Level;
  id: string;
  onDone(): void;
}

const OPTIONS = { sections: sectionOptions, roles: roleOptions };

/** Says what uses a section or role, and asks where that should go. */
export function RemovalForm({ ensemble, level, id, onDone }: RemovalFormProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const query = useUses(level, id);
  const remove = useRemoveFromLineUp(level, id);
  const mustMove = query.data?.uses.some(use => use.mustMove);
  const successors = OPTIONS[level](ensemble.sections).filter(({ value }) => value !== id);
  const form = useSchemaForm({
    schema: z.object({
      moveTo: z
        .string()
        .nullable()
        .refine(chosen => chosen || !mustMove, 'choice'),
    }),
    defaultValues: { moveTo: null },
    async onSubmit({ moveTo }) {
      await remove.mutateAsync(moveTo, { onError: () => void query.refetch() });
      onDone();
    },
    guard: false,
  });

  return (
    <QueryView query={query}>
      {({ uses }) => (
        <Form form={form}>
          <Stack $gap={4}>
            <Body>{t(uses.length > 0 ? 'lineUp.usedBy' : `lineUp.${level}.unused`)}</Body>
            {uses.map(({ kind, count }) => (
              <Strong key={kind}>{t(`lineUp.uses.${kind}`, { count })}</Strong>
            ))}
          </Stack>
          {mustMove && successors.length === 0 ? (
            <Notice tone="late">{t(`lineUp.${level}.noSuccessor`)}</Notice>
          ) : (
            <>
              {mustMove && (
                <SelectField
                  name="moveTo"
                  label={t('lineUp.moveTo')}
                  hint={t(`lineUp.${level}.moveHint`)}
                  options={successors}
                />
              )}
              <SubmitButton
                tone="danger"
                label={t(mustMove ? 'lineUp.moveAndDelete' : 'lineUp.delete')}
              />
            </>
          )}
        </Form>
      )}
    </QueryView>
  );
}
