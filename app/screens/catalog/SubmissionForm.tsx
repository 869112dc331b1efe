import { pieceNameInput } from '@ripieno/contract/music/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFindNearMatches } from '../../model/catalog.ts';
import { Detail, Strong } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { MatchRow } from './MatchRow.tsx';
import { PieceNameFields } from './PieceNameFields.tsx';
import type { PieceAdding } from './use-piece-adding.ts';

/** Offers near matches first, so that one piece does not enter the catalog under two names. */
export function SubmissionForm({
  title,
  adding,
}: {
  title: string;
  adding: PieceAdding;
}): ReactNode {
  const { t } = useTranslation('music');
  const near = useFindNearMatches(adding.ensembleId);
  const form = useSchemaForm({
    schema: pieceNameInput,
    defaultValues: { title, composer: '', arranger: '' },
    async onSubmit(name) {
      const { pieces } = await near.mutateAsync(name);
      if (pieces.length === 0) await adding.add(name);
    },
  });

  if (near.isSuccess && near.data.pieces.length > 0) {
    return (
      <>
        <Strong role="status">{t('add.nearMatches')}</Strong>
        <View>
          {near.data.pieces.map(piece => (
            <MatchRow key={piece.id} piece={piece} adding={adding} />
          ))}
        </View>
        <ButtonRow>
          <Button label={t('add.backToForm')} onPress={near.reset} />
          <Button
            filled
            label={t('add.noneOfThese')}
            busy={adding.busy}
            onPress={() => adding.pick(near.variables)}
          />
        </ButtonRow>
      </>
    );
  }
  return (
    <Form form={form}>
      <PieceNameFields />
      <Detail>{t('add.submitText')}</Detail>
      <SubmitButton label={t('add.submit')} />
    </Form>
  );
}
