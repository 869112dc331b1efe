import type { Entry } from '@ripieno/contract/filing/review';
import { decisionInput } from '@ripieno/contract/filing/schemas';
import { FATES } from '@ripieno/contract/filing/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { useDecide } from '../../model/filing.ts';
import { Detail, Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { Dialog } from '../../widgets/Dialog.tsx';
import { ChoiceField } from '../../widgets/fields/ChoiceField.tsx';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { MultiChoiceField } from '../../widgets/fields/MultiChoiceField.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { PagePreview } from './PagePreview.tsx';
import { useEntryWords } from './use-entry-words.ts';
import type { Draft } from './WithDraft.tsx';

interface DecisionDialogProps {
  draft: Draft;
  entry: Entry;
  onClose(): void;
  onShowPages?(): void;
}

const schema = decisionInput.refine(({ fate, roleIds }) => fate !== 'roles' || roleIds.length > 0, {
  path: ['roleIds'],
  error: 'noneTicked',
});

export function DecisionDialog({
  draft,
  entry,
  onClose,
  onShowPages,
}: DecisionDialogProps): ReactNode {
  const { t } = useTranslation(['filing', 'music']);
  const { file, part, joins } = entry;
  const { name, pages } = useEntryWords(entry);
  const decide = useDecide(draft.piece.id);
  const form = useSchemaForm({
    schema,
    defaultValues: { fate: part.fate, roleIds: part.roleIds, label: part.label },
    async onSubmit(decision) {
      await decide.mutateAsync({ fileId: file.id, firstPage: part.firstPage, decision });
      onClose();
    },
  });
  const { fate, label } = form.watch();
  const replaceable = [...new Set(joins.map(old => old.label))].filter(old => old !== label);

  return (
    <Dialog open title={name} onClose={onClose}>
      <Form form={form}>
        <Stack $gap={4}>
          <PagePreview fileId={file.id} page={part.firstPage} shape={1.15} />
          <Detail>{joinFacts(file.name, pages)}</Detail>
          {onShowPages && (
            <Button
              icon="content-cut"
              label={t('cuts.title')}
              disabled={form.unsaved}
              onPress={onShowPages}
            />
          )}
        </Stack>
        <ChoiceField
          name="fate"
          label={t('decision.fate')}
          hint={fate === 'score' ? t('music:part.isScoreHint') : undefined}
          options={FATES.map(value => ({ value, label: t(`decision.${value}`) }))}
        />
        {fate === 'roles' && (
          <MultiChoiceField
            name="roleIds"
            label={t('music:part.roles')}
            options={draft.roles.map(role => ({ value: role.id, label: role.name }))}
          />
        )}
        {fate !== 'left_out' && (
          <TextField name="label" label={t('music:part.label')} hint={t('music:part.labelHint')} />
        )}
        {fate === part.fate &&
          replaceable.map(old => (
            <Button
              key={old}
              bare
              icon="swap-horizontal"
              label={t('decision.replace', { label: old || t('entry.score') })}
              onPress={() => form.setValue('label', old, { shouldDirty: true })}
            />
          ))}
        <FooterSubmitButton label={t('decision.save')} />
      </Form>
    </Dialog>
  );
}
