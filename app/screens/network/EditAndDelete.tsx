import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mutation } from '../../model/mutations.ts';
import { Button } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';

interface EditAndDeleteProps {
  /** Asked before deleting. */
  question: string;
  deletion: Mutation;
  onEdit(): void;
}

/** The last two buttons below one's own announcement or position. */
export function EditAndDelete({ question, deletion, onEdit }: EditAndDeleteProps): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const confirm = useConfirm();

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: question,
      text: t('common:hold.question'),
      confirmLabel: t('delete'),
      danger: true,
    });
    if (agreed) deletion.mutate();
  }

  return (
    <>
      <Button iconOnly icon="pencil-outline" label={t('edit')} onPress={onEdit} />
      <Button
        iconOnly
        tone="danger"
        icon="delete-outline"
        label={t('delete')}
        busy={deletion.isPending}
        onPress={() => void askToDelete()}
      />
    </>
  );
}
