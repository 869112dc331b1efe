import { useNavigation } from '@react-navigation/native';
import type { Entry } from '@ripieno/contract/filing/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { isBeingRead, useConfirmFiling } from '../../model/filing.ts';
import { Detail, Inline, TextColumn } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import type { Draft } from './WithDraft.tsx';

export function PublishBar({
  draft,
  isUploading,
}: {
  draft: Draft;
  isUploading: boolean;
}): ReactNode {
  const { t } = useTranslation('filing');
  const { piece, files, entries } = draft;
  const navigation = useNavigation();
  const goBack = useGoBack();
  const confirm = useConfirm();
  const confirmation = useConfirmFiling(piece.id);
  const count = (wanted: Entry['outcome']): number =>
    entries.filter(({ outcome }) => outcome === wanted).length;
  const ready = count('ready');
  const label = t('publish.button', { count: ready });

  const obstacle =
    ((isUploading || files.some(isBeingRead)) && t('publish.wait')) ||
    (count('clash') > 0 && t('publish.clash')) ||
    (ready === 0 && t('publish.none'));

  async function publish(): Promise<void> {
    const losses = [
      ['publish.undecided', count('undecided')],
      ['publish.replacing', entries.filter(({ replaces }) => replaces.length > 0).length],
    ] as const;
    const text = losses.flatMap(([key, count]) => (count > 0 ? t(key, { count }) : [])).join(' ');
    if (text && !(await confirm({ title: t('publish.question'), text, confirmLabel: label })))
      return;

    // Not an `onSuccess`: this bar is gone as soon as the draft is.
    const isDone = await confirmation.mutateAsync(files).then(
      () => true,
      () => false,
    );
    if (!isDone) return;
    Toast.show({ type: 'success', text1: t('publish.done', { count: ready }) });
    if (navigation.isFocused()) goBack();
  }

  return (
    <Inline $gap={16}>
      <TextColumn>
        <Detail>{obstacle || t('publish.hint')}</Detail>
      </TextColumn>
      <Button
        filled
        label={label}
        disabled={!!obstacle}
        busy={confirmation.isPending}
        onPress={() => void publish()}
      />
    </Inline>
  );
}
