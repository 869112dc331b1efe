import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { PieceDetail } from '@ripieno/contract/music/parts';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { partFormSchema, partsReplacedBy, startingPartValues } from '../../model/part-form.ts';
import { useSavePart } from '../../model/parts.ts';
import type { Sheet } from '../../model/sheets.ts';
import { Detail, Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { MultiChoiceField } from '../../widgets/fields/MultiChoiceField.tsx';
import { SwitchField } from '../../widgets/fields/SwitchField.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { AttachmentsField } from '../../widgets/files/AttachmentsField.tsx';
import { Notice } from '../../widgets/Notice.tsx';

interface PartFormProps {
  piece: PieceDetail;
  ensemble: Ensemble;
  /** The file to replace or edit. Without it, the form adds one. */
  sheet?: Sheet;
  /** Ticked from the start. */
  roleId?: string;
  /** Focuses the file field, for a form that replaces the focused control. */
  autoFocus?: boolean;
  onSaved(): void;
}

export default function PartForm({
  piece,
  ensemble,
  sheet,
  roleId,
  autoFocus,
  onSaved,
}: PartFormProps): ReactNode {
  const { t } = useTranslation('music');
  const save = useSavePart(piece.id, sheet?.part.id);
  const roles = ensemble.sections.flatMap(section => section.roles);
  const start = startingPartValues(sheet, roleId);
  const form = useSchemaForm({
    schema: partFormSchema(sheet?.part.fileKey),
    defaultValues: start,
    async onSubmit(part) {
      await save.mutateAsync(part);
      Toast.show({ type: 'success', text1: t('part.saved') });
      onSaved();
    },
  });
  const { setFocus } = form;
  useEffect(() => {
    if (autoFocus) setFocus('fileKeys');
  }, [autoFocus, setFocus]);

  const values = form.watch();
  const [replaced] = sheet ? [] : partsReplacedBy(values, piece.parts, roles);

  // A part that has its roles is mostly shared within their sections, if at all.
  const [offersAll, setOffersAll] = useState(start.roleIds.length === 0);
  const offered = ensemble.sections
    .filter(section => offersAll || section.roles.some(({ id }) => start.roleIds.includes(id)))
    .flatMap(section => section.roles.map(({ id, name }) => ({ value: id, label: name })));
  const tickAll = (): void =>
    form.setValue(
      'roleIds',
      roles.map(({ id }) => id),
      { shouldDirty: true, shouldValidate: true },
    );

  return (
    <Form form={form}>
      <AttachmentsField
        name="fileKeys"
        label={t(sheet ? 'part.newFile' : 'part.file')}
        hint={sheet && t('part.newFileHint', { name: sheet.part.file.name })}
        kinds={['pdf']}
        max={1}
        ensembleId={ensemble.id}
      />
      <SwitchField
        name="isScore"
        label={t('part.isScore')}
        hint={values.isScore ? t('part.isScoreHint') : undefined}
      />
      {!values.isScore && (
        <>
          <MultiChoiceField name="roleIds" label={t('part.roles')} options={offered} />
          <Inline>
            <Button
              bare
              label={t(offersAll ? 'part.everyRole' : 'part.otherRoles')}
              onPress={offersAll ? tickAll : () => setOffersAll(true)}
            />
          </Inline>
        </>
      )}
      <TextField name="label" label={t('part.label')} hint={t('part.labelHint')} />
      {replaced && !form.busy && (
        <Notice tone="late">{t('part.replaces', { label: replaced.label || t('score') })}</Notice>
      )}
      <Detail>{t('part.mailHint')}</Detail>
      <FooterSubmitButton label={t('part.save')} />
    </Form>
  );
}
