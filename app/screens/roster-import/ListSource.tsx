import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import { PEOPLE_LIMITS } from '@ripieno/contract/ensembles/terms';
import { pastedListInput, type OpenedList } from '@ripieno/contract/roster-import/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenList } from '../../model/roster-import.ts';
import type { LocalFile } from '../../services/device-files.ts';
import { Unreachable } from '../../services/failures.ts';
import { Body, Detail, Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { MultilineField } from '../../widgets/fields/MultilineField.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { DropZone } from '../../widgets/files/DropZone.tsx';
import { usePickers } from '../../widgets/files/use-pickers.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { OfflineBanner } from '../../widgets/OfflineBanner.tsx';
import { Screen } from '../../widgets/Screen.tsx';

interface ListSourceProps {
  ensemble: Ensemble;
  onOpened(list: OpenedList): void;
}

export function ListSource({ ensemble, onOpened }: ListSourceProps): ReactNode {
  const { t } = useTranslation(['ensembles', 'common']);
  const open = useOpenList(ensemble.id);
  const takeFiles = ([file]: LocalFile[]): void =>
    file && open.mutate({ file }, { onSuccess: onOpened });
  const pick = usePickers(takeFiles);
  const form = useSchemaForm({
    schema: pastedListInput,
    defaultValues: { text: '' },
    onSubmit: async values => onOpened(await open.mutateAsync(values)),
  });
  const { listMegabytes: megabytes, listRows: rows } = PEOPLE_LIMITS;
  const retryAction =
    open.isError && open.error instanceof Unreachable
      ? {
          label: t('common:retry'),
          onPress: () => open.mutate(open.variables, { onSuccess: onOpened }),
        }
      : undefined;

  return (
    <Screen title={t('import.title')} subtitle={ensemble.name} layout="form">
      <Body>{t('import.intro')}</Body>
      <OfflineBanner reason="upload" />
      <DropZone onFiles={takeFiles}>
        <Stack $gap={4}>
          <Button
            filled
            icon="file-table-outline"
            label={t('import.chooseFile')}
            busy={open.isPending && !form.busy}
            onPress={() => pick.documents({ only: 'table' })}
          />
          <Detail>{t('import.fileHint', { megabytes, rows })}</Detail>
        </Stack>
      </DropZone>
      {open.error && (
        <Notice tone="danger" action={retryAction}>
          {open.error.message}
        </Notice>
      )}
      <Form form={form} hasOfflineBanner={false}>
        <MultilineField
          name="text"
          label={t('import.paste')}
          hint={t('import.pasteHint')}
          autoCapitalize="none"
          autoCorrect={false}
          numberOfLines={6}
        />
        <SubmitButton filled={false} label={t('import.readPasted')} />
      </Form>
    </Screen>
  );
}
