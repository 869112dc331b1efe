import { commentChanges, type Comment } from '@ripieno/contract/comments';
import type { ReportSubjectType } from '@ripieno/contract/social/terms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { usePersonName } from '../../formatters/use-person-name.ts';
import { Button } from '../Button.tsx';
import { useConfirm } from '../confirm.tsx';
import { Dialog } from '../Dialog.tsx';
import { Form } from '../fields/Form.tsx';
import { MultilineField } from '../fields/MultilineField.tsx';
import { SubmitButton } from '../fields/SubmitButton.tsx';
import { useSchemaForm } from '../fields/use-schema-form.ts';
import { Menu, type MenuItem } from '../Menu.tsx';
import { useSafetyActions } from '../reports/use-safety-actions.tsx';
import { useCopyText } from '../use-copy-text.ts';

export interface CommentActions {
  /** Identifies the kind of comment in a report. */
  subjectType: ReportSubjectType;
  /** Offered on the user's own comments. */
  onEdit?(changed: { id: string; body: string }): Promise<unknown>;
  /** Offered on the user's own comments, or on all if they `moderate`. */
  onDelete(id: string): void;
  moderates?: boolean;
  moreItems?(comment: Comment): MenuItem[];
}

function EditForm({
  body,
  onSave,
}: {
  body: string;
  onSave(body: string): Promise<void>;
}): ReactNode {
  const { t } = useTranslation(['comments', 'common']);
  const form = useSchemaForm({
    schema: commentChanges,
    defaultValues: { body },
    onSubmit: values => onSave(values.body),
  });
  return (
    <Form form={form}>
      <MultilineField name="body" label={t('text')} />
      <SubmitButton label={t('common:save')} />
    </Form>
  );
}

export function CommentMenu({
  comment,
  subjectType,
  onEdit,
  onDelete,
  moderates,
  moreItems,
}: CommentActions & { comment: Comment }): ReactNode {
  const { t } = useTranslation('comments');
  const copyText = useCopyText(t('copied'));
  const confirm = useConfirm();
  const isOwn = useUser().id === comment.authorId;
  const authorName = usePersonName()(comment.authorName);
  const label = t('actions', { name: authorName });
  const safety = useSafetyActions({
    subjectType,
    subjectId: comment.id,
    authorId: comment.authorId,
    authorName,
  });
  const [editing, setEditing] = useState(false);

  async function save(body: string): Promise<void> {
    await onEdit?.({ id: comment.id, body });
    setEditing(false);
  }

  async function confirmDelete(): Promise<void> {
    const question = { title: t('deleteTitle'), text: t('deleteText'), confirmLabel: t('delete') };
    if (await confirm({ ...question, danger: true })) onDelete(comment.id);
  }

  const items: MenuItem[] = [
    { label: t('copy'), icon: 'content-copy', onPress: () => copyText(comment.body) },
  ];
  if (isOwn && onEdit)
    items.push({ label: t('edit'), icon: 'pencil-outline', onPress: () => setEditing(true) });
  items.push(...(moreItems?.(comment) ?? []), ...safety.items);
  if (isOwn || moderates) {
    items.push({
      label: t('delete'),
      icon: 'delete-outline',
      tone: 'danger',
      onPress: () => void confirmDelete(),
    });
  }

  return (
    <>
      <Menu
        label={label}
        items={items}
        trigger={open => (
          <Button bare iconOnly icon="dots-horizontal" label={label} onPress={open} />
        )}
      />
      {safety.dialog}
      {editing && (
        <Dialog open title={t('edit')} onClose={() => setEditing(false)}>
          <EditForm body={comment.body} onSave={save} />
        </Dialog>
      )}
    </>
  );
}
